import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../../context.ts';
import {definePreparedQuery} from '../../../db/database.ts';
import {dashboards, widgets} from '../../../db/schema/dashboards.ts';
import {metricPoints, metricRollups, metrics} from '../../../db/schema/metrics.ts';
import {createNotFoundError} from '../../../http/ApiError.ts';
import {isStartOfDay} from '../../../plainDates.ts';
import {toDatabaseZone} from '../../metrics/timeZones.ts';
import {isInAudience, VIEWER_PLACEHOLDERS} from '../audience.ts';
import type {Widget} from '../schemas.ts';
import {getPreviousPeriod, resolvePeriod, selectBucketInterval, type Period} from './period.ts';
import {getBucketValuesQuery, getLabelValuesQuery, getPeriodValueQuery} from './rollupQueries.ts';
import type {PeriodQuery, PreviewQuery, WidgetSeries} from './schemas.ts';

const MAX_LABEL_COUNT = 200;

/** `metricId` is null while the metric does not exist, and the days and `newestPointAt` while it has no points. */
interface SeriesSource extends Pick<Widget, 'type' | 'aggregation'> {
  metricId: string | null;
  firstDay: string | null;
  lastDay: string | null;
  newestPointAt: Date | null;
}

const METRIC_FIELDS = {
  metricId: metrics.id,
  firstDay: sql<string | null>`(select min(day) from ${metricRollups} where metric_id = ${metrics.id})`,
  lastDay: sql<string | null>`(select max(day) from ${metricRollups} where metric_id = ${metrics.id})`,
  // A forecast has no age. The margin is for a sender whose clock is fast.
  newestPointAt: sql`(
    select max(ts) from ${metricPoints}
    where metric_id = ${metrics.id} and ts <= ${sql.placeholder('now')}::timestamptz + interval '15 minutes'
  )`.mapWith(metricPoints.ts),
};

const getWidgetSourceQuery = definePreparedQuery(db =>
  db
    .select({type: widgets.type, aggregation: widgets.aggregation, ...METRIC_FIELDS})
    .from(widgets)
    .innerJoin(dashboards, eq(dashboards.id, widgets.dashboardId))
    .leftJoin(metrics, and(eq(metrics.orgId, dashboards.orgId), eq(metrics.key, widgets.metricKey)))
    .where(and(eq(widgets.id, sql.placeholder('widgetId')), isInAudience(VIEWER_PLACEHOLDERS)))
    .prepare('get_widget_source'),
);

async function getPeriodValue({db}: RequestContext, source: SeriesSource, period: Period): Promise<number | null> {
  if (source.firstDay === null || period.to < source.firstDay) {
    return null;
  }
  const fetchValueSince = async (from: string): Promise<number | null> => {
    const [row] = await getPeriodValueQuery(db).execute({...source, from, to: period.to});
    return row?.value ?? null;
  };
  // A level, such as the milestones reached, still holds in a period without a new point.
  const isLevel = source.type === 'kpi' && source.aggregation === 'last';
  return (await fetchValueSince(period.from)) ?? (isLevel ? fetchValueSince(source.firstDay) : null);
}

async function computeSeries(context: RequestContext, source: SeriesSource, query: PeriodQuery): Promise<WidgetSeries> {
  const timeZone = toDatabaseZone(context.organisation.timeZone);
  const period = resolvePeriod(query, {...source, now: context.clock.now(), timeZone});
  const bucketInterval = selectBucketInterval(period, source.type);
  const getPointsQuery = source.type === 'pie' ? getLabelValuesQuery : getBucketValuesQuery;
  const [points, currentValue, previousValue] = await Promise.all([
    getPointsQuery(context.db).execute({...source, ...period, bucketInterval, timeZone}),
    getPeriodValue(context, source, period),
    getPeriodValue(context, source, getPreviousPeriod(period)),
  ]);
  const omittedPoints = source.type === 'pie' ? points.splice(MAX_LABEL_COUNT) : [];
  const omittedValue = omittedPoints.length > 0 ? omittedPoints.reduce((total, {value}) => total + value, 0) : null;
  return {
    ...period,
    points,
    bucketInterval,
    currentValue,
    previousValue,
    omittedValue,
    newestPointAt: source.newestPointAt,
    isNewestPointWholeDay: source.newestPointAt !== null && isStartOfDay(source.newestPointAt, timeZone),
  };
}

export async function getWidgetSeries(
  context: RequestContext,
  widgetId: string,
  query: PeriodQuery,
): Promise<WidgetSeries> {
  const {db, user, clock} = context;
  const [source] = await getWidgetSourceQuery(db).execute({...user, widgetId, now: clock.now()});
  if (!source) {
    throw createNotFoundError('widget', widgetId);
  }
  return computeSeries(context, source, query);
}

/** Returns what a widget with these settings would show. */
export async function previewWidgetSeries(context: RequestContext, query: PreviewQuery): Promise<WidgetSeries> {
  const [metric = {metricId: null, firstDay: null, lastDay: null, newestPointAt: null}] = await context.db
    .select(METRIC_FIELDS)
    .from(metrics)
    .where(and(eq(metrics.orgId, context.user.orgId), eq(metrics.key, query.metricKey)))
    .execute({now: context.clock.now()});
  return computeSeries(context, {...metric, type: query.type, aggregation: query.aggregation}, query);
}
