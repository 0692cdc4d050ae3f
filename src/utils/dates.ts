import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';
import {parseISO} from 'date-fns/parseISO';

/** A `Date`, an ISO instant or a plain `YYYY-MM-DD` date. */
export type DateValue = Date | string;

const RELATIVE_DAY_LABELS: Record<number, string> = {[-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

/** Reads a plain date as local midnight, where `new Date()` would read it as UTC and shift the day. */
export function toDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** Returns the local calendar day as `YYYY-MM-DD`. */
export function toPlainDate(value: DateValue): string {
  return format(toDate(value), 'yyyy-MM-dd');
}

export function addPlainDays(plainDate: string, dayCount: number): string {
  return toPlainDate(addDays(toDate(plainDate), dayCount));
}

export function isPastDate(plainDate: string): boolean {
  return plainDate < toPlainDate(new Date());
}

/** "Today", "5 Jan" or "5 Jan 2026". */
export function formatDay(value: DateValue): string {
  const date = toDate(value);
  return (
    RELATIVE_DAY_LABELS[differenceInCalendarDays(date, new Date())] ??
    format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy')
  );
}

/** "Friday 8 January" or "Friday 8 January 2026". */
export function formatDayHeading(value: DateValue): string {
  const date = toDate(value);
  return format(date, isThisYear(date) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

export function formatFullDate(value: DateValue): string {
  return format(toDate(value), 'EEE d MMM yyyy');
}

export function formatTime(value: DateValue): string {
  return format(toDate(value), 'HH:mm');
}

export function formatDayAndTime(value: DateValue): string {
  return `${formatDay(value)} ${formatTime(value)}`;
}
