import type {EventRow} from '../../../db/schema/events.ts';
import {generateStartDates, getLocalStartTime, getOccurrencePeriod, hasOccurrenceOn} from '../recurrence.ts';
import {formatUtcInstant, toBasicFormat} from './format.ts';

// Readers differ by an hour on a local time that is skipped or occurs twice, and must all keep the last occurrence.
const UNTIL_MARGIN_MS = 2 * 3_600_000;

/** A property that names the occurrence on `startDate` by its local start, even where the clocks skip that time. */
export function formatLocalStart(propertyName: string, event: EventRow, startDate: string): string {
  return event.isAllDay
    ? `${propertyName};VALUE=DATE:${toBasicFormat(startDate)}`
    : `${propertyName};TZID=${event.timeZone}:${toBasicFormat(`${startDate}T${getLocalStartTime(event)}`)}`;
}

function formatUntil(event: EventRow, until: string): string {
  return event.isAllDay
    ? toBasicFormat(until)
    : formatUtcInstant(new Date(getOccurrencePeriod(event, until).start.getTime() + UNTIL_MARGIN_MS));
}

function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

/** A monthly RRULE on the 29th or 30th skips a February without that day, where the series uses the last day. */
function listShortMonthDates(event: EventRow, lastDate: string): string[] {
  const dates: string[] = [];
  for (const date of generateStartDates(event, event.startDate)) {
    if (date > lastDate) {
      break;
    }
    if (getDayOfMonth(date) !== getDayOfMonth(event.startDate)) {
      dates.push(date);
    }
  }
  return dates;
}

/** The RRULE, with the RDATEs up to `lastDate` and the EXDATEs. */
export function buildRecurrenceLines(event: EventRow, lastDate: string): string[] {
  const {frequency, until, startDate, cancelledDates} = event;
  if (!frequency) {
    return [];
  }
  const isMonthEnd = frequency === 'monthly' && getDayOfMonth(startDate) === 31;
  const ruleParts = [
    `FREQ=${frequency.toUpperCase()}`,
    isMonthEnd && 'BYMONTHDAY=-1',
    until && `UNTIL=${formatUntil(event, until)}`,
  ];
  const addedDates = frequency === 'monthly' && !isMonthEnd ? listShortMonthDates(event, lastDate) : [];
  const excludedDates = cancelledDates.filter(date => hasOccurrenceOn(event, date));
  return [
    `RRULE:${ruleParts.filter(Boolean).join(';')}`,
    ...addedDates.map(date => formatLocalStart('RDATE', event, date)),
    ...excludedDates.map(date => formatLocalStart('EXDATE', event, date)),
  ];
}
