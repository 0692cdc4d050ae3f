import {and, count, eq, gte, isNotNull, like, lt, notInArray, or, sql, sum} from 'drizzle-orm';
import {DateTime} from 'luxon';
import type {Dependencies} from '../../context.ts';
import type {Database} from '../../db/database.ts';
import {lockKey} from '../../db/queries.ts';
import {metricPoints, metrics} from '../../db/schema/metrics.ts';
import {purchaseOrders} from '../../db/schema/purchaseOrders.ts';
import {tasks} from '../../db/schema/tasks.ts';
import {BUILT_IN_PREFIX, COMPLETED_TASKS_KEY, getSpendKey, OPEN_TASKS_KEY, OVERDUE_TASKS_KEY} from './builtInKeys.ts';
import {lockTimeZone} from './timeZones.ts';
import {getPointIdentity, removePoints, writePoints, type Point} from './writePoints.ts';

async function computeTaskSnapshots(db: Database, orgId: string, now: DateTime): Promise<Point[]> {
  const isOpen = and(eq(tasks.orgId, orgId), eq(tasks.isDone, false));
  const isOverdue = and(isOpen, lt(tasks.dueDate, now.toFormat('yyyy-MM-dd')));
  return [
    {metricKey: OPEN_TASKS_KEY, ts: now.toJSDate(), label: '', value: await db.$count(tasks, isOpen)},
    {metricKey: OVERDUE_TASKS_KEY, ts: now.toJSDate(), label: '', value: await db.$count(tasks, isOverdue)},
  ];
}

async function computeDailyCompletions(db: Database, orgId: string, timeZone: string): Promise<Point[]> {
  const rows = await db
    .select({ts: sql`max(${tasks.completedAt})`.mapWith(tasks.completedAt), value: count()})
    .from(tasks)
    .where(and(eq(tasks.orgId, orgId), isNotNull(tasks.completedAt)))
    .groupBy(sql`(${tasks.completedAt} at time zone ${timeZone})::date`);
  return rows.map(row => ({...row, metricKey: COMPLETED_TASKS_KEY, label: ''}));
}

async function computeDailySpend(db: Database, orgId: string, timeZone: string): Promise<Point[]> {
  const {currency, decidedAt, amount, status} = purchaseOrders;
  const rows = await db
    .select({currency, ts: sql`max(${decidedAt})`.mapWith(decidedAt), value: sum(amount).mapWith(Number)})
    .from(purchaseOrders)
    .where(and(eq(purchaseOrders.orgId, orgId), eq(status, 'approved'), isNotNull(decidedAt)))
    .groupBy(currency, sql`(${decidedAt} at time zone ${timeZone})::date`);
  return rows.map(row => ({metricKey: getSpendKey(row.currency), ts: row.ts, value: row.value, label: ''}));
}

/** Leaves out the snapshots of earlier days, which cannot be computed again. */
function listRecomputablePoints(db: Database, orgId: string, now: DateTime): Promise<Point[]> {
  return db
    .select({metricKey: metrics.key, ts: metricPoints.ts, label: metricPoints.label, value: metricPoints.value})
    .from(metrics)
    .innerJoin(metricPoints, eq(metricPoints.metricId, metrics.id))
    .where(
      and(
        eq(metrics.orgId, orgId),
        like(metrics.key, `${BUILT_IN_PREFIX}%`),
        or(
          notInArray(metrics.key, [OPEN_TASKS_KEY, OVERDUE_TASKS_KEY]),
          gte(metricPoints.ts, now.startOf('day').toJSDate()),
        ),
      ),
    );
}

/** Brings the built-in metrics in line with the tasks and purchase orders. Each has at most one point a day. */
export async function refreshBuiltInMetrics(transaction: Dependencies, orgId: string): Promise<void> {
  const {db, clock} = transaction;
  const timeZone = await lockTimeZone(transaction, orgId);
  await lockKey(db, `built-in-metrics:${orgId}`);
  const now = DateTime.fromJSDate(clock.now(), {zone: timeZone});
  const expectedPoints = [
    ...(await computeTaskSnapshots(db, orgId, now)),
    ...(await computeDailyCompletions(db, orgId, timeZone)),
    ...(await computeDailySpend(db, orgId, timeZone)),
  ];
  const storedPoints = await listRecomputablePoints(db, orgId, now);

  const expectedIdentities = new Set(expectedPoints.map(getPointIdentity));
  const stalePoints = storedPoints.filter(point => !expectedIdentities.has(getPointIdentity(point)));
  await removePoints(transaction, orgId, stalePoints);

  const storedValues = new Map(storedPoints.map(point => [getPointIdentity(point), point.value]));
  const changedPoints = expectedPoints.filter(point => storedValues.get(getPointIdentity(point)) !== point.value);
  await writePoints(transaction, orgId, changedPoints);
}
