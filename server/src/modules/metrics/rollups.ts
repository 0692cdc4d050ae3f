import {sql, type Placeholder, type SQL} from 'drizzle-orm';
import {definePreparedQuery, type Database} from '../../db/database.ts';
import {metricPoints, metricRollups} from '../../db/schema/metrics.ts';
import type {PlaceholderValues} from '../../db/statements.ts';

const TIME_ZONE = sql.placeholder('timeZone');
const CHANGED_DAYS = sql`
  unnest(${sql.placeholder('metricIds')}::uuid[], ${sql.placeholder('days')}::date[]) as changed (metric_id, day)`;

/** The day of a point's `ts` in `timeZone`. */
export function selectLocalDay(timeZone: string | Placeholder): SQL<string> {
  return sql`(ts at time zone ${timeZone})::date`;
}

/** `pointQuery` returns all points of some days, each with its `day`. */
function selectRollups(pointQuery: SQL): SQL {
  return sql`
    select metric_id, day, label, sum(value), count(*), (
      select value from ${metricPoints} where (metric_id, ts, label) = (points.metric_id, max(points.ts), points.label)
    )
    from (${pointQuery}) as points
    group by metric_id, day, label`;
}

/** `pointQuery` returns all points of days that have no rollup, each with its `day`. */
export async function insertRollups(db: Database, pointQuery: SQL): Promise<void> {
  await db.insert(metricRollups).select(selectRollups(pointQuery));
}

// `offset 0` keeps the plan at one index scan per day. Its range has a margin, as a clock change can repeat midnight.
const POINTS_OF_CHANGED_DAYS = sql`
  select changed.day, day_points.* from ${CHANGED_DAYS}, lateral (
    select * from ${metricPoints}
    where metric_id = changed.metric_id
      and ts >= (changed.day - interval '3 hours') at time zone ${TIME_ZONE}
      and ts < (changed.day + interval '27 hours') at time zone ${TIME_ZONE}
      and ${selectLocalDay(TIME_ZONE)} = changed.day
    offset 0
  ) as day_points`;

// These statements are unnamed, so each execution is planned: a plan from before an import could scan all its points.
const UNNAMED = '';

const getInsertRollupsQuery = definePreparedQuery(db =>
  db.insert(metricRollups).select(selectRollups(POINTS_OF_CHANGED_DAYS)).prepare(UNNAMED),
);

/**
 * Defines a write that runs `pointStatement`, which returns the `metric_id` and `ts` of the points that it changes,
 * and computes the rollups of their days again. The write returns the ids of the metrics concerned.
 */
export function defineWriteWithRollups(
  pointStatement: SQL,
): (db: Database, timeZone: string, values: PlaceholderValues) => Promise<string[]> {
  const getChangeQuery = definePreparedQuery(db => {
    const changedPoints = db.$with('changed_points', {}).as(pointStatement);
    const deletedRollups = db.$with('deleted_rollups', {}).as(sql`
      delete from ${metricRollups}
      where (metric_id, day) in (select metric_id, ${selectLocalDay(TIME_ZONE)} from changed_points)`);
    return db
      .with(changedPoints, deletedRollups)
      .selectDistinct({metricId: sql<string>`metric_id`, day: selectLocalDay(TIME_ZONE)})
      .from(sql`changed_points`)
      .orderBy(sql`1, 2`)
      .prepare(UNNAMED);
  });

  return async (db, timeZone, values) => {
    const rows = await getChangeQuery(db).execute({...values, timeZone});
    const metricIds = rows.map(row => row.metricId);
    await getInsertRollupsQuery(db).execute({metricIds, days: rows.map(row => row.day), timeZone});
    return [...new Set(metricIds)];
  };
}
