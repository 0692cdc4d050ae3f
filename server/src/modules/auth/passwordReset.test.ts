import {expect, test} from 'vitest';
import {anonymousClient, receiveMailedCode} from '../../../test/clients.ts';
import {createDeviceDetails, createTestOrganisation, createTestUser} from '../../../test/factories.ts';
import {testClock} from '../../../test/testServer.ts';

const NEW_PASSWORD = 'a new long password';

async function startPasswordReset() {
  const organisation = await createTestOrganisation();
  const user = await createTestUser(organisation, 'member', {passwordHash: null});
  const account = {domain: organisation.domain, email: user.email};
  await anonymousClient.post('/auth/password-reset', account).expect(202);
  const resetCode = await receiveMailedCode(user.email);
  const confirmReset = overrides =>
    anonymousClient.post('/auth/password-reset/confirm', {...account, resetCode, password: NEW_PASSWORD, ...overrides});
  return {user, account, resetCode, confirmReset};
}

test('returns 202 for an address without an account', async () => {
  const {domain} = await createTestOrganisation();

  const response = await anonymousClient.post('/auth/password-reset', {domain, email: `nobody@${domain}`});

  expect(response.status).toBe(202);
});

test('the new password leads to the MFA step', async () => {
  const {account, confirmReset} = await startPasswordReset();
  await confirmReset().expect(204);

  const response = await anonymousClient.post('/auth/password', {
    ...account,
    password: NEW_PASSWORD,
    device: createDeviceDetails(),
  });

  expect(response.body.status).toBe('mfa_required');
});

test('accepts the code in lower case with spaces', async () => {
  const {resetCode, confirmReset} = await startPasswordReset();

  expect((await confirmReset({resetCode: ` ${resetCode.toLowerCase()} `})).status).toBe(204);
});

test("ends the user's sessions", async () => {
  const {user, confirmReset} = await startPasswordReset();

  await confirmReset();

  expect((await user.get('/me')).status).toBe(401);
});

test('refuses a wrong code', async () => {
  const {confirmReset} = await startPasswordReset();

  expect((await confirmReset({resetCode: '0000000000'})).body.code).toBe('invalid_code');
});

test('refuses a code after 30 minutes', async () => {
  const {confirmReset} = await startPasswordReset();
  testClock.advance(30 * 60_000);

  expect((await confirmReset()).body.code).toBe('invalid_code');
});

test('refuses a code that was used', async () => {
  const {confirmReset} = await startPasswordReset();
  await confirmReset();

  expect((await confirmReset()).body.code).toBe('invalid_code');
});

test('refuses a password under 12 characters', async () => {
  const {confirmReset} = await startPasswordReset();

  expect((await confirmReset({password: 'elevenchars'})).body.fieldErrors).toHaveProperty('password');
});
