import {setTimeout as waitFor} from 'node:timers/promises';
import {Logger as WorkerLogger, parseCronItems, run, type Runner, type Task, type TaskList} from 'graphile-worker';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Dependencies} from '../context.ts';
import {createPool} from '../db/database.ts';
import {describeError} from '../fatalError.ts';
import type {Job} from './job.ts';
import {createLivenessEvents, unlockAbandonedJobs} from './lockRecovery.ts';
import {startPeriodicTask} from './periodicTask.ts';

const POLLING_CONNECTION_COUNT = 2;
const RECONNECT_DELAY_MS = 1000;
const RECOVERY_INTERVAL_MS = 10_000;

export interface Worker {
  /** Waits for the jobs in progress, whose `shutdownSignal` aborts after five seconds. */
  stop(): Promise<void>;
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => (level === 'error' ? logger.warn(message) : logger.debug(message)));
}

function pingDatabase(pool: Pool): Promise<boolean> {
  return pool.query('select 1').then(
    () => true,
    () => false,
  );
}

async function waitUntilDatabaseIsReachable(pool: Pool, shutdownSignal: AbortSignal): Promise<void> {
  while (!shutdownSignal.aborted && !(await pingDatabase(pool))) {
    await waitFor(RECONNECT_DELAY_MS);
  }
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
  } finally {
    // The queue does not await its write of the outcome, so a failure of that write would end the process.
    await waitUntilDatabaseIsReachable(dependencies.pool, shutdownSignal);
  }
}

export function createTaskList(dependencies: Dependencies, jobs: Job[]): TaskList {
  const createTask =
    (job: Job): Task =>
    (payload, {abortSignal}) =>
      runJob(dependencies, job, payload, abortSignal);
  return Object.fromEntries(jobs.map(job => [job.name, createTask(job)]));
}

function startRunner(dependencies: Dependencies, queuePool: Pool, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({name, schedule}) =>
    schedule ? [{task: name, match: schedule, options: {jobKey: name, maxAttempts: 3, backfillPeriod: 0}}] : [],
  );
  return run({
    pgPool: queuePool,
    concurrency: dependencies.config.WORKER_CONCURRENCY,
    logger: createWorkerLogger(dependencies.logger),
    events: createLivenessEvents(dependencies.logger),
    noHandleSignals: true,
    taskList: createTaskList(dependencies, jobs),
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Starts `WORKER_CONCURRENCY` workers for each job with `hasOwnWorkers`, and as many for all other jobs together. */
export async function startWorker(dependencies: Dependencies, jobs: Job[]): Promise<Worker> {
  const {config, logger} = dependencies;
  const jobGroups = [
    jobs.filter(job => !job.hasOwnWorkers),
    ...jobs.filter(job => job.hasOwnWorkers).map(job => [job]),
  ];
  // Each runner holds one connection for LISTEN, which would otherwise be lost to requests.
  const queuePool = createPool(config.DATABASE_URL, logger, jobGroups.length + POLLING_CONNECTION_COUNT);
  const runners = await Promise.all(jobGroups.map(jobGroup => startRunner(dependencies, queuePool, jobGroup)));
  const stopRecovery = startPeriodicTask(logger, RECOVERY_INTERVAL_MS, () => unlockAbandonedJobs(queuePool));
  return {
    async stop() {
      stopRecovery();
      await Promise.all(runners.map(runner => runner.stop()));
      // The ping queues behind the write of the last outcome, which `end` would leave without a connection.
      await pingDatabase(queuePool);
      await queuePool.end();
    },
  };
}
