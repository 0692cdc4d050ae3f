import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test, vi} from 'vitest';
import {z} from 'zod';
import {testServer} from '../../test/testServer.ts';
import {runTransaction} from '../db/transaction.ts';
import {createLogger} from '../logger.ts';
import {defineJob, enqueueJob} from './job.ts';
import {startWorker} from './worker.ts';

const {dependencies} = testServer;

function createTestJob() {
  return defineJob({name: `job_${randomUUID()}`, payloadSchema: z.object({index: z.int()}), run: vi.fn()});
}

async function countQueuedJobs(job) {
  const {rowCount} = await dependencies.pool.query('select from graphile_worker.jobs where task_identifier = $1', [
    job.name,
  ]);
  return rowCount;
}

test('a job is rolled back with its transaction', async () => {
  const job = createTestJob();

  const result = runTransaction(dependencies, async transaction => {
    await enqueueJob(transaction, job, {index: 1});
    throw new Error('rollback');
  });

  await expect(result).rejects.toThrow('rollback');
  expect(await countQueuedJobs(job)).toBe(0);
});

test('a waiting job with the same key is not added twice', async () => {
  const job = createTestJob();
  await enqueueJob(dependencies, job, {index: 1}, {jobKey: job.name});

  await enqueueJob(dependencies, job, {index: 1}, {jobKey: job.name});

  expect(await countQueuedJobs(job)).toBe(1);
});

test('a job that rejects runs again with its payload', async () => {
  const job = createTestJob();
  job.run.mockRejectedValueOnce(new Error('first attempt failed'));
  const config = {...dependencies.config, WORKER_CONCURRENCY: 1};
  const worker = startWorker({...dependencies, config, logger: createLogger('silent')}, [job]);
  onTestFinished(() => worker.stop());

  await enqueueJob(dependencies, job, {index: 7});

  await expect
    .poll(() => job.run.mock.calls.map(([, payload]) => payload), {timeout: 30_000})
    .toEqual([{index: 7}, {index: 7}]);
});
