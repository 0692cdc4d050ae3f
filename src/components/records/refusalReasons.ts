import {ERROR_MESSAGES} from '../../api/errorMessages';
import {EVENT_RECORD_TYPE} from '../../services/calendar/eventRecordType';
import {MESSAGE_KIND} from '../../services/chat/outboxKinds';
import {LAYOUT_KIND} from '../../services/dashboards/dashboardsService';
import {COMMENT_KIND} from '../../services/documents/commentsService';
import {TASK_RECORD_TYPE} from '../../services/tasks/taskRecordType';
import type {OutboxEntry} from '../../stores/useOutboxStore';

const REASONS_BY_FIELD: Record<string, string> = {
  dueDate: 'The due date has passed. Choose a new one.',
  assigneeId: 'The assignee is no longer in this workspace. Choose someone else.',
  documentId: 'The linked document is no longer available to you. Remove the link.',
  attendeeIds: 'One of the attendees is no longer in this workspace. Edit the event and save it to remove them.',
  channelId: 'You are no longer in the channel. Remove it from the event.',
};

const NOT_FOUND_REASONS_BY_KIND: Record<string, string> = {
  [MESSAGE_KIND.name]: 'The conversation or the attachment is no longer available.',
  [COMMENT_KIND.name]: 'The document is no longer available.',
  [LAYOUT_KIND.name]: 'The dashboard is no longer available.',
};

function getNotFoundReason(entry: OutboxEntry): string {
  const isRecordChange =
    TASK_RECORD_TYPE.outboxKind.matchesEntry(entry) || EVENT_RECORD_TYPE.outboxKind.matchesEntry(entry);
  if (isRecordChange && entry.payload.type === 'create') {
    return 'Its workspace is no longer available to you.';
  }
  return NOT_FOUND_REASONS_BY_KIND[entry.kind] ?? ERROR_MESSAGES.not_found;
}

/** Says why the server refused a queued change. */
export function getRefusalReason(entry: OutboxEntry): string {
  const {errorField = '', errorCode = 'internal_error'} = entry;
  if (errorCode === 'conflict' && EVENT_RECORD_TYPE.outboxKind.matchesEntry(entry)) {
    return 'The event has been cancelled.';
  }
  if (errorCode === 'not_found') {
    return getNotFoundReason(entry);
  }
  return REASONS_BY_FIELD[errorField] ?? ERROR_MESSAGES[errorCode];
}
