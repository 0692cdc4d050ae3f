import {DateTime} from 'luxon';
import type {Frequency} from '../../db/schema/events.ts';
import {addDays, countDaysBetween, toPlainDate} from '../../plainDates.ts';
import type {Schedule} from './schedule.ts';
import type {Period} from './schemas.ts';

const FREQUENCY_UNITS = {daily: 'days', weekly: 'weeks', monthly: 'months'} as const satisfies Record<
  Frequency,
  string
>;

/** As in RFC 5545, a local time that is skipped moves forward, and one that occurs twice is the first. */
function resolveLocalTime(localTime: string, timeZone: string): Date {
  const candidates = DateTime.fromISO(localTime, {zone: timeZone}).getPossibleOffsets();
  return new Date(Math.min(...candidates.map(Number)));
}

/** The time of day at which each occurrence starts, as `HH:mm:ss.SSS`. */
export function getLocalStartTime({start, timeZone}: Schedule): string {
  return DateTime.fromJSDate(start, {zone: timeZone}).toFormat('HH:mm:ss.SSS', {locale: 'en-US'});
}

/**
 * Yields the start dates from `fromDate` on, cancelled ones included.
 * Each is counted from the first, so a series on the 31st uses the last day of a shorter month and returns to the 31st.
 */
export function* generateStartDates(
  {startDate, frequency, until}: Schedule,
  fromDate: string,
): Generator<string, void> {
  if (!frequency) {
    yield* startDate >= fromDate ? [startDate] : [];
    return;
  }
  const unit = FREQUENCY_UNITS[frequency];
  const firstDay = DateTime.fromISO(startDate, {zone: 'utc'});
  const elapsedUnitCount = DateTime.fromISO(fromDate, {zone: 'utc'}).diff(firstDay, unit).get(unit);
  for (let index = Math.max(0, Math.floor(elapsedUnitCount)); ; index += 1) {
    const date = toPlainDate(firstDay.plus({[unit]: index}).toMillis(), 'utc');
    if (until && date > until) {
      return;
    }
    if (date >= fromDate) {
      yield date;
    }
  }
}

export function findNextStartDate(schedule: Schedule, fromDate: string): string | undefined {
  const [startDate] = generateStartDates(schedule, fromDate);
  return startDate;
}

export function hasOccurrenceOn(schedule: Schedule, date: string): boolean {
  return findNextStartDate(schedule, date) === date;
}

/** The occurrence that starts on `startDate`. It lasts as many days as the first if all-day, else as many hours. */
export function getOccurrencePeriod(schedule: Schedule, startDate: string): Period {
  const {timeZone} = schedule;
  if (startDate === schedule.startDate) {
    return {start: schedule.start, end: schedule.end, startDate, endDate: schedule.endDate};
  }
  if (schedule.isAllDay) {
    const endDate = addDays(startDate, countDaysBetween(schedule.startDate, schedule.endDate));
    const end = resolveLocalTime(addDays(endDate, 1), timeZone);
    return {start: resolveLocalTime(startDate, timeZone), end, startDate, endDate};
  }
  const start = resolveLocalTime(`${startDate}T${getLocalStartTime(schedule)}`, timeZone);
  const endMs = start.getTime() + schedule.end.getTime() - schedule.start.getTime();
  return {start, end: new Date(endMs), startDate, endDate: toPlainDate(endMs - 1, timeZone)};
}
