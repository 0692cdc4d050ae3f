import {sql} from 'drizzle-orm';
import type {z} from 'zod';
import type {Dependencies} from '../context.ts';
import {definePreparedQuery} from '../db/database.ts';

const DEFAULT_MAX_ATTEMPT_COUNT = 12;

export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A crontab pattern in UTC, for a job that also runs on a schedule with an empty payload. */
  schedule?: string;
  maxAttemptCount?: number;
  /** Lower values run first. Defaults to 0. */
  priority?: number;
  /** Set for a job that can run for minutes, so that it occupies no worker that other jobs need. */
  hasOwnWorkers?: boolean;
  /** Runs at least once per enqueue, so it must be idempotent. A rejection is retried with backoff. */
  run(dependencies: Dependencies, payload: Payload, shutdownSignal?: AbortSignal): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** While a job with this key is waiting, it keeps its `runAt` and no second one is added. */
  jobKey?: string;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

const getAddJobQuery = definePreparedQuery(db => {
  const addedJob = sql`graphile_worker.add_job(
    ${sql.placeholder('name')},
    ${sql.placeholder('payload')}::json,
    run_at => ${sql.placeholder('runAt')},
    max_attempts => ${sql.placeholder('maxAttemptCount')},
    priority => ${sql.placeholder('priority')},
    job_key => ${sql.placeholder('jobKey')},
    job_key_mode => 'preserve_run_at'
  )`;
  return db.select({}).from(addedJob).prepare('enqueue_job');
});

/** Adds `job` through `db`, so that inside a transaction it exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  {db}: Pick<Dependencies, 'db'>,
  job: Job<Payload>,
  payload: Payload,
  {runAt, jobKey}: EnqueueOptions = {},
): Promise<void> {
  await getAddJobQuery(db).execute({
    name: job.name,
    payload: JSON.stringify(payload),
    runAt,
    maxAttemptCount: job.maxAttemptCount ?? DEFAULT_MAX_ATTEMPT_COUNT,
    priority: job.priority ?? 0,
    jobKey,
  });
}

/** Adds one `job` per payload in a single statement. */
export async function enqueueJobs<Payload>(
  {db}: Pick<Dependencies, 'db'>,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  const specs = payloads.map(payload => ({
    identifier: job.name,
    payload,
    max_attempts: job.maxAttemptCount ?? DEFAULT_MAX_ATTEMPT_COUNT,
    priority: job.priority ?? 0,
  }));
  await db.execute(sql`
    select count(*) from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json))
    )`);
}
