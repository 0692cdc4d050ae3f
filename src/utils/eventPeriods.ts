import {addMonths} from 'date-fns/addMonths';
import {startOfMonth} from 'date-fns/startOfMonth';
import type {CalendarEvent, EventPeriod} from '../api/generated';
import {addPlainDays, toDate, toPlainDate} from './dates';

/** ISO instants. `to` is exclusive. */
export interface EventRange {
  from: string;
  to: string;
}

export function getMonthRange(dayInMonth: Date): EventRange {
  return {from: startOfMonth(dayInMonth).toISOString(), to: startOfMonth(addMonths(dayInMonth, 1)).toISOString()};
}

/** When a period begins and ends on this device. An all-day event has the same dates in every time zone. */
export function getLocalInterval(period: EventPeriod, isAllDay: boolean): {start: Date; end: Date} {
  return isAllDay
    ? {start: toDate(period.startDate), end: toDate(addPlainDays(period.endDate, 1))}
    : {start: new Date(period.start), end: new Date(period.end)};
}

/** With its dates in the device's time zone. */
export function toLocalPeriod(start: Date, end: Date): EventPeriod {
  const endDate = toPlainDate(new Date(end.getTime() - 1));
  return {start: start.toISOString(), end: end.toISOString(), startDate: toPlainDate(start), endDate};
}

/** The first and the last day on which this device's calendar shows the occurrence. */
export function getLocalDates(event: CalendarEvent): Pick<EventPeriod, 'startDate' | 'endDate'> {
  return event.isAllDay ? event : toLocalPeriod(toDate(event.start), toDate(event.end));
}

export function isEventInRange(event: CalendarEvent, {from, to}: EventRange): boolean {
  const {start, end} = getLocalInterval(event, event.isAllDay);
  return end > toDate(from) && start < toDate(to);
}
