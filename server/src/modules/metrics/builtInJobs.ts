import {eq} from 'drizzle-orm';
import {z} from 'zod';
import type {Dependencies} from '../../context.ts';
import {metrics} from '../../db/schema/metrics.ts';
import {runTransaction} from '../../db/transaction.ts';
import {idSchema} from '../../http/schemas.ts';
import {defineJob, enqueueJob} from '../../jobs/job.ts';
import {OPEN_TASKS_KEY} from './builtInKeys.ts';
import {refreshBuiltInMetrics} from './builtInMetrics.ts';

const COALESCING_DELAY_MS = 2000;

export const refreshBuiltInMetricsJob = defineJob({
  name: 'refresh_built_in_metrics',
  payloadSchema: z.object({orgId: idSchema}),
  run: (dependencies, {orgId}) =>
    runTransaction(dependencies, transaction => refreshBuiltInMetrics(transaction, orgId)),
});

/** Call it when a task changes or an order is approved. A burst of calls leads to one refresh. */
export function scheduleBuiltInMetrics(dependencies: Pick<Dependencies, 'db' | 'clock'>, orgId: string): Promise<void> {
  const runAt = new Date(dependencies.clock.now().getTime() + COALESCING_DELAY_MS);
  return enqueueJob(dependencies, refreshBuiltInMetricsJob, {orgId}, {runAt, jobKey: `built-in-metrics:${orgId}`});
}

// A task becomes overdue without any write, and every day needs its snapshot.
export const snapshotBuiltInMetricsJob = defineJob({
  name: 'snapshot_built_in_metrics',
  schedule: '*/15 * * * *',
  payloadSchema: z.object({}),
  async run(dependencies) {
    for (const {orgId} of await dependencies.db.select().from(metrics).where(eq(metrics.key, OPEN_TASKS_KEY))) {
      await scheduleBuiltInMetrics(dependencies, orgId);
    }
  },
});
