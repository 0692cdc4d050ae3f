import {expect, onTestFinished, test, vi} from 'vitest';
import {createTestTeam} from '../factories.ts';
import {startUpload} from './scenarios.ts';
import {RECOVERY_POLL_OPTIONS, startTemporaryServerProcess} from './serverProcess.ts';
import {startDatabaseProxy} from './tcpProxy.ts';

test('SIGTERM lets a request in progress finish', async () => {
  const {manager, workspace} = await createTestTeam();
  const server = await startTemporaryServerProcess({WORKER_CONCURRENCY: '1'});
  const {finishUpload} = await startUpload(server, manager, {folderId: workspace.rootFolderId});

  const exit = server.kill('SIGTERM');
  await vi.waitFor(() => expect(server.createClient().get('/health')).rejects.toThrow(), RECOVERY_POLL_OPTIONS);

  expect({status: await finishUpload(), exitCode: await exit}).toEqual({status: 201, exitCode: 0});
});

test('SIGTERM stops the server while PostgreSQL is down', async () => {
  const database = await startDatabaseProxy();
  onTestFinished(database.stop);
  const server = await startTemporaryServerProcess({DATABASE_URL: database.url, WORKER_CONCURRENCY: '1'});
  await database.stop();
  await server.createClient().get('/health').expect(503);

  expect(await server.kill('SIGTERM')).toBe(0);
});
