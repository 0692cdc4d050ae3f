import pg from 'pg';
import {expect, onTestFinished, test, vi} from 'vitest';
import {z} from 'zod';
import {replaceDatabaseName} from '../../dev/databases.ts';
import {testServer} from '../../test/testServer.ts';
import {createLogger} from '../logger.ts';
import {defineJob, enqueueJob, enqueueJobs} from './job.ts';
import {startWorker} from './worker.ts';

const config = {...testServer.dependencies.config, WORKER_CONCURRENCY: 1};
const dependencies = {...testServer.dependencies, config, logger: createLogger('silent')};
const {DATABASE_URL} = testServer.environment;

function startJob(run) {
  const job = defineJob({name: 'test_job', payloadSchema: z.looseObject({}), run});
  onTestFinished(startWorker(dependencies, [job]).stop);
  return job;
}

async function setDatabaseAvailable(isAvailable) {
  const databaseName = new URL(DATABASE_URL).pathname.slice(1);
  const client = new pg.Client(replaceDatabaseName(DATABASE_URL, 'postgres'));
  await client.connect();
  await client.query(`alter database ${databaseName} allow_connections ${isAvailable}`);
  if (!isAvailable) {
    await client.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
      databaseName,
    ]);
  }
  await client.end();
}

async function countQueuedJobs() {
  const {rowCount} = await dependencies.pool.query('select from graphile_worker.jobs');
  return rowCount;
}

test('enqueueJobs runs the job once for each payload', async () => {
  const receivedIndexes = [];
  const job = startJob(async (_dependencies, {index}) => void receivedIndexes.push(index));

  await enqueueJobs(dependencies, job, [{index: 1}, {index: 2}]);

  await expect.poll(() => receivedIndexes.toSorted()).toEqual([1, 2]);
});

test('a job that ends during a database outage is completed afterwards', async () => {
  const run = vi.fn().mockImplementationOnce(() => setDatabaseAvailable(false));
  await enqueueJob(dependencies, startJob(run), {});
  await expect.poll(() => run).toHaveResolved();

  await setDatabaseAvailable(true);

  await expect.poll(countQueuedJobs, {timeout: 45_000, interval: 200}).toBe(0);
});
