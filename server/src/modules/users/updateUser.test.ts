import {expect, test} from 'vitest';
import {TEST_PASSWORD} from '../../../dev/settings.ts';
import {anonymousClient, receiveMailedCode} from '../../../test/clients.ts';
import {createDeviceDetails, createTestTeam, createTestUser, findAuditEntries} from '../../../test/factories.ts';
import {db} from '../../../test/testServer.ts';
import {authenticators} from '../../db/schema/auth.ts';

const patchUser = (admin, user, changes) => admin.patch(`/admin/users/${user.id}`, changes);

function submitPassword({domain}, {email}) {
  return anonymousClient.post('/auth/password', {
    domain,
    email,
    password: TEST_PASSWORD,
    device: createDeviceDetails(),
  });
}

test('a new role applies to a token that was issued before', async () => {
  const {admin, manager} = await createTestTeam();

  await patchUser(admin, manager, {role: 'member'}).expect(200);

  expect((await manager.post('/workspaces', {name: 'Sales'})).status).toBe(403);
});

test("a new role reaches the user's open socket", async () => {
  const {admin, manager} = await createTestTeam();
  const socket = await manager.connectSocket();

  await patchUser(admin, manager, {role: 'member'});

  await expect.poll(() => socket.getEvents('entity:change')).toContainEqual({entityType: 'user', entityId: manager.id});
});

test.each([
  [{name: 'Ada Okafor'}, 'rename', {}],
  [{email: 'ada@acme.example'}, 'update', {field: 'email'}],
  [{role: 'manager'}, 'role_change', {previousRole: 'member', role: 'manager'}],
  [{active: false}, 'deactivation', {}],
])('repeating the change %j writes one %s entry', async (changes, action, details) => {
  const {admin, member} = await createTestTeam();

  await patchUser(admin, member, changes).expect(200);
  await patchUser(admin, member, changes).expect(200);

  expect((await findAuditEntries(member.id, action)).map(entry => entry.details)).toEqual([details]);
});

test("another user's address is refused", async () => {
  const {admin, manager, member} = await createTestTeam();

  const {body} = await patchUser(admin, member, {email: manager.email.toUpperCase()});

  expect(body).toMatchObject({code: 'conflict', fieldErrors: {email: 'is taken'}});
});

test('a code that was mailed to the previous address stops working', async () => {
  const {admin, member, organisation} = await createTestTeam();
  const {challengeId} = (await submitPassword(organisation, member)).body;
  const mfaCode = await receiveMailedCode(member.email);

  await patchUser(admin, member, {email: 'ada@acme.example'});

  expect((await anonymousClient.post('/auth/mfa', {challengeId, mfaCode})).body.code).toBe('challenge_expired');
});

test("deactivation closes the user's sockets", async () => {
  const {admin, member} = await createTestTeam();
  const socket = await member.connectSocket();

  await patchUser(admin, member, {active: false});

  await expect.poll(() => socket.getEvents('session:error')).toMatchObject([{code: 'device_revoked'}]);
});

test('devices stay revoked after a reactivation', async () => {
  const {admin, member} = await createTestTeam();
  await patchUser(admin, member, {active: false});

  await patchUser(admin, member, {active: true});

  expect((await member.get('/me')).body.code).toBe('device_revoked');
});

test('a reactivated user can sign in', async () => {
  const {admin, member, organisation} = await createTestTeam();
  await patchUser(admin, member, {active: false});

  await patchUser(admin, member, {active: true});

  expect((await submitPassword(organisation, member)).status).toBe(200);
});

test.each([{role: 'manager'}, {active: false}])('the last active administrator cannot get %j', async changes => {
  const {admin, organisation} = await createTestTeam();
  await patchUser(admin, await createTestUser(organisation, 'admin'), {active: false}).expect(200);

  expect((await patchUser(admin, admin, changes)).body.code).toBe('last_admin');
});

test('one administrator remains when all of them step down at once', async () => {
  const {admin, organisation} = await createTestTeam();
  const otherAdmins = await Promise.all(Array.from({length: 5}, () => createTestUser(organisation, 'admin')));

  const responses = await Promise.all([admin, ...otherAdmins].map(user => patchUser(user, user, {role: 'member'})));

  expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 200, 200, 409]);
});

test('resetting MFA removes the authenticator', async () => {
  const {admin, member} = await createTestTeam();
  await db.insert(authenticators).values({userId: member.id, encryptedSecret: 'secret', confirmedAt: new Date()});
  const hasAuthenticator = async () => (await admin.get(`/admin/users/${member.id}`)).body.hasAuthenticator;
  expect(await hasAuthenticator()).toBe(true);

  await admin.post(`/admin/users/${member.id}/reset-mfa`).expect(204);

  expect(await hasAuthenticator()).toBe(false);
});

test('resetting MFA is audited', async () => {
  const {admin, member} = await createTestTeam();

  await admin.post(`/admin/users/${member.id}/reset-mfa`);

  expect(await findAuditEntries(member.id, 'mfa_reset')).toMatchObject([{actorId: admin.id}]);
});

test.each([
  ['get', '', undefined],
  ['patch', '', {active: false}],
  ['post', '/invitation', {}],
  ['post', '/reset-mfa', {}],
  ['post', '/deletion-decision', {status: 'erased'}],
])('%s /admin/users/:id%s hides a user of another organisation', async (method, suffix, body) => {
  const [{admin}, {member}] = await Promise.all([createTestTeam(), createTestTeam()]);
  await member.put('/me/deletion-request');

  expect((await admin[method](`/admin/users/${member.id}${suffix}`, body)).status).toBe(404);
});
