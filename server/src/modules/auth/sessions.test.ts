import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {anonymousClient, createClient} from '../../../test/clients.ts';
import {createTestOrganisation, createTestUser, findAuditEntries} from '../../../test/factories.ts';
import {db, testClock} from '../../../test/testServer.ts';
import {devices} from '../../db/schema/accounts.ts';

const DAY_MS = 24 * 60 * 60_000;

const createSignedInUser = async organisationOverrides =>
  createTestUser(await createTestOrganisation(organisationOverrides));
const refreshTokens = ({refreshToken}) => anonymousClient.post('/auth/refresh', {refreshToken});
const signOut = ({refreshToken}) => anonymousClient.post('/auth/logout', {refreshToken}).expect(204);
const revokeDevice = ({deviceId}) => db.update(devices).set({status: 'revoked'}).where(eq(devices.id, deviceId));

test('an access token expires after ten minutes', async () => {
  const user = await createSignedInUser();
  testClock.advance(10 * 60_000);

  expect((await user.get('/me')).body.code).toBe('unauthenticated');
});

test('an access token that has been used still expires', async () => {
  const user = await createSignedInUser();
  await user.get('/me').expect(200);
  testClock.advance(10 * 60_000);

  expect((await user.get('/me')).body.code).toBe('unauthenticated');
});

test('a refresh token is not an access token', async () => {
  const user = await createSignedInUser();

  expect((await createClient(user.refreshToken).get('/me')).status).toBe(401);
});

test('a refresh rotates the refresh token', async () => {
  const user = await createSignedInUser();

  const response = await refreshTokens(user).expect(200);

  expect(response.body.refreshToken).not.toBe(user.refreshToken);
});

test('a refresh can be repeated when its response was lost', async () => {
  const user = await createSignedInUser();
  await refreshTokens(user);

  const repeatedResponse = await refreshTokens(user);

  expect((await refreshTokens(repeatedResponse.body)).status).toBe(200);
});

test('reusing a refresh token after its successor was used ends the session', async () => {
  const user = await createSignedInUser();
  const newestTokens = (await refreshTokens((await refreshTokens(user)).body)).body;

  await refreshTokens(user).expect(401);

  expect((await refreshTokens(newestTokens)).status).toBe(401);
});

test.each([
  [29, 200],
  [30, 401],
])('a refresh after %i days without activity returns %i', async (dayCount, expectedStatus) => {
  const user = await createSignedInUser();
  testClock.advance(dayCount * DAY_MS);

  expect((await refreshTokens(user)).status).toBe(expectedStatus);
});

test('signing out invalidates the access token', async () => {
  const user = await createSignedInUser();

  await signOut(user);

  expect((await user.get('/me')).status).toBe(401);
});

test('a repeated sign-out is audited once', async () => {
  const user = await createSignedInUser();

  await signOut(user);
  await signOut(user);

  expect(await findAuditEntries(user.id, 'sign_out')).toMatchObject([{deviceId: user.deviceId}]);
});

test("signing out closes the session's socket", async () => {
  const user = await createSignedInUser();
  const socket = await user.connectSocket();

  await signOut(user);

  await expect.poll(() => socket.connected).toBe(false);
});

test('revocation is reported before the allow list', async () => {
  const user = await createSignedInUser({ipAllowList: ['192.0.2.0/24']});
  await revokeDevice(user);

  expect((await user.get('/me')).body.code).toBe('device_revoked');
});

test('revocation is reported for a session that has ended', async () => {
  const user = await createSignedInUser();
  await signOut(user);
  await revokeDevice(user);

  expect((await refreshTokens(user)).body.code).toBe('device_revoked');
});
