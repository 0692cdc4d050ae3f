import {describe, expect, test} from 'vitest';
import {createTestUser, signInTestUser, updateTestOrganisation} from '../factories.ts';
import {getExampleInput} from './examples.ts';
import {createFixture} from './fixture.ts';
import {operations, sendOperation, signedInOperations} from './operations.ts';

const ROLES = ['member', 'manager', 'admin'];

const fixture = await createFixture();
const nonMembers = {
  member: await createTestUser(fixture.organisation, 'member'),
  manager: await createTestUser(fixture.organisation, 'manager'),
};

const revokedAdmin = await signInTestUser(fixture.admin);
await fixture.admin.post(`/admin/devices/${revokedAdmin.deviceId}/revoke`).expect(200);

const restrictedFixture = await createFixture();
await updateTestOrganisation(restrictedFixture.organisation, {ipAllowList: ['203.0.113.0/24']});

function sendExample(operation, user) {
  return sendOperation(operation, getExampleInput(operation, fixture), user?.accessToken);
}

test('only /health and the sign-in routes are public', () => {
  const publicPaths = operations.filter(operation => operation.isPublic).map(operation => operation.pathTemplate);

  expect(publicPaths.filter(path => !path.startsWith('/auth/'))).toEqual(['/health']);
});

test('every route under /admin requires the admin role', () => {
  const adminOperations = operations.filter(operation => operation.pathTemplate.startsWith('/admin/'));

  expect(adminOperations.filter(operation => operation.minimumRole !== 'admin')).toEqual([]);
});

describe.each(signedInOperations)('$operationId', operation => {
  const refusedRoles = ROLES.slice(0, ROLES.indexOf(operation.minimumRole));
  const admittedRoles = Object.keys(nonMembers).filter(role => !refusedRoles.includes(role));

  test('refuses a request without a token', async () => {
    expect((await sendExample(operation)).body.code).toBe('unauthenticated');
  });

  test('refuses a revoked device', async () => {
    expect((await sendExample(operation, revokedAdmin)).body.code).toBe('device_revoked');
  });

  test.each(refusedRoles)('refuses the role %s', async role => {
    expect((await sendExample(operation, nonMembers[role])).body.code).toBe('forbidden');
  });

  if (operation.pathTemplate.includes('{id}')) {
    test.each(admittedRoles)('hides its entity from a %s who has no part in it', async role => {
      expect((await sendExample(operation, nonMembers[role])).body.code).toBe('not_found');
    });
  } else {
    test.each(admittedRoles)('returns no private text to a %s outside the workspace', async role => {
      expect((await sendExample(operation, nonMembers[role])).text).not.toContain(fixture.privateText);
    });
  }
});

const namesOrganisation = operation =>
  operation.operationId === 'refreshSession' ||
  operation.fields.some(({location, name}) => location === 'body' && name === 'domain');

test.each(operations.filter(operation => !operation.isPublic || namesOrganisation(operation)))(
  '$operationId refuses an address outside the allow list',
  async operation => {
    const input = getExampleInput(operation, restrictedFixture);

    const response = await sendOperation(operation, input, restrictedFixture.admin.accessToken);

    expect(response.body.code).toBe('ip_not_allowed');
  },
);
