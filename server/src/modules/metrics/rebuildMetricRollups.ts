import {eq, sql} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {metricPoints, metricRollups, metrics} from '../../db/schema/metrics.ts';
import {publishMetricUpdates} from '../dashboards/audience.ts';
import {insertRollups, selectLocalDay} from './rollups.ts';
import {lockTimeZone} from './timeZones.ts';

/** Buckets the organisation's points again. Call it after updating `timeZone`, in the same transaction. */
export async function rebuildMetricRollups(transaction: Dependencies, orgId: string): Promise<void> {
  const {db} = transaction;
  const timeZone = await lockTimeZone(transaction, orgId);
  const metricIds = (await db.select().from(metrics).where(eq(metrics.orgId, orgId))).map(metric => metric.id);
  const isInOrganisation = sql`metric_id = any(${sql.param(metricIds)}::uuid[])`;
  const startOfPlainDate = sql`(moved.plain_date::timestamp at time zone ${timeZone})`;

  // A point stays where it is if the zone skips its date, or if moving it would overwrite another point.
  await db.execute(sql`
    update ${metricPoints} as moved set ts = ${startOfPlainDate}
    where ${isInOrganisation}
      and (${startOfPlainDate} at time zone ${timeZone})::date = plain_date
      and not exists (
        select from ${metricPoints} where (metric_id, ts, label) = (moved.metric_id, ${startOfPlainDate}, moved.label)
      )`);
  await db.execute(sql`delete from ${metricRollups} where ${isInOrganisation}`);
  await insertRollups(
    db,
    sql`select ${selectLocalDay(timeZone)} as day, * from ${metricPoints} where ${isInOrganisation}`,
  );
  await publishMetricUpdates(transaction, metricIds);
}
