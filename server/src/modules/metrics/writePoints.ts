import {sql} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {definePreparedQuery, type Database} from '../../db/database.ts';
import {metricPoints, metrics, type MetricRow} from '../../db/schema/metrics.ts';
import {publishMetricUpdates} from '../dashboards/audience.ts';
import {defineWriteWithRollups} from './rollups.ts';
import {lockTimeZone, type PointTime} from './timeZones.ts';

export interface Point extends PointTime {
  metricKey: string;
  value: number;
  /** Empty when the point has no label. */
  label: string;
}

/** Points with the same identity replace each other. */
export function getPointIdentity({metricKey, ts, label}: Pick<Point, 'metricKey' | 'ts' | 'label'>): string {
  return `${metricKey}\0${ts.getTime()}\0${label}`;
}

/** Pairs each point that repeats the identity of an earlier one with that earlier point. */
export function findDuplicatePoints<Item extends Point>(points: Item[]): {duplicate: Item; original: Item}[] {
  const pointsByIdentity = new Map<string, Item>();
  return points.flatMap(point => {
    const identity = getPointIdentity(point);
    const original = pointsByIdentity.get(identity);
    pointsByIdentity.set(identity, original ?? point);
    return original ? [{duplicate: point, original}] : [];
  });
}

const getLockMetricsQuery = definePreparedQuery(db =>
  db
    .insert(metrics)
    .values({orgId: sql.placeholder('orgId'), key: sql`unnest(${sql.placeholder('metricKeys')}::text[])`})
    .onConflictDoUpdate({target: [metrics.orgId, metrics.key], set: {orgId: sql`excluded.org_id`}})
    .returning()
    .prepare('lock_metrics'),
);

/** Creates the metrics that do not exist. Locks are taken in key order, so that two writers cannot deadlock. */
function lockMetrics(db: Database, orgId: string, metricKeys: string[]): Promise<MetricRow[]> {
  return getLockMetricsQuery(db).execute({orgId, metricKeys: [...new Set(metricKeys)].sort()});
}

const upsertPoints = defineWriteWithRollups(sql`
  insert into ${metricPoints} (metric_id, ts, label, value, plain_date)
  select * from unnest(
    ${sql.placeholder('metricIds')}::uuid[],
    ${sql.placeholder('timestamps')}::timestamptz[],
    ${sql.placeholder('labels')}::text[],
    ${sql.placeholder('values')}::numeric[],
    ${sql.placeholder('plainDates')}::date[]
  )
  on conflict (metric_id, ts, label) do update set value = excluded.value, plain_date = excluded.plain_date
  returning metric_id, ts`);

const deletePoints = defineWriteWithRollups(sql`
  delete from ${metricPoints} as stored
  using ${metrics}, unnest(
    ${sql.placeholder('metricKeys')}::text[],
    ${sql.placeholder('timestamps')}::timestamptz[],
    ${sql.placeholder('labels')}::text[]
  ) as removed (key, ts, label)
  where ${metrics.orgId} = ${sql.placeholder('orgId')} and ${metrics.key} = removed.key
    and (stored.metric_id, stored.ts, stored.label) = (${metrics.id}, removed.ts, removed.label)
  returning stored.metric_id, stored.ts`);

/** Stores `points`, which must not hold duplicates, and tells the audience. Returns their metrics. */
export async function writePoints(transaction: Dependencies, orgId: string, points: Point[]): Promise<MetricRow[]> {
  if (points.length === 0) {
    return [];
  }
  const timeZone = await lockTimeZone(transaction, orgId);
  const metricKeys = points.map(point => point.metricKey);
  const lockedMetrics = await lockMetrics(transaction.db, orgId, metricKeys);
  const idsByKey = new Map(lockedMetrics.map(metric => [metric.key, metric.id]));
  const metricIds = await upsertPoints(transaction.db, timeZone, {
    metricIds: metricKeys.map(metricKey => idsByKey.get(metricKey)),
    timestamps: points.map(point => point.ts.toISOString()),
    labels: points.map(point => point.label),
    values: points.map(point => point.value),
    plainDates: points.map(point => point.plainDate ?? null),
  });
  await publishMetricUpdates(transaction, metricIds);
  return lockedMetrics;
}

/** Removes `points` from existing metrics, and tells the audience. Returns whether any of them was stored. */
export async function removePoints(
  transaction: Dependencies,
  orgId: string,
  points: Pick<Point, 'metricKey' | 'ts' | 'label'>[],
): Promise<boolean> {
  if (points.length === 0) {
    return false;
  }
  const timeZone = await lockTimeZone(transaction, orgId);
  const metricKeys = points.map(point => point.metricKey);
  await lockMetrics(transaction.db, orgId, metricKeys);
  const metricIds = await deletePoints(transaction.db, timeZone, {
    orgId,
    metricKeys,
    timestamps: points.map(point => point.ts.toISOString()),
    labels: points.map(point => point.label),
  });
  await publishMetricUpdates(transaction, metricIds);
  return metricIds.length > 0;
}
