import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createChatTeam, emitMessage, sendTestMessage, waitForEvents} from '../../test/chatFactories.ts';
import {createClient} from '../../test/clients.ts';
import {startTestInstance, testServer} from '../../test/testServer.ts';
import {MAX_JSON_SIZE_BYTES} from '../limits.ts';
import {REVALIDATION_INTERVAL_MS} from './connections.ts';

const RECOVERY_TIMEOUT_MS = 40_000;

const createPayload = (channel, fields) => ({channelId: channel.id, clientId: randomUUID(), body: 'Hello', ...fields});

async function listListenerProcessIds(applicationName) {
  const {rows} = await testServer.dependencies.pool.query(
    `select pid from pg_stat_activity where application_name = $1 and state = 'idle' and query like 'LISTEN%'`,
    [applicationName],
  );
  return rows.map(row => row.pid);
}

async function startSecondInstance(settings = {}) {
  const applicationName = randomUUID();
  const databaseUrl = new URL(testServer.environment.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', applicationName);
  const instance = await startTestInstance({settings: {...settings, DATABASE_URL: databaseUrl.href}});
  onTestFinished(instance.stop);
  await expect.poll(() => listListenerProcessIds(applicationName)).toHaveLength(1);
  return {applicationName, connectSocket: user => createClient(user.accessToken, instance.url).connectSocket()};
}

test('a handshake without a valid token is refused with its code', async () => {
  await expect(createClient('invalid').connectSocket()).rejects.toMatchObject({data: {code: 'unauthenticated'}});
});

test.each([
  ['no payload', undefined, 'validation_failed'],
  ['a string', 'Hello', 'validation_failed'],
  ['binary data', Buffer.from('Hello'), 'validation_failed'],
  ['fields of the wrong type', {channelId: 1, clientId: {}, body: []}, 'validation_failed'],
  ['more than 1 MB', {body: 'a'.repeat(MAX_JSON_SIZE_BYTES)}, 'payload_too_large'],
])('an event with %s gets an error that leaves the socket usable', async (_title, payload, expectedCode) => {
  const {member, channel} = await createChatTeam();
  const socket = await member.connectSocket();

  const {error} = await emitMessage(socket, payload);

  expect(error.code).toBe(expectedCode);
  expect(await emitMessage(socket, createPayload(channel))).toMatchObject({message: {sequence: 1}});
});

test("an event too large to buffer closes only its sender's socket", async () => {
  const {manager, member, channel} = await createChatTeam();
  const [managerSocket, memberSocket] = await Promise.all([manager.connectSocket(), member.connectSocket()]);

  memberSocket.emit('message:new', createPayload(channel, {body: 'a'.repeat(3 * MAX_JSON_SIZE_BYTES)}));

  await expect.poll(() => memberSocket.connected).toBe(false);
  expect(await emitMessage(managerSocket, createPayload(channel))).toMatchObject({message: {sequence: 1}});
});

test('socket events count against the rate limit', async () => {
  const {member, channel} = await createChatTeam();
  const instance = await startSecondInstance({RATE_LIMIT_PER_MINUTE: '1'});
  const payload = createPayload(channel);

  const reply = await emitMessage(await instance.connectSocket(member), payload);

  expect(reply).toMatchObject({clientId: payload.clientId, error: {code: 'rate_limited'}});
});

test.each([5, 16_000])('a message of %i characters crosses to another instance', async length => {
  const {manager, member, channel} = await createChatTeam();
  const socket = await (await startSecondInstance()).connectSocket(member);

  const message = await sendTestMessage(manager, channel, {body: 'a'.repeat(length)});

  expect(await waitForEvents(socket, 'message:new')).toEqual([message]);
});

test('a socket that missed its revocation is closed by the periodic check', async () => {
  const {member, channel} = await createChatTeam();
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  onTestFinished(() => void vi.useRealTimers());
  const socket = await member.connectSocket();
  await emitMessage(socket, createPayload(channel));
  await testServer.dependencies.pool.query(`update devices set status = 'revoked' where id = $1`, [member.deviceId]);

  vi.advanceTimersByTime(REVALIDATION_INTERVAL_MS);

  expect(await waitForEvents(socket, 'session:error')).toMatchObject([{code: 'device_revoked'}]);
});

// Two losses, because each unreleased client would keep one of the adapter pool's two connections.
test('an instance delivers again after losing its LISTEN connection twice', {timeout: 120_000}, async () => {
  const {manager, member, channel} = await createChatTeam();
  const {applicationName, connectSocket} = await startSecondInstance();
  for (let lossCount = 0; lossCount < 2; lossCount += 1) {
    const staleSocket = await connectSocket(member);
    const [processId] = await listListenerProcessIds(applicationName);
    await testServer.dependencies.pool.query('select pg_terminate_backend($1)', [processId]);
    await expect.poll(() => staleSocket.connected, {timeout: RECOVERY_TIMEOUT_MS}).toBe(false);
  }
  const socket = await connectSocket(member);

  const message = await sendTestMessage(manager, channel);

  expect(await waitForEvents(socket, 'message:new')).toEqual([message]);
});
