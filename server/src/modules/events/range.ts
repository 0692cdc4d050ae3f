import {sql} from 'drizzle-orm';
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

const [FROM, TO, FIRST_DATE, LAST_DATE] = ['from', 'to', 'firstDate', 'lastDate'].map(sql.placeholder);
const ZONE_MARGIN = sql.raw(`interval '${ZONE_MARGIN_DAY_COUNT} days'`);

/** Matches the events that do not repeat and overlap a `Range`. The margins bound the index scan for both cases. */
export const IS_SINGLE_EVENT_IN_RANGE = sql`${events.frequency} is null
  and ${events.end} > ${FROM}::timestamptz - ${ZONE_MARGIN} and ${events.start} < ${TO}::timestamptz + ${ZONE_MARGIN}
  and case when ${events.isAllDay}
    then ${events.endDate} >= ${FIRST_DATE} and ${events.startDate} <= ${LAST_DATE}
    else ${events.end} > ${FROM} and ${events.start} < ${TO} end`;

/** Matches the events that repeat and may have an occurrence in a `Range`. */
export const IS_SERIES_NEAR_RANGE = sql`${events.frequency} is not null
  and ${events.startDate} <= ${LAST_DATE}::date + ${ZONE_MARGIN}
  and (${events.until} is null
    or ${events.until} + (${events.endDate} - ${events.startDate} + 1) >= ${FIRST_DATE}::date - ${ZONE_MARGIN})`;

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
