import {sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {metricPoints, metricRollups} from '../../db/schema/metrics.ts';

/** The day of a point's `ts` in `timeZone`. */
export function selectLocalDay(timeZone: string): SQL {
  return sql`(ts at time zone ${timeZone})::date`;
}

/** `pointQuery` returns all points of days that have no rollup, each with its `day`. */
export async function insertRollups(db: Database, pointQuery: SQL): Promise<void> {
  await db.execute(sql`
    insert into ${metricRollups} (metric_id, day, label, total, point_count, latest_value)
    select metric_id, day, label, sum(value), count(*), (
      select value from ${metricPoints} where (metric_id, ts, label) = (points.metric_id, max(points.ts), points.label)
    )
    from (${pointQuery}) as points
    group by metric_id, day, label`);
}

/**
 * Runs `pointStatement`, which returns the `metric_id` and `ts` of the points that it changes,
 * and computes the rollups of their days again. Returns the ids of the metrics concerned.
 */
export async function executeWithRollups(db: Database, timeZone: string, pointStatement: SQL): Promise<string[]> {
  const {rows} = await db.execute<{metricId: string; day: string}>(sql`
    with changed_points as (${pointStatement})
    select distinct metric_id as "metricId", ${selectLocalDay(timeZone)} as day from changed_points order by 1, 2`);
  const metricIds = rows.map(row => row.metricId);
  const changedDays = sql`
    unnest(${sql.param(metricIds)}::uuid[], ${sql.param(rows.map(row => row.day))}::date[]) as changed (metric_id, day)`;

  await db.execute(sql`
    delete from ${metricRollups} as rollups using ${changedDays}
    where rollups.metric_id = changed.metric_id and rollups.day = changed.day`);
  // `offset 0` keeps the plan at one index scan per day. Its range has a margin, as a clock change can repeat midnight.
  const pointQuery = sql`
    select changed.day, day_points.* from ${changedDays}, lateral (
      select * from ${metricPoints}
      where metric_id = changed.metric_id
        and ts >= (changed.day - interval '3 hours') at time zone ${timeZone}
        and ts < (changed.day + interval '27 hours') at time zone ${timeZone}
        and ${selectLocalDay(timeZone)} = changed.day
      offset 0
    ) as day_points`;
  await insertRollups(db, pointQuery);
  return [...new Set(metricIds)];
}
