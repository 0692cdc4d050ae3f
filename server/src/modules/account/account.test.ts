import {describe, expect, test} from 'vitest';
import {TEST_PASSWORD} from '../../../dev/settings.ts';
import {findAuditEntries, signInTestUser} from '../../../test/factories.ts';
import {createPasswordAccount} from '../../../test/passwordAccount.ts';

describe('POST /me/password', () => {
  const NEW_PASSWORD = 'a much longer password';
  const changePassword = (user, overrides) =>
    user.post('/me/password', {currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD, ...overrides});

  test.each([
    ['new', NEW_PASSWORD, 200],
    ['old', TEST_PASSWORD, 401],
  ])('decides a later sign-in with the %s password', async (_title, password, expectedStatus) => {
    const {user, submitPassword} = await createPasswordAccount();

    await changePassword(user).expect(204);

    expect((await submitPassword({password})).status).toBe(expectedStatus);
  });

  test("ends only the user's other sessions", async () => {
    const {user} = await createPasswordAccount();
    const otherSession = await signInTestUser(user);

    await changePassword(user);

    expect([(await user.get('/me')).status, (await otherSession.get('/me')).status]).toEqual([200, 401]);
  });

  test('is audited', async () => {
    const {user} = await createPasswordAccount();

    await changePassword(user);

    expect(await findAuditEntries(user.id, 'password_change')).toHaveLength(1);
  });

  test.each([
    [{currentPassword: 'not the password'}, 'invalid_credentials'],
    [{newPassword: 'short'}, 'validation_failed'],
  ])('refuses %o', async (overrides, expectedCode) => {
    const {user} = await createPasswordAccount();

    expect((await changePassword(user, overrides)).body.code).toBe(expectedCode);
  });

  test('is throttled after ten wrong passwords', async () => {
    const {user} = await createPasswordAccount();
    await Promise.all(Array.from({length: 10}, () => changePassword(user, {currentPassword: 'not the password'})));

    expect((await changePassword(user)).status).toBe(429);
  });

  test('is refused under SSO', async () => {
    const {user} = await createPasswordAccount({ssoType: 'saml'});

    expect((await changePassword(user)).status).toBe(403);
  });
});

test('a user can turn e-mail notifications off', async () => {
  const {user} = await createPasswordAccount();

  await user.patch('/me/account', {emailNotificationsEnabled: false}).expect(200);

  expect((await user.get('/me/account')).body.emailNotificationsEnabled).toBe(false);
});
