import {expect, onTestFinished, test} from 'vitest';
import {anonymousClient, createClient} from '../../../test/clients.ts';
import {createTestTeam, updateTestOrganisation} from '../../../test/factories.ts';
import {startTestInstance} from '../../../test/testServer.ts';

const OFFICE_RANGES = ['203.0.113.0/24', '2001:db8:1::/48'];
const OFFICE_IP = '203.0.113.7';
const OUTSIDE_IP = '198.51.100.9';

const createForwardedHeader = ips => ({'X-Forwarded-For': ips});
const saveList = (admin, changes) => admin.patch('/admin/organisation', changes);

async function createRestrictedTeam() {
  const team = await createTestTeam();
  await updateTestOrganisation(team.organisation, {ipAllowList: OFFICE_RANGES});
  return team;
}

async function createClientWithoutTrustedProxies(user) {
  const instance = await startTestInstance({settings: {TRUSTED_PROXIES: ''}});
  onTestFinished(instance.stop);
  return createClient(user.accessToken, instance.url);
}

/** The error codes of a request and of a socket handshake. Each is undefined when the address is admitted. */
async function getErrorCodes(client, headers) {
  const response = await client.get('/me').set(headers);
  const handshakeCode = await client.connectSocket(headers).then(
    () => undefined,
    error => error.data.code,
  );
  return [response.body.code, handshakeCode];
}

test.each([
  [OFFICE_IP, undefined],
  [`::ffff:${OFFICE_IP}`, undefined],
  ['2001:db8:1::7', undefined],
  [`${OUTSIDE_IP}, ${OFFICE_IP}`, undefined],
  [OUTSIDE_IP, 'ip_not_allowed'],
  ['2001:db8:2::7', 'ip_not_allowed'],
  [`${OFFICE_IP}, ${OUTSIDE_IP}`, 'ip_not_allowed'],
  ['not an address', 'ip_not_allowed'],
])('X-Forwarded-For "%s" from a trusted proxy gets the error %s', async (ips, expectedCode) => {
  const {member} = await createRestrictedTeam();

  expect(await getErrorCodes(member, createForwardedHeader(ips))).toEqual([expectedCode, expectedCode]);
});

test('X-Forwarded-For from an untrusted peer is ignored', async () => {
  const client = await createClientWithoutTrustedProxies((await createRestrictedTeam()).member);

  expect(await getErrorCodes(client, createForwardedHeader(OFFICE_IP))).toEqual(['ip_not_allowed', 'ip_not_allowed']);
});

test('the list covers sign-in', async () => {
  const {organisation} = await createRestrictedTeam();

  expect((await anonymousClient.post('/auth/start', {domain: organisation.domain})).body.code).toBe('ip_not_allowed');
});

test('saving a list closes only the open sockets outside it', async () => {
  const {admin, member} = await createTestTeam();
  const officeSocket = await admin.connectSocket(createForwardedHeader(OFFICE_IP));
  const outsideSocket = await member.connectSocket(createForwardedHeader(OUTSIDE_IP));

  await saveList(admin, {ipAllowList: OFFICE_RANGES}).set(createForwardedHeader(OFFICE_IP)).expect(200);

  await expect.poll(() => outsideSocket.connected).toBe(false);
  expect(officeSocket.connected).toBe(true);
});

test("the settings show the caller's address", async () => {
  const {admin} = await createTestTeam();

  expect((await admin.get('/admin/organisation').set(createForwardedHeader(OFFICE_IP))).body.callerIp).toBe(OFFICE_IP);
});

test('a list that excludes the caller is refused', async () => {
  const {admin} = await createTestTeam();

  expect((await saveList(admin, {ipAllowList: OFFICE_RANGES})).body.code).toBe('allow_list_excludes_caller');
});

test('confirmLockout saves a list that excludes the caller', async () => {
  const {admin} = await createTestTeam();

  await saveList(admin, {ipAllowList: OFFICE_RANGES, confirmLockout: true}).expect(200);

  expect((await admin.get('/me')).body.code).toBe('ip_not_allowed');
});

test('a list cannot be saved through an untrusted proxy', async () => {
  const client = await createClientWithoutTrustedProxies((await createTestTeam()).admin);

  const response = await saveList(client, {ipAllowList: ['127.0.0.1'], confirmLockout: true}).set(
    createForwardedHeader(OFFICE_IP),
  );

  expect(response.body.code).toBe('untrusted_proxy');
});

test('an invalid entry is refused by its index', async () => {
  const {admin} = await createTestTeam();

  const {body} = await saveList(admin, {ipAllowList: ['127.0.0.1', '203.0.113.0/33']});

  expect(Object.keys(body.fieldErrors)).toEqual(['ipAllowList.1']);
});
