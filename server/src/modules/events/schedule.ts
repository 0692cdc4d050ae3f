import type {EventRow, Frequency} from '../../db/schema/events.ts';
import {createFieldError} from '../../http/ApiError.ts';
import {addDays, countDaysBetween, DAY_MS, toPlainDate} from '../../plainDates.ts';
import {getOccurrencePeriod} from './recurrence.ts';
import type {NewEvent, Period} from './schemas.ts';

const MIN_START_DATE = '2000-01-01';

/** An occurrence ends before the next one starts. */
const MAX_DAY_COUNTS: Record<Frequency, number> = {daily: 1, weekly: 7, monthly: 28};

/** The columns that say when an event occurs. */
export type Schedule = Period & Pick<EventRow, 'timeZone' | 'isAllDay' | 'frequency' | 'until'>;

type ScheduleInput = Pick<NewEvent, 'start' | 'end' | 'timeZone' | 'isAllDay' | 'recurrence'>;

function assertStartOfDay(field: string, instant: Date, timeZone: string): void {
  if (toPlainDate(instant, timeZone) === toPlainDate(instant.getTime() - 1, timeZone)) {
    throw createFieldError(field, `${instant.toISOString()} must be midnight in ${timeZone} when isAllDay is true`);
  }
}

function assertRecurrence({start, end, startDate, endDate, isAllDay, frequency, until}: Schedule): void {
  if (until && until < startDate) {
    throw createFieldError('recurrence.until', `${until} must not be before the date of start (${startDate})`);
  }
  const dayCount = isAllDay ? countDaysBetween(startDate, endDate) + 1 : (end.getTime() - start.getTime()) / DAY_MS;
  if (frequency && dayCount > MAX_DAY_COUNTS[frequency]) {
    const maxHourCount = MAX_DAY_COUNTS[frequency] * 24;
    throw createFieldError('recurrence.frequency', `"${frequency}" allows a duration of at most ${maxHourCount} hours`);
  }
}

/** The last date on which an occurrence starts no later than the instant `until`. */
function toLastStartDate(schedule: Schedule, until: Date): string {
  const date = toPlainDate(until, schedule.timeZone);
  return getOccurrencePeriod(schedule, date).start <= until ? date : addDays(date, -1);
}

/** Validates when an event occurs, and returns it as columns. */
export function parseSchedule({start, end, timeZone, isAllDay = false, recurrence}: ScheduleInput): Schedule {
  if (end <= start) {
    throw createFieldError('end', `${end.toISOString()} must be after start (${start.toISOString()})`);
  }
  const startDate = toPlainDate(start, timeZone);
  if (startDate < MIN_START_DATE) {
    throw createFieldError('start', `${start.toISOString()} must not be before ${MIN_START_DATE}`);
  }
  if (isAllDay) {
    assertStartOfDay('start', start, timeZone);
    assertStartOfDay('end', end, timeZone);
  }
  const unboundedSchedule = {
    start,
    end,
    startDate,
    endDate: toPlainDate(end.getTime() - 1, timeZone),
    timeZone,
    isAllDay,
    frequency: recurrence?.frequency ?? null,
    until: null,
  };
  const until = recurrence?.until ?? null;
  const schedule = {
    ...unboundedSchedule,
    until: until instanceof Date ? toLastStartDate(unboundedSchedule, until) : until,
  };
  assertRecurrence(schedule);
  return schedule;
}
