// Each query takes metricId, from, to and aggregation. The arithmetic stays in PostgreSQL, whose decimals are exact.
import {sql, type SQL} from 'drizzle-orm';
import {definePreparedQuery} from '../../../db/database.ts';
import {metricRollups} from '../../../db/schema/metrics.ts';

// `change` is the step from the label's previous day, so a sum of changes is the total of each label's last value.
const periodRollups = sql`(
  select day, label, total, point_count,
    latest_value - coalesce(lag(latest_value) over (partition by label order by day), 0) as change
  from ${metricRollups}
  where metric_id = ${sql.placeholder('metricId')} and day between ${sql.placeholder('from')} and ${sql.placeholder('to')}
) as rollups`;

function selectAggregate(lastValue: SQL): SQL<number> {
  return sql`
    case ${sql.placeholder('aggregation')}::text
      when 'sum' then sum(total)
      when 'average' then sum(total) / sum(point_count)
      else ${lastValue}
    end`.mapWith(Number);
}

function selectDay(day: SQL): {date: SQL<string>; ts: SQL<Date>} {
  return {
    date: sql<string>`${day}::date`,
    ts: sql`date_part('epoch', ${day}::timestamp at time zone ${sql.placeholder('timeZone')})`.mapWith(
      epochSeconds => new Date(epochSeconds * 1000),
    ),
  };
}

/** Returns one row, whose `value` is null when the period has no points. */
export const getPeriodValueQuery = definePreparedQuery(db =>
  db
    .select({value: selectAggregate(sql`sum(change)`)})
    .from(periodRollups)
    .prepare('get_period_value'),
);

/** Also takes bucketInterval and timeZone. */
export const getBucketValuesQuery = definePreparedQuery(db =>
  db
    .select({
      ...selectDay(sql`bucket`),
      label: sql<null>`null`,
      value: selectAggregate(sql`sum(sum(change)) over (order by bucket)`),
    })
    .from(sql`${periodRollups}, date_trunc(${sql.placeholder('bucketInterval')}, day::timestamp) as bucket`)
    .groupBy(sql`bucket`)
    .orderBy(sql`bucket`)
    .prepare('list_bucket_values'),
);

/** Also takes timeZone. The largest value comes first. */
export const getLabelValuesQuery = definePreparedQuery(db =>
  db
    .select({
      ...selectDay(sql`max(day)`),
      label: sql<string | null>`nullif(label, '')`,
      value: selectAggregate(sql`sum(change)`).as('value'),
    })
    .from(periodRollups)
    .groupBy(sql`label`)
    .orderBy(sql`value desc, label`)
    .prepare('list_label_values'),
);
