import {expect, test} from 'vitest';
import {anonymousClient} from '../../../test/clients.ts';
import {
  createDeviceDetails,
  createTestTeam,
  findAuditEntries,
  signInTestUser,
  updateTestOrganisation,
} from '../../../test/factories.ts';
import {createPasswordAccount} from '../../../test/passwordAccount.ts';

const revokeDevice = (admin, user) => admin.post(`/admin/devices/${user.deviceId}/revoke`);

const ERROR_CODE_GETTERS = {
  request: async user => (await user.get('/me')).body.code,
  refresh: async ({refreshToken}) => (await anonymousClient.post('/auth/refresh', {refreshToken})).body.code,
  handshake: user => user.connectSocket().catch(error => error.data.code),
};

test.each(Object.entries(ERROR_CODE_GETTERS))(
  'a revoked device outside the allow list gets device_revoked on a %s',
  async (_title, getErrorCode) => {
    const {admin, member, organisation} = await createTestTeam();

    await revokeDevice(admin, member).expect(200);
    await updateTestOrganisation(organisation, {ipAllowList: ['203.0.113.0/24']});

    expect(await getErrorCode(member)).toBe('device_revoked');
  },
);

test("revocation closes the device's open socket", async () => {
  const {admin, member} = await createTestTeam();
  const socket = await member.connectSocket();

  await revokeDevice(admin, member);

  await expect.poll(() => socket.connected).toBe(false);
});

test("revocation leaves the user's other device signed in", async () => {
  const {admin, member} = await createTestTeam();
  const otherDevice = await signInTestUser(member);

  await revokeDevice(admin, member);

  expect((await otherDevice.get('/me')).status).toBe(200);
});

test('a revoked installation enrols as a new device at its next sign-in', async () => {
  const {user, submitPassword} = await createPasswordAccount({mfaRequired: false});
  const device = createDeviceDetails();
  const {deviceId} = (await submitPassword({device})).body;
  await user.post(`/me/devices/${deviceId}/revoke`).expect(200);

  const response = await submitPassword({device}).expect(200);

  expect(response.body.deviceId).not.toBe(deviceId);
});

test('a repeated revocation is audited once', async () => {
  const {admin, member} = await createTestTeam();

  await revokeDevice(admin, member).expect(200);
  await revokeDevice(admin, member).expect(200);

  expect(await findAuditEntries(member.deviceId, 'revocation')).toHaveLength(1);
});

test('a device of another organisation cannot be revoked', async () => {
  const [{admin}, {member}] = await Promise.all([createTestTeam(), createTestTeam()]);

  expect((await revokeDevice(admin, member)).status).toBe(404);
});

test("a user cannot revoke a colleague's device", async () => {
  const {manager, member} = await createTestTeam();

  expect((await manager.post(`/me/devices/${member.deviceId}/revoke`)).status).toBe(404);
});

test('a user lists only their own active devices', async () => {
  const {member} = await createTestTeam();
  const otherDevice = await signInTestUser(member);
  await member.post(`/me/devices/${otherDevice.deviceId}/revoke`).expect(200);

  expect((await member.get('/me/devices')).body.items).toMatchObject([{id: member.deviceId, isCurrent: true}]);
});

test.each([
  [{query: 'MANAGER'}, ['Test manager']],
  [{query: 'iphone', status: 'active'}, ['Test admin', 'Test manager', 'Test member']],
  [{status: 'revoked'}, ['Test member']],
])('the filter %j lists the devices of %j', async (filter, expectedNames) => {
  const {admin, member} = await createTestTeam();
  await revokeDevice(admin, member);

  const {items} = (await admin.get('/admin/devices', filter)).body;

  expect(items.map(device => device.userName)).toEqual(expectedNames);
});

test('a page boundary between two devices of the same name loses neither', async () => {
  const {admin} = await createTestTeam();
  const firstPage = (await admin.get('/admin/devices', {limit: 3})).body;

  const secondPage = (await admin.get('/admin/devices', {cursor: firstPage.nextCursor})).body;

  expect(new Set([...firstPage.items, ...secondPage.items].map(device => device.id)).size).toBe(4);
});
