import {sql} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {metricPoints, metricRollups, metrics} from '../../db/schema/metrics.ts';
import {publishMetricUpdates} from '../dashboards/audience.ts';
import {executeWithRollups} from './rollups.ts';
import {lockTimeZone} from './timeZones.ts';

/** Buckets the organisation's points again. Call it after updating `timeZone`, in the same transaction. */
export async function rebuildMetricRollups(transaction: Dependencies, orgId: string): Promise<void> {
  const {db} = transaction;
  const timeZone = await lockTimeZone(transaction, orgId);
  const isInOrganisation = sql`metric_id in (select id from ${metrics} where org_id = ${orgId})`;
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
  const allPoints = sql`select metric_id, ts from ${metricPoints} where ${isInOrganisation}`;
  await publishMetricUpdates(transaction, await executeWithRollups(db, timeZone, allPoints));
}
