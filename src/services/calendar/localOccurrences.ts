import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {startOfDay} from 'date-fns/startOfDay';
import type {CalendarEvent} from '../../api/generated';
import {toDate, toPlainDate} from '../../utils/dates';
import {getLocalInterval, toLocalPeriod, type EventRange} from '../../utils/eventPeriods';

const STEP_FUNCTIONS = {daily: addDays, weekly: addWeeks, monthly: addMonths};

function listStarts({recurrence}: CalendarEvent, firstStart: Date, to: Date): Date[] {
  if (!recurrence) {
    return [firstStart];
  }
  const starts: Date[] = [];
  let start = firstStart;
  while (start < to && (!recurrence.until || toPlainDate(start) <= recurrence.until)) {
    starts.push(start);
    start = STEP_FUNCTIONS[recurrence.frequency](firstStart, starts.length);
  }
  return starts;
}

/**
 * The occurrences of an event whose schedule the server has not received yet, cancelled ones included.
 * They are computed in the device's time zone, and replaced by the server's once the change is sent.
 */
export function expandLocally(event: CalendarEvent, range: EventRange): CalendarEvent[] {
  const firstInterval = getLocalInterval(event.firstOccurrence, event.isAllDay);
  const dayCount = differenceInCalendarDays(firstInterval.end, firstInterval.start);
  const durationMs = firstInterval.end.getTime() - firstInterval.start.getTime();
  const getEnd = (start: Date): Date =>
    event.isAllDay ? startOfDay(addDays(start, dayCount)) : new Date(start.getTime() + durationMs);
  const from = toDate(range.from);
  return listStarts(event, firstInterval.start, toDate(range.to))
    .filter(start => getEnd(start) > from)
    .map(start => ({...event, ...toLocalPeriod(start, getEnd(start))}));
}

/** Whether `event` is the first occurrence of its series on or after the day of `occurrenceStart`. */
export function matchesOccurrenceStart({recurrence, start}: CalendarEvent, occurrenceStart: string): boolean {
  const from = startOfDay(toDate(occurrenceStart));
  return !recurrence || (toDate(start) >= from && toDate(start) < STEP_FUNCTIONS[recurrence.frequency](from, 1));
}

/** The occurrence on or after the day of `occurrenceStart`, or else the first. */
export function findLocalOccurrence(event: CalendarEvent, occurrenceStart: string): CalendarEvent {
  const from = startOfDay(toDate(occurrenceStart));
  const occurrences = expandLocally(event, {from: from.toISOString(), to: addMonths(from, 2).toISOString()});
  const {start, end} = getLocalInterval(event.firstOccurrence, event.isAllDay);
  return occurrences.find(occurrence => toDate(occurrence.start) >= from) ?? {...event, ...toLocalPeriod(start, end)};
}
