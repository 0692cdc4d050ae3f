import {ERROR_MESSAGES} from '../../api/errorMessages';
import {EVENT_RECORD_TYPE} from '../../services/calendar/eventRecordType';
import type {OutboxEntry} from '../../stores/useOutboxStore';

const REASONS_BY_FIELD: Record<string, string> = {
  dueDate: 'The due date has passed. Choose a new one.',
  assigneeId: 'The assignee is no longer in this workspace. Choose someone else.',
  documentId: 'The linked document is no longer available to you. Remove the link.',
  attendeeIds: 'One of the attendees is no longer in this workspace. Edit the event and save it to remove them.',
  channelId: 'You are no longer in the channel. Remove it from the event.',
};

/** Says why the server refused a queued change to a task or an event. */
export function getRefusalReason(entry: OutboxEntry): string {
  const {errorField = '', errorCode = 'internal_error'} = entry;
  if (errorCode === 'conflict' && EVENT_RECORD_TYPE.outboxKind.matchesEntry(entry)) {
    return 'The event has been cancelled.';
  }
  return REASONS_BY_FIELD[errorField] ?? ERROR_MESSAGES[errorCode];
}
