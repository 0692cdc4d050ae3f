import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {isToday} from 'date-fns/isToday';
import {setHours} from 'date-fns/setHours';
import {startOfDay} from 'date-fns/startOfDay';
import {getDeviceTimeZone} from '../../../../api/client';
import type {CalendarEvent, Frequency, UserReference} from '../../../../api/generated';
import type {EventFields} from '../../../../services/calendar/eventsService';
import {pickChangedFields} from '../../../../utils/changes';
import {toDate} from '../../../../utils/dates';
import {toLocalPeriod} from '../../../../utils/eventPeriods';

const DEFAULT_START_HOUR = 9;
const LAST_START_HOUR = 22;

/** For an all-day event, `start` and `end` are on its first and last day, and their times are unused. */
export interface EventValues extends Pick<
  EventFields,
  'workspaceId' | 'title' | 'isAllDay' | 'attendees' | 'channelId' | 'channelName'
> {
  start: Date;
  end: Date;
  frequency: Frequency | 'never';
  until: string | null;
}

export function createEventValues(date: string, workspaceId: string, {id, name}: UserReference): EventValues {
  const day = toDate(date);
  const start = setHours(day, isToday(day) ? Math.min(new Date().getHours() + 1, LAST_START_HOUR) : DEFAULT_START_HOUR);
  return {
    workspaceId,
    title: '',
    isAllDay: false,
    start,
    end: addHours(start, 1),
    frequency: 'never',
    until: null,
    attendees: [{id, name}],
    channelId: null,
    channelName: null,
  };
}

export function toEventValues(event: CalendarEvent): EventValues {
  const {workspaceId, title, isAllDay, attendees, channelId, channelName, firstOccurrence, recurrence} = event;
  return {
    workspaceId,
    title,
    isAllDay,
    start: isAllDay ? setHours(toDate(firstOccurrence.startDate), DEFAULT_START_HOUR) : toDate(firstOccurrence.start),
    end: isAllDay ? setHours(toDate(firstOccurrence.endDate), DEFAULT_START_HOUR + 1) : toDate(firstOccurrence.end),
    frequency: recurrence?.frequency ?? 'never',
    until: recurrence?.until ?? null,
    attendees,
    channelId,
    channelName,
  };
}

export function toEventFields({start, end, frequency, until, ...values}: EventValues): EventFields {
  return {
    ...values,
    title: values.title.trim(),
    firstOccurrence: values.isAllDay
      ? toLocalPeriod(startOfDay(start), startOfDay(addDays(end, 1)))
      : toLocalPeriod(start, end),
    timeZone: getDeviceTimeZone(),
    recurrence: frequency === 'never' ? null : {frequency, until},
    attendeeIds: values.attendees.map(attendee => attendee.id),
  };
}

/** The times go together. A timed event keeps its own zone; an all-day one takes the zone of its new midnights. */
export function getChangedEventFields(
  timeZone: string,
  initialValues: EventValues,
  values: EventValues,
): Partial<EventFields> {
  const fields = toEventFields(values);
  const changedFields = pickChangedFields(toEventFields(initialValues), fields);
  if (!('firstOccurrence' in changedFields || 'isAllDay' in changedFields)) {
    return changedFields;
  }
  const {firstOccurrence, isAllDay} = fields;
  return {
    ...changedFields,
    firstOccurrence,
    isAllDay,
    timeZone: isAllDay || initialValues.isAllDay ? fields.timeZone : timeZone,
  };
}
