import {sql} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import type {Database} from '../../db/database.ts';
import {metricPoints, metrics, type MetricRow} from '../../db/schema/metrics.ts';
import {publishMetricUpdates} from '../dashboards/audience.ts';
import {executeWithRollups} from './rollups.ts';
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

/** Creates the metrics that do not exist. Locks are taken in key order, so that two writers cannot deadlock. */
function lockMetrics(db: Database, orgId: string, metricKeys: string[]): Promise<MetricRow[]> {
  return db
    .insert(metrics)
    .values([...new Set(metricKeys)].sort().map(key => ({orgId, key})))
    .onConflictDoUpdate({target: [metrics.orgId, metrics.key], set: {orgId}})
    .returning();
}

/** Stores `points`, which must not hold duplicates, and tells the audience. Returns their metrics. */
export async function writePoints(transaction: Dependencies, orgId: string, points: Point[]): Promise<MetricRow[]> {
  if (points.length === 0) {
    return [];
  }
  const timeZone = await lockTimeZone(transaction, orgId);
  const metricKeys = points.map(point => point.metricKey);
  const lockedMetrics = await lockMetrics(transaction.db, orgId, metricKeys);
  const idsByKey = new Map(lockedMetrics.map(metric => [metric.key, metric.id]));
  const upsertStatement = sql`
    insert into ${metricPoints} (metric_id, ts, label, value, plain_date)
    select * from unnest(
      ${sql.param(metricKeys.map(metricKey => idsByKey.get(metricKey)))}::uuid[],
      ${sql.param(points.map(point => point.ts.toISOString()))}::timestamptz[],
      ${sql.param(points.map(point => point.label))}::text[],
      ${sql.param(points.map(point => point.value))}::numeric[],
      ${sql.param(points.map(point => point.plainDate ?? null))}::date[]
    )
    on conflict (metric_id, ts, label) do update set value = excluded.value, plain_date = excluded.plain_date
    returning metric_id, ts`;
  await publishMetricUpdates(transaction, await executeWithRollups(transaction.db, timeZone, upsertStatement));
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
  const deleteStatement = sql`
    delete from ${metricPoints} as stored
    using ${metrics}, unnest(
      ${sql.param(metricKeys)}::text[],
      ${sql.param(points.map(point => point.ts.toISOString()))}::timestamptz[],
      ${sql.param(points.map(point => point.label))}::text[]
    ) as removed (key, ts, label)
    where ${metrics.orgId} = ${orgId} and ${metrics.key} = removed.key
      and (stored.metric_id, stored.ts, stored.label) = (${metrics.id}, removed.ts, removed.label)
    returning stored.metric_id, stored.ts`;
  const metricIds = await executeWithRollups(transaction.db, timeZone, deleteStatement);
  await publishMetricUpdates(transaction, metricIds);
  return metricIds.length > 0;
}
