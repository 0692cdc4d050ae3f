import {and, gt, lt, sql, type SQL} from 'drizzle-orm';
import {events, type EventRow} from '../../db/schema/events.ts';
import {addDays, countDaysBetween, DAY_MS, toPlainDate} from '../../plainDates.ts';
import {generateStartDates, getOccurrencePeriod} from './recurrence.ts';
import type {Period} from './schemas.ts';

// Time zones are at most 26 hours apart.
const ZONE_MARGIN_DAY_COUNT = 2;

/** A timed event is matched by its instants. An all-day event is matched by its dates, which hold in every zone. */
export interface Range {
  from: Date;
  /** Exclusive. */
  to: Date;
  firstDate: string;
  lastDate: string;
}

export function createRange(from: Date, to: Date, timeZone: string): Range {
  return {from, to, firstDate: toPlainDate(from, timeZone), lastDate: toPlainDate(to.getTime() - 1, timeZone)};
}

function isInRange(period: Period, isAllDay: boolean, {from, to, firstDate, lastDate}: Range): boolean {
  return isAllDay
    ? period.endDate >= firstDate && period.startDate <= lastDate
    : period.end > from && period.start < to;
}

/** Matches the `events` rows that do not repeat and overlap the range. */
export function isSingleEventInRange({from, to, firstDate, lastDate}: Range): SQL | undefined {
  const marginMs = ZONE_MARGIN_DAY_COUNT * DAY_MS;
  return and(
    sql`${events.frequency} is null`,
    // Bounds the index scan for both branches of the case.
    gt(events.end, new Date(from.getTime() - marginMs)),
    lt(events.start, new Date(to.getTime() + marginMs)),
    sql`case when ${events.isAllDay}
      then ${events.endDate} >= ${firstDate} and ${events.startDate} <= ${lastDate}
      else ${gt(events.end, from)} and ${lt(events.start, to)} end`,
  );
}

/** Matches the `events` rows that repeat and may have an occurrence in the range. */
export function isSeriesNearRange({firstDate, lastDate}: Range): SQL {
  const lastEndDate = sql`${events.until} + (${events.endDate} - ${events.startDate} + 1)`;
  return sql`${events.frequency} is not null
    and ${events.startDate} <= ${addDays(lastDate, ZONE_MARGIN_DAY_COUNT)}
    and (${events.until} is null or ${lastEndDate} >= ${addDays(firstDate, -ZONE_MARGIN_DAY_COUNT)})`;
}

/** Yields, in order, the occurrences that overlap the range and are not cancelled, from the date of `minStart` on. */
export function* generateOccurrences(event: EventRow, range: Range, minStart?: Date): Generator<Period, undefined> {
  const dayCount = countDaysBetween(event.startDate, event.endDate) + 1;
  const earliestStartMs = range.from.getTime() - (dayCount + 1) * DAY_MS;
  const firstStartDate = addDays(toPlainDate(Math.max(earliestStartMs, minStart?.getTime() ?? -Infinity), 'utc'), -1);
  const lastStartDate = addDays(range.lastDate, ZONE_MARGIN_DAY_COUNT);
  for (const startDate of generateStartDates(event, firstStartDate)) {
    if (startDate > lastStartDate) {
      return;
    }
    const period = getOccurrencePeriod(event, startDate);
    if (!event.cancelledDates.includes(startDate) && isInRange(period, event.isAllDay, range)) {
      yield period;
    }
  }
}
