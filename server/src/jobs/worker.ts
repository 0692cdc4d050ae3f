import {EventEmitter, once} from 'node:events';
import {setTimeout as waitFor} from 'node:timers/promises';
import {Logger as WorkerLogger, parseCronItems, run} from 'graphile-worker';
import type {Runner, RunnerOptions, Task, TaskList, WorkerEvents} from 'graphile-worker';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Dependencies} from '../context.ts';
import {createPool} from '../db/database.ts';
import {describeError} from '../fatalError.ts';
import type {Job} from './job.ts';
import {holdLivenessLock, unlockAbandonedJobs} from './lockRecovery.ts';
import {startPeriodicTask} from './periodicTask.ts';

// One connection listens and one polls.
const RUNNER_CONNECTION_COUNT = 2;
const RUNNER_RESTART_DELAY_MS = 2000;
const RUNNER_STOP_TIMEOUT_MS = 15_000;
const RECOVERY_INTERVAL_MS = 10_000;
/** A scheduled job that was due this recently, while no worker was running, is still added. */
const BACKFILL_PERIOD_MS = 3_600_000;

export interface Worker {
  /** Waits for the jobs in progress, whose `shutdownSignal` aborts after five seconds. */
  stop(): Promise<void>;
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => (level === 'error' ? logger.warn(message) : logger.debug(message)));
}

async function runJob(
  dependencies: Dependencies,
  job: Job,
  payload: unknown,
  shutdownSignal: AbortSignal,
): Promise<void> {
  try {
    await job.run(dependencies, job.payloadSchema.parse(payload), shutdownSignal);
  } catch (error) {
    dependencies.logger.error({error, job: job.name}, 'job failed');
    // The queue logs and stores the message, so it must not be Drizzle's, which holds query parameters.
    throw new Error(describeError(error), {cause: error});
  }
}

function createTaskList(dependencies: Dependencies, jobs: Job[]): TaskList {
  const createTask =
    (job: Job): Task =>
    (payload, {abortSignal}) =>
      runJob(dependencies, job, payload, abortSignal);
  return Object.fromEntries(jobs.map(job => [job.name, createTask(job)]));
}

export function createRunnerOptions(dependencies: Dependencies, jobs: Job[]): RunnerOptions {
  return {
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: createTaskList(dependencies, jobs),
    // Without batching, nothing awaits the write of a job's outcome, and its failure is an unhandled rejection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
  };
}

function startRunner(dependencies: Dependencies, jobs: Job[], pgPool: Pool, events: WorkerEvents): Promise<Runner> {
  const cronOptions = {maxAttempts: 3, backfillPeriod: BACKFILL_PERIOD_MS};
  const cronItems = jobs.flatMap(({name, schedule}) =>
    schedule ? [{task: name, match: schedule, options: {...cronOptions, jobKey: name}}] : [],
  );
  return run({
    ...createRunnerOptions(dependencies, jobs),
    pgPool,
    events,
    concurrency: dependencies.config.WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs `jobs` until `stopRequest` resolves. Rejects as soon as one of the queue's own queries fails. */
async function runQueue(dependencies: Dependencies, jobs: Job[], stopRequest: Promise<unknown>): Promise<void> {
  const pool = createPool(dependencies.config, dependencies.logger, RUNNER_CONNECTION_COUNT);
  const events: WorkerEvents = new EventEmitter();
  const failure = new Promise((_resolve, reject) => {
    events.on('pool:listen:success', ({client, workerPool}) => holdLivenessLock(client, workerPool.id).catch(reject));
    for (const eventName of ['pool:listen:error', 'pool:fatalError', 'worker:getJob:error'] as const) {
      events.on(eventName, ({error}) => reject(error));
    }
  });
  const runnerStart = startRunner(dependencies, jobs, pool, events);
  try {
    await Promise.race([stopRequest, failure, runnerStart.then(runner => runner.promise)]);
  } finally {
    // `stop` rejects for a runner that has stopped itself, and never settles after two failed outcome writes.
    const runnerStop = Promise.allSettled([runnerStart.then(runner => runner.stop())]);
    await Promise.race([runnerStop, waitFor(RUNNER_STOP_TIMEOUT_MS, undefined, {ref: false})]);
    await pool.end();
  }
}

/** A failed query may have locked a job that its runner does not know of. Replacing the runner releases that job. */
async function superviseQueue(dependencies: Dependencies, jobs: Job[], stopSignal: AbortSignal): Promise<void> {
  const stopRequest = once(stopSignal, 'abort');
  while (!stopSignal.aborted) {
    await runQueue(dependencies, jobs, stopRequest).catch(error =>
      dependencies.logger.warn({error}, 'job queue failed'),
    );
    await Promise.race([stopRequest, waitFor(RUNNER_RESTART_DELAY_MS)]);
  }
}

/** Starts `WORKER_CONCURRENCY` workers for each job with `hasOwnWorkers`, and as many for all other jobs together. */
export function startWorker(dependencies: Dependencies, jobs: Job[]): Worker {
  const {logger, pool} = dependencies;
  const jobGroups = [
    jobs.filter(job => !job.hasOwnWorkers),
    ...jobs.filter(job => job.hasOwnWorkers).map(job => [job]),
  ];
  const stopController = new AbortController();
  const queues = jobGroups.map(jobGroup => superviseQueue(dependencies, jobGroup, stopController.signal));
  const stopRecovery = startPeriodicTask(logger, RECOVERY_INTERVAL_MS, () => unlockAbandonedJobs(pool));
  return {
    async stop() {
      stopRecovery();
      stopController.abort();
      await Promise.all(queues);
    },
  };
}
