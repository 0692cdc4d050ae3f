import {
  cancelEvent,
  cancelOccurrence,
  createEvent,
  updateEvent,
  type CalendarEvent,
  type EventChanges,
} from '../../api/generated';
import {getLocalInterval, isEventInRange, type EventRange} from '../../utils/eventPeriods';
import {defineOutboxKind} from '../outbox/types';
import type {RecordChange, RecordType} from '../records/types';
import {expandLocally, findLocalOccurrence} from './localOccurrences';

/** A `delete` cancels the one occurrence in `changedFields.cancelledDates`, or without it the whole event. */
type EventChange = RecordChange<CalendarEvent>;

const CHANGE_VERBS = {create: 'Create', update: 'Change', delete: 'Cancel'};

function toRequestFields(fields: Partial<CalendarEvent>): EventChanges {
  const {title, firstOccurrence, timeZone, isAllDay, recurrence, attendeeIds, channelId} = fields;
  const {start, end} = firstOccurrence ?? {};
  return {title, start, end, timeZone, isAllDay, recurrence, attendeeIds, channelId};
}

function isScheduleChange({type, changedFields}: EventChange): boolean {
  return type === 'create' || 'firstOccurrence' in changedFields || 'recurrence' in changedFields;
}

function markIfCancelled(event: CalendarEvent): CalendarEvent {
  const isOccurrenceCancelled = event.recurrence !== null && event.cancelledDates.includes(event.startDate);
  return event.isCancelled || isOccurrenceCancelled
    ? {...event, isCancelled: true, capabilities: {canEdit: false}}
    : event;
}

function applyFields(event: CalendarEvent, {type, changedFields}: EventChange): CalendarEvent {
  if (type !== 'delete') {
    return {...event, ...changedFields};
  }
  const {cancelledDates} = changedFields;
  return cancelledDates
    ? {...event, cancelledDates: [...event.cancelledDates, ...cancelledDates]}
    : {...event, isCancelled: true};
}

/** Returns what the detail of the occurrence at `occurrenceStart` shows after `change`. */
export function applyToOccurrence(event: CalendarEvent, change: EventChange, occurrenceStart: string): CalendarEvent {
  const changedEvent = applyFields(event, change);
  return markIfCancelled(isScheduleChange(change) ? findLocalOccurrence(changedEvent, occurrenceStart) : changedEvent);
}

export const EVENT_RECORD_TYPE: RecordType<CalendarEvent, EventRange> = {
  entityType: 'event',
  outboxKind: defineOutboxKind('event_change'),

  describeChange: ({type, record}) => `${CHANGE_VERBS[type]} event “${record.title}”`,

  sendChange({type, record, changedFields}, clientId) {
    if (type === 'create') {
      const event = {...record, ...changedFields};
      const {workspaceId, title, timeZone} = event;
      const {start, end} = event.firstOccurrence;
      return createEvent({...toRequestFields(event), workspaceId, title, start, end, timeZone, clientId});
    }
    if (type === 'update') {
      return updateEvent(record.id, {...toRequestFields(changedFields), clientId});
    }
    const startDate = changedFields.cancelledDates?.[0];
    return startDate ? cancelOccurrence(record.id, startDate, {clientId}) : cancelEvent(record.id, {clientId});
  },

  applyToList(events, change, range) {
    const {record} = change;
    const occurrences = events.filter(event => event.id === record.id);
    const changedOccurrences =
      isScheduleChange(change) || occurrences.length === 0
        ? expandLocally(applyFields(occurrences[0] ?? record, change), range)
        : occurrences.map(occurrence => applyFields(occurrence, change));
    return [...events.filter(event => event.id !== record.id), ...changedOccurrences.map(markIfCancelled)];
  },

  getItemKey: ({id, recurrence, startDate}) => (recurrence ? `${id}:${startDate}` : id),
  matchFilter: (event, range) => !event.isCancelled && isEventInRange(event, range),
  compareItems: (first, second) =>
    getLocalInterval(first, first.isAllDay).start.getTime() -
      getLocalInterval(second, second.isAllDay).start.getTime() || (first.id < second.id ? -1 : 1),
};
