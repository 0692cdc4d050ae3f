import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runOnce} from 'graphile-worker';
import {afterAll, afterEach, inject} from 'vitest';
import {createDatabaseIfMissing, dropDatabase} from '../dev/databases.ts';
import {findFreePort} from '../dev/findFreePort.ts';
import {DEVELOPMENT_SETTINGS} from '../dev/settings.ts';
import {parseConfig} from '../src/config.ts';
import {createBaseDependencies} from '../src/dependencies.ts';
import {createRunnerOptions} from '../src/jobs/worker.ts';
import {jobs} from '../src/modules/index.ts';
import {startServer} from '../src/server.ts';

// Converter processes are forked from TypeScript sources, and inherit these options.
process.execArgv = ['--import', 'tsx'];

let clockOffsetMs = 0;

/** Runs at normal speed from wherever a test sets it. It returns to the real time after each test. */
export const testClock = {
  now: () => new Date(Date.now() + clockOffsetMs),
  advance(durationMs) {
    clockOffsetMs += durationMs;
  },
  set(instant) {
    clockOffsetMs = new Date(instant).getTime() - Date.now();
  },
};

export const sentMails = [];

const databaseUrl = new URL(inject('templateUrl'));
databaseUrl.pathname += `_${randomBytes(6).toString('hex')}`;
await createDatabaseIfMissing(databaseUrl.href, inject('templateUrl'));
const storageDirectory = await mkdtemp(path.join(tmpdir(), 'portico-test-'));

/** Starts an instance on this file's database and storage. Loopback is a trusted proxy, so a test can choose its address. */
export async function startTestInstance({settings = {}, dependencies = {}} = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    ...DEVELOPMENT_SETTINGS,
    DATABASE_URL: databaseUrl.href,
    STORAGE_DIRECTORY: storageDirectory,
    SMTP_URL: 'smtp://mail.invalid',
    PORT: String(port),
    PUBLIC_URL: url,
    TRUSTED_PROXIES: '127.0.0.1',
    WORKER_CONCURRENCY: '0',
    LOG_LEVEL: 'error',
    ...settings,
  };
  const mailer = {sendMail: async mail => void sentMails.push(mail)};
  const server = await startServer({
    ...createBaseDependencies(parseConfig(environment)),
    clock: testClock,
    mailer,
    ...dependencies,
  });
  return {...server, url, environment};
}

/** Each test file that imports this module has its own server, database and storage directory. */
export const testServer = await startTestInstance();

export const {db} = testServer.dependencies;

/** Runs the queued jobs that are due by `testClock`. */
export async function runDueJobs() {
  const {dependencies} = testServer;
  await dependencies.pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at <= $1), run_at => now())',
    [testClock.now()],
  );
  await runOnce({...createRunnerOptions(dependencies, jobs), pgPool: dependencies.pool});
}

export async function listStoredKeys() {
  const storageKeys = [];
  for await (const {key} of testServer.dependencies.fileStorage.listFiles()) {
    storageKeys.push(key);
  }
  return storageKeys.sort();
}

afterEach(() => {
  clockOffsetMs = 0;
});

afterAll(async () => {
  await testServer.stop();
  await dropDatabase(databaseUrl.href);
  await rm(storageDirectory, {recursive: true, force: true});
});
