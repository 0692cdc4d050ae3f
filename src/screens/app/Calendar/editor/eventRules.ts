import {millisecondsInDay} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {toPlainDate} from '../../../../utils/dates';
import type {EventValues} from './eventValues';

// The server enforces these. The form repeats them to refuse an event before it is queued.
export const MIN_EVENT_DATE = new Date(2000, 0, 2);
const MAX_ATTENDEE_COUNT = 500;
const MAX_DAY_COUNTS = {never: Infinity, daily: 1, weekly: 7, monthly: 28};

function getDayCount({start, end, isAllDay}: EventValues): number {
  return isAllDay ? differenceInCalendarDays(end, start) + 1 : (end.getTime() - start.getTime()) / millisecondsInDay;
}

export function validateEnd(values: EventValues): string | undefined {
  return getDayCount(values) > 0 ? undefined : 'The event must end after it starts.';
}

export function validateFrequency(values: EventValues): string | undefined {
  return getDayCount(values) > MAX_DAY_COUNTS[values.frequency]
    ? 'The event is too long to repeat this often.'
    : undefined;
}

export function validateUntil({start, frequency, until}: EventValues): string | undefined {
  return frequency !== 'never' && until && until < toPlainDate(start)
    ? 'Choose the start date or a later one.'
    : undefined;
}

export function validateAttendees({attendees}: EventValues): string | undefined {
  return attendees.length > MAX_ATTENDEE_COUNT ? `Invite at most ${MAX_ATTENDEE_COUNT} people.` : undefined;
}
