import {afterAll, beforeEach, expect, test} from 'vitest';
import {createTestTeam} from '../factories.ts';
import {testServer} from '../testServer.ts';
import {postWorkspace} from './scenarios.ts';
import {printLogOnFailure, RECOVERY_POLL_OPTIONS, startServerProcess, waitForDelivery} from './serverProcess.ts';
import {startDatabaseProxy} from './tcpProxy.ts';

const HEARTBEAT_NOTIFICATION_TEXT = 'socket.io#/\0{"type":2';

const database = await startDatabaseProxy();
const server = await startServerProcess({DATABASE_URL: database.url, DATABASE_TIMEOUT_MS: '5000'});

beforeEach(() => printLogOnFailure(server));
afterAll(database.stop);

test('connections that are dropped at BEGIN do not exhaust the pool', async () => {
  const {manager} = await createTestTeam();

  for (let dropCount = 0; dropCount < testServer.dependencies.pool.options.max; dropCount += 1) {
    await Promise.all([database.failOnText('drop', 'begin'), postWorkspace(server, manager)]);
  }

  expect(await postWorkspace(server, manager)).toBe(201);
});

test('a connection that is dropped at LISTEN does not stop events to other instances', async () => {
  const {member} = await createTestTeam();
  await waitForDelivery(testServer, server);
  const staleSocket = await server.createClient(member).connectSocket();

  await database.failOnText('drop', HEARTBEAT_NOTIFICATION_TEXT);
  await database.failOnText('drop', 'LISTEN');
  await expect.poll(() => staleSocket.connected, RECOVERY_POLL_OPTIONS).toBe(false);
  // Three heartbeats of two instances outlast the delay of the adapter's second reconnection.
  for (let heartbeatCount = 0; heartbeatCount < 3; heartbeatCount += 1) {
    await database.waitForText(HEARTBEAT_NOTIFICATION_TEXT);
  }

  await expect(waitForDelivery(server, testServer)).resolves.toBeDefined();
});

test('a transaction whose connection stalls releases its row locks', async () => {
  const {admin} = await createTestTeam();
  const renameOrganisation = async client => (await client.patch('/admin/organisation', {name: 'Larch'})).status;

  const statuses = await Promise.all([
    renameOrganisation(server.createClient(admin)),
    database.failOnText('stall', 'commit').then(() => renameOrganisation(admin)),
  ]);

  expect(statuses).toEqual([503, 200]);
});
