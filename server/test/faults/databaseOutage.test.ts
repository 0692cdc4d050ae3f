import {randomUUID} from 'node:crypto';
import {afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi} from 'vitest';
import {createChatTeam, emitMessage} from '../chatFactories.ts';
import {createTestTeam} from '../factories.ts';
import {testServer} from '../testServer.ts';
import {createInvitee, postWorkspace} from './scenarios.ts';
import {printLogOnFailure, RECOVERY_POLL_OPTIONS, startServerProcess, waitForDelivery} from './serverProcess.ts';
import {startDatabaseProxy} from './tcpProxy.ts';

const database = await startDatabaseProxy();
const server = await startServerProcess({
  DATABASE_URL: database.url,
  DATABASE_TIMEOUT_MS: '5000',
  WORKER_CONCURRENCY: '1',
});

beforeEach(() => printLogOnFailure(server));
afterEach(database.endOutage);
afterAll(database.stop);

test('a message sent over the socket during an outage is answered with service_unavailable', async () => {
  const {manager, channel} = await createChatTeam();
  const socket = await server.createClient(manager).connectSocket();
  const sendMessage = () => emitMessage(socket, {channelId: channel.id, clientId: randomUUID(), body: 'Hello'});
  await sendMessage();

  database.startOutage('drop');

  expect(await sendMessage()).toMatchObject({error: {code: 'service_unavailable'}});
});

describe.each([
  ['drops every connection', 'drop'],
  ['stops responding', 'stall'],
])('when PostgreSQL %s for a while', (_description, fault) => {
  let outageResponses;

  beforeAll(async () => {
    const {member} = await createTestTeam();
    const previousLogLength = server.getLog().length;
    database.startOutage(fault);
    outageResponses = await Promise.all(['/health', '/workspaces'].map(path => server.createClient(member).get(path)));
    await vi.waitUntil(() => server.getLog().includes('job queue failed', previousLogLength), RECOVERY_POLL_OPTIONS);
    database.endOutage();
  });

  test('requests get 503 meanwhile', () => {
    const expected = {status: 503, body: {code: 'service_unavailable', message: 'database is unavailable'}};

    expect(outageResponses).toMatchObject([expected, expected]);
  });

  test('a write succeeds afterwards', async () => {
    const {manager} = await createTestTeam();

    await expect.poll(() => postWorkspace(server, manager), RECOVERY_POLL_OPTIONS).toBe(201);
  });

  test("another instance's events arrive afterwards", async () => {
    await expect(waitForDelivery(testServer, server)).resolves.toBeDefined();
  });

  test('events reach another instance afterwards', async () => {
    await expect(waitForDelivery(server, testServer)).resolves.toBeDefined();
  });

  test('jobs run afterwards', async () => {
    const invitee = await createInvitee();

    await invitee.enqueueInvitation();

    await expect.poll(invitee.countMails, RECOVERY_POLL_OPTIONS).toBeGreaterThan(0);
  });
});
