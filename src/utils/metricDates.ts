import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {addQuarters} from 'date-fns/addQuarters';
import {addYears} from 'date-fns/addYears';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {differenceInCalendarQuarters} from 'date-fns/differenceInCalendarQuarters';
import {differenceInCalendarYears} from 'date-fns/differenceInCalendarYears';
import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import type {MetricPoint, WidgetSeries} from '../api/generated';
import {toDate} from './dates';

const MAX_DAY_COUNT_WITHOUT_YEAR = 330;
const DAY_MS = 86_400_000;

const INTERVALS = {
  day: {addBuckets: addDays, countBuckets: differenceInCalendarDays, pattern: 'd MMM yyyy', axisPattern: 'd MMM'},
  month: {
    addBuckets: addMonths,
    countBuckets: differenceInCalendarMonths,
    pattern: 'MMMM yyyy',
    axisPattern: 'MMM yyyy',
  },
  quarter: {
    addBuckets: addQuarters,
    countBuckets: differenceInCalendarQuarters,
    pattern: 'QQQ yyyy',
    axisPattern: 'QQQ yyyy',
  },
  year: {addBuckets: addYears, countBuckets: differenceInCalendarYears, pattern: 'yyyy', axisPattern: 'yyyy'},
};

/** Numbers a period's buckets from 0. It works on plain dates, so the device's time zone has no effect. */
export interface BucketAxis {
  bucketCount: number;
  getBucketIndex(date: string): number;
  formatBucket(bucketIndex: number): string;
  formatAxisLabel(bucketIndex: number): string;
}

export function createBucketAxis({
  from,
  to,
  bucketInterval,
}: Pick<WidgetSeries, 'from' | 'to' | 'bucketInterval'>): BucketAxis {
  const {addBuckets, countBuckets, pattern, axisPattern} = INTERVALS[bucketInterval];
  const startDate = toDate(from);
  const isFirstBucketPartial = countBuckets(startDate, addDays(startDate, -1)) === 0;
  const bucketCount = countBuckets(toDate(to), startDate) + 1;
  const needsYear = bucketInterval === 'day' && bucketCount > MAX_DAY_COUNT_WITHOUT_YEAR;
  return {
    bucketCount,
    getBucketIndex: date => countBuckets(toDate(date), startDate),
    formatBucket(bucketIndex) {
      const label = format(addBuckets(startDate, bucketIndex), pattern);
      return bucketIndex === 0 && isFirstBucketPartial ? `${label}, from ${format(startDate, 'd MMM')}` : label;
    },
    formatAxisLabel: bucketIndex =>
      format(addBuckets(startDate, bucketIndex), needsYear ? INTERVALS.month.axisPattern : axisPattern),
  };
}

/** "just now", "5 min ago" or "3 days ago". */
export function formatAge(instant: string, nowMs: number): string {
  if (nowMs - Date.parse(instant) < 60_000) {
    return 'just now';
  }
  return `${formatDistanceStrict(toDate(instant), nowMs, {roundingMethod: 'floor'}).replace(/minutes?/, 'min')} ago`;
}

/** "today", "yesterday" or "3 days ago", for the day that starts at the instant `dayStart`. */
export function formatDayAge(dayStart: string, nowMs: number): string {
  const dayCount = Math.floor((nowMs - Date.parse(dayStart)) / DAY_MS);
  return ['today', 'yesterday'][dayCount] ?? formatAge(dayStart, nowMs);
}

export function formatPointTime({date, time}: Pick<MetricPoint, 'date' | 'time'>): string {
  return `${format(toDate(date), INTERVALS.day.pattern)} ${time ?? ''}`.trim();
}
