import type {Frequency} from '../../db/schema/events.ts';
import {addDays, addMonths, countDaysBetween, DAY_MS, getOffsetMs, toPlainDate} from '../../plainDates.ts';
import type {Schedule} from './schedule.ts';
import type {Period} from './schemas.ts';

const MIDNIGHT = '00:00';

const INTERVALS: Record<Frequency, {maxDayCount: number; addIntervals(date: string, count: number): string}> = {
  daily: {maxDayCount: 1, addIntervals: addDays},
  weekly: {maxDayCount: 7, addIntervals: (date, weekCount) => addDays(date, weekCount * 7)},
  monthly: {maxDayCount: 31, addIntervals: addMonths},
};

/** As in RFC 5545, a local time that is skipped or occurs twice is read with the offset from before the clock change. */
function resolveLocalTime(date: string, time: string, timeZone: string): Date {
  const localMs = Date.parse(`${date}T${time}Z`);
  const earlierOffsetMs = getOffsetMs(localMs - DAY_MS, timeZone);
  if (getOffsetMs(localMs - earlierOffsetMs, timeZone) === earlierOffsetMs) {
    return new Date(localMs - earlierOffsetMs);
  }
  const laterOffsetMs = getOffsetMs(localMs + DAY_MS, timeZone);
  const isSkipped = getOffsetMs(localMs - laterOffsetMs, timeZone) !== laterOffsetMs;
  return new Date(localMs - (isSkipped ? earlierOffsetMs : laterOffsetMs));
}

/** The time of day at which each occurrence starts, as `HH:mm:ss.SSS`. */
export function getLocalStartTime({start, timeZone}: Schedule): string {
  return new Date(start.getTime() + getOffsetMs(start.getTime(), timeZone)).toISOString().slice(11, 23);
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
  const {maxDayCount, addIntervals} = INTERVALS[frequency];
  const firstIndex = Math.max(0, Math.floor(countDaysBetween(startDate, fromDate) / maxDayCount));
  for (let index = firstIndex; ; index += 1) {
    const date = addIntervals(startDate, index);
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
    const end = resolveLocalTime(addDays(endDate, 1), MIDNIGHT, timeZone);
    return {start: resolveLocalTime(startDate, MIDNIGHT, timeZone), end, startDate, endDate};
  }
  const start = resolveLocalTime(startDate, getLocalStartTime(schedule), timeZone);
  const endMs = start.getTime() + schedule.end.getTime() - schedule.start.getTime();
  return {start, end: new Date(endMs), startDate, endDate: toPlainDate(endMs - 1, timeZone)};
}
