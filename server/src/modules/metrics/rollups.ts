import {sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {metricPoints, metricRollups} from '../../db/schema/metrics.ts';

/**
 * Runs `pointStatement`, which returns the `metric_id` and `ts` of the points that it affects,
 * and computes the rollups of their days again. Returns the ids of the metrics concerned.
 */
export async function executeWithRollups(db: Database, timeZone: string, pointStatement: SQL): Promise<string[]> {
  const {rows} = await db.execute<{metricId: string; day: string}>(sql`
    with affected_points as (${pointStatement})
    select distinct metric_id as "metricId", (ts at time zone ${timeZone})::date as day from affected_points`);
  if (rows.length === 0) {
    return [];
  }
  const metricIds = rows.map(row => row.metricId);
  const affectedDays = sql`
    unnest(${sql.param(metricIds)}::uuid[], ${sql.param(rows.map(row => row.day))}::date[]) as affected (metric_id, day)`;

  await db.execute(sql`
    delete from ${metricRollups} as rollups using ${affectedDays}
    where rollups.metric_id = affected.metric_id and rollups.day = affected.day`);
  // The range of ts only narrows the index scan. It has a margin, because a clock change can repeat midnight.
  await db.execute(sql`
    insert into ${metricRollups} (metric_id, day, label, total, point_count, latest_value)
    select affected.metric_id, affected.day, totals.*
    from ${affectedDays}, lateral (
      select label, sum(value), count(*), (array_agg(value order by ts desc))[1]
      from ${metricPoints}
      where metric_id = affected.metric_id
        and ts >= (affected.day - interval '3 hours') at time zone ${timeZone}
        and ts < (affected.day + interval '27 hours') at time zone ${timeZone}
        and (ts at time zone ${timeZone})::date = affected.day
      group by label
    ) as totals`);
  return [...new Set(metricIds)];
}
