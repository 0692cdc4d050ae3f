import type {CalendarEvent, UserReference} from '../../api/generated';
import type {CoreServices} from '../coreServices';
import {createChangeQueue} from '../records/changeQueue';
import type {SessionService} from '../sessionService';
import {EVENT_RECORD_TYPE} from './eventRecordType';

export type EventFields = Pick<
  CalendarEvent,
  | 'workspaceId'
  | 'title'
  | 'firstOccurrence'
  | 'timeZone'
  | 'isAllDay'
  | 'recurrence'
  | 'attendeeIds'
  | 'attendees'
  | 'channelId'
  | 'channelName'
>;

/** Each change is queued in the outbox. */
export interface EventsService extends SessionService {
  createEvent(fields: EventFields, creator: UserReference): void;
  updateEvent(event: CalendarEvent, changedFields: Partial<EventFields>): void;
  cancelEvent(event: CalendarEvent): void;
  cancelOccurrence(occurrence: CalendarEvent): void;
}

export function createEventsService(coreServices: CoreServices): EventsService {
  const enqueueChange = createChangeQueue(coreServices, EVENT_RECORD_TYPE);
  return {
    createEvent(fields, creator) {
      const record = {
        ...fields,
        ...fields.firstOccurrence,
        id: coreServices.nativeServices.cryptography.generateUuid(),
        creatorId: creator.id,
        creatorName: creator.name,
        cancelledDates: [],
        isCancelled: false,
        capabilities: {canEdit: true},
      };
      enqueueChange({type: 'create', record, changedFields: {}});
    },
    updateEvent: (record, changedFields) => enqueueChange({type: 'update', record, changedFields}),
    cancelEvent: record => enqueueChange({type: 'delete', record, changedFields: {}}),
    cancelOccurrence: record =>
      enqueueChange({type: 'delete', record, changedFields: {cancelledDates: [record.startDate]}}),
  };
}
