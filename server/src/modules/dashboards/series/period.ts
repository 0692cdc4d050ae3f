import {createFieldError} from '../../../http/ApiError.ts';
import {addDays, countDaysBetween, toPlainDate} from '../../../plainDates.ts';
import type {Widget} from '../schemas.ts';
import type {BucketInterval, PeriodQuery, RangeName} from './schemas.ts';

// No point is older, and PostgreSQL rejects the years before 1.
const MIN_DATE = '0900-01-01';
const RANGE_DAY_COUNTS: Record<Exclude<RangeName, 'all'>, number> = {'7d': 7, '30d': 30, '90d': 90, '1y': 365};
const INTERVAL_DAY_COUNTS: [BucketInterval, number][] = [
  ['day', 1],
  ['month', 30],
  ['quarter', 91],
];
const MAX_LINE_BUCKET_COUNT = 490;
// Bars and sparklines need more width per bucket than a line.
const MAX_BAR_BUCKET_COUNT = 125;

/** Both days are included, and are days of the organisation's time zone. */
export interface Period {
  from: string;
  to: string;
}

interface PeriodContext {
  now: Date;
  timeZone: string;
  /** The first and last day on which the metric has points. */
  firstDay: string | null;
  lastDay: string | null;
}

function countDays({from, to}: Period): number {
  return countDaysBetween(from, to) + 1;
}

export function resolvePeriod(query: PeriodQuery, {now, timeZone, firstDay, lastDay}: PeriodContext): Period {
  const today = toPlainDate(now, timeZone);
  const from = query.from instanceof Date ? toPlainDate(query.from, timeZone) : query.from;
  const to = query.to instanceof Date ? toPlainDate(query.to.getTime() - 1, timeZone) : query.to;
  if (from && to && from > to) {
    throw createFieldError('to', `(${to}) must not be before from (${from})`);
  }
  if (!from && query.range && query.range !== 'all') {
    const endDate = to ?? today;
    return {from: addDays(endDate, 1 - RANGE_DAY_COUNTS[query.range]), to: endDate};
  }
  const endDate = to ?? lastDay ?? today;
  const startDate = from ?? firstDay ?? endDate;
  // The one bound that was given may lie beyond all points.
  return startDate <= endDate ? {from: startDate, to: endDate} : {from: from ?? endDate, to: from ?? endDate};
}

export function getPreviousPeriod(period: Period): Period {
  const dayCount = Math.min(countDays(period), countDaysBetween(MIN_DATE, period.from));
  return {from: addDays(period.from, -dayCount), to: addDays(period.from, -1)};
}

/** Returns the shortest interval whose buckets fit a chart of `widgetType`. */
export function selectBucketInterval(period: Period, widgetType: Widget['type']): BucketInterval {
  const maxBucketCount = widgetType === 'line' ? MAX_LINE_BUCKET_COUNT : MAX_BAR_BUCKET_COUNT;
  return INTERVAL_DAY_COUNTS.find(([, dayCount]) => countDays(period) / dayCount <= maxBucketCount)?.[0] ?? 'year';
}
