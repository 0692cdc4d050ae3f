import {expect, test} from 'vitest';
import {anonymousClient, receiveMailedCode} from '../../../test/clients.ts';
import {createTestOrganisation, updateTestOrganisation, updateTestUser} from '../../../test/factories.ts';
import {createPasswordAccount} from '../../../test/passwordAccount.ts';
import {testClock} from '../../../test/testServer.ts';

const NEW_PASSWORD = 'a new long password';

async function startPasswordReset() {
  const {organisation, user, submitPassword} = await createPasswordAccount();
  await updateTestUser(user, {passwordHash: null});
  const account = {domain: organisation.domain, email: user.email};
  await anonymousClient.post('/auth/password-reset', account).expect(202);
  const resetCode = await receiveMailedCode(user.email);
  const confirmReset = overrides =>
    anonymousClient.post('/auth/password-reset/confirm', {...account, resetCode, password: NEW_PASSWORD, ...overrides});
  return {organisation, user, resetCode, confirmReset, submitPassword};
}

test('returns 202 for an address without an account', async () => {
  const {domain} = await createTestOrganisation();

  const response = await anonymousClient.post('/auth/password-reset', {domain, email: `nobody@${domain}`});

  expect(response.status).toBe(202);
});

test('the new password leads to the MFA step', async () => {
  const {confirmReset, submitPassword} = await startPasswordReset();
  await confirmReset().expect(204);

  const response = await submitPassword({password: NEW_PASSWORD});

  expect(response.body.status).toBe('mfa_required');
});

test('the new password is accepted although earlier ones were throttled', async () => {
  const {confirmReset, submitPassword} = await startPasswordReset();
  await Promise.all(Array.from({length: 10}, () => submitPassword()));

  await confirmReset().expect(204);

  expect((await submitPassword({password: NEW_PASSWORD})).status).toBe(200);
});

test('refuses a code under SSO', async () => {
  const {organisation, confirmReset} = await startPasswordReset();
  await updateTestOrganisation(organisation, {ssoType: 'saml'});

  expect((await confirmReset()).body.code).toBe('invalid_code');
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
