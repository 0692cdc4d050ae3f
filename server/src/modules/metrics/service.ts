import {and, desc, eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {containsText} from '../../db/queries.ts';
import {metricPoints, metricRollups, metrics, type MetricRow} from '../../db/schema/metrics.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, isAfterSortKey, toPage, type Page, type PageQuery} from '../../http/pagination.ts';
import {instantInputSchema} from '../../http/schemas.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {publishMetricUpdates} from '../dashboards/audience.ts';
import {isBuiltInKey} from './builtInKeys.ts';
import type {Metric, MetricPoint, MetricQuery, PointReference} from './schemas.ts';
import {toLocalTime} from './timeZones.ts';
import {removePoints} from './writePoints.ts';

const metricCursorSchema = z.tuple([z.string()]);
const pointCursorSchema = z.tuple([instantInputSchema, z.string()]);

async function getMetric({db, user}: RequestContext, metricId: string): Promise<MetricRow> {
  const [metric] = await db
    .select()
    .from(metrics)
    .where(and(eq(metrics.id, metricId), eq(metrics.orgId, user.orgId)));
  if (!metric) {
    throw createNotFoundError('metric', metricId);
  }
  return metric;
}

async function getWritableMetric(context: RequestContext, metricId: string): Promise<MetricRow> {
  const metric = await getMetric(context, metricId);
  if (isBuiltInKey(metric.key)) {
    throw new ApiError('forbidden', `metric "${metric.key}" is built in and cannot be changed`);
  }
  return metric;
}

export async function listMetrics(
  {db, user}: RequestContext,
  {query, cursor, limit}: MetricQuery,
): Promise<Page<Metric>> {
  const lastDay = sql<string | null>`(select max(day) from ${metricRollups} where metric_id = ${metrics.id})`;
  const rows = await db
    .select({id: metrics.id, key: metrics.key, lastDay})
    .from(metrics)
    .where(
      and(
        eq(metrics.orgId, user.orgId),
        query ? containsText(metrics.key, query) : undefined,
        isAfterSortKey([metrics.key], 'asc', decodeCursor(metricCursorSchema, cursor)),
      ),
    )
    .orderBy(metrics.key)
    .limit(limit + 1);
  const items = rows.map(row => ({...row, isBuiltIn: isBuiltInKey(row.key)}));
  return toPage(items, limit, metric => [metric.key]);
}

export async function listMetricPoints(
  context: RequestContext,
  metricId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<MetricPoint>> {
  await getMetric(context, metricId);
  const {ts, label} = metricPoints;
  const isAfterCursor = isAfterSortKey([ts, label], 'desc', decodeCursor(pointCursorSchema, cursor));
  const rows = await context.db
    .select()
    .from(metricPoints)
    .where(and(eq(metricPoints.metricId, metricId), isAfterCursor))
    .orderBy(desc(ts), desc(label))
    .limit(limit + 1);
  const items = rows.map(row => ({
    ts: row.ts,
    value: row.value,
    label: row.label || null,
    ...toLocalTime(row, context.organisation.timeZone),
  }));
  return toPage(items, limit, point => [point.ts, point.label ?? '']);
}

export function deleteMetricPoint(context: RequestContext, metricId: string, point: PointReference): Promise<void> {
  return runTransaction(context, async transaction => {
    const {orgId, key} = await getWritableMetric(transaction, metricId);
    const ts = point.ts.toISOString();
    if (!(await removePoints(transaction, orgId, [{...point, metricKey: key}]))) {
      throw createNotFoundError('point', ts);
    }
    await recordAuditEntry(transaction, {action: 'deletion', targetType: 'metric', targetId: metricId, details: {ts}});
  });
}

/** Widgets on the metric stay, and show its points if the key is used again. */
export function deleteMetric(context: RequestContext, metricId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const {db} = transaction;
    await getWritableMetric(transaction, metricId);
    await publishMetricUpdates(transaction, [metricId]);
    await db.delete(metrics).where(eq(metrics.id, metricId));
    await db.delete(metricRollups).where(eq(metricRollups.metricId, metricId));
    const {rowCount} = await db.delete(metricPoints).where(eq(metricPoints.metricId, metricId));
    const details = {pointCount: rowCount ?? 0};
    await recordAuditEntry(transaction, {action: 'deletion', targetType: 'metric', targetId: metricId, details});
  });
}
