import {Logger as WorkerLogger, parseCronItems, run, type Runner, type TaskList} from 'graphile-worker';
import type {Logger} from 'pino';
import type {Dependencies} from '../context.ts';
import {describeError} from '../fatalError.ts';
import type {Job} from './job.ts';

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => (level === 'error' ? logger.warn(message) : logger.debug(message)));
}

async function runJob(dependencies: Dependencies, job: Job, payload: unknown): Promise<void> {
  try {
    await job.run(dependencies, job.payloadSchema.parse(payload));
  } catch (error) {
    dependencies.logger.error({error, job: job.name}, 'job failed');
    // The queue logs and stores the message, so it must not be Drizzle's, which holds query parameters.
    throw new Error(describeError(error), {cause: error});
  }
}

export function createTaskList(dependencies: Dependencies, jobs: Job[]): TaskList {
  return Object.fromEntries(jobs.map(job => [job.name, (payload: unknown) => runJob(dependencies, job, payload)]));
}

export function startWorker(dependencies: Dependencies, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({name, schedule}) =>
    schedule ? [{task: name, match: schedule, options: {jobKey: name, maxAttempts: 3, backfillPeriod: 0}}] : [],
  );
  return run({
    pgPool: dependencies.pool,
    concurrency: dependencies.config.WORKER_CONCURRENCY,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: createTaskList(dependencies, jobs),
    parsedCronItems: parseCronItems(cronItems),
  });
}
