import type {CalendarEvent, Frequency} from '../api/generated';
import {formatFullDate, formatTime} from './dates';
import {getLocalDates} from './eventPeriods';

export const FREQUENCY_LABELS: Record<Frequency, string> = {daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly'};

export function formatEventTimes({isAllDay, start, end}: CalendarEvent): string {
  return isAllDay ? 'All day' : `${formatTime(start)}–${formatTime(end)}`;
}

/** The part of the occurrence that falls on `date`: "09:30–09:45", "From 22:00", "Until 06:00" or "All day". */
export function formatTimesOnDate(event: CalendarEvent, date: string): string {
  const {startDate, endDate} = getLocalDates(event);
  if (event.isAllDay || (date > startDate && date < endDate)) {
    return 'All day';
  }
  if (startDate === endDate) {
    return formatEventTimes(event);
  }
  return date === startDate ? `From ${formatTime(event.start)}` : `Until ${formatTime(event.end)}`;
}

export function formatEventDates(event: CalendarEvent): string {
  const {startDate, endDate} = getLocalDates(event);
  return startDate === endDate
    ? formatFullDate(startDate)
    : `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;
}
