import {ERROR_MESSAGES} from '../../api/errorMessages';
import type {OutboxEntry} from '../../stores/useOutboxStore';

const REASONS_BY_FIELD: Record<string, string> = {
  dueDate: 'The due date has passed. Choose a new one.',
  assigneeId: 'The assignee is no longer in this workspace. Choose someone else.',
  documentId: 'The linked document is no longer available to you. Remove the link.',
  attendeeIds: 'One of the attendees is no longer in this workspace. Remove them.',
  channelId: 'You are no longer in the channel. Remove it from the event.',
};

/** Says why the server refused a queued change to a task or an event. */
export function getRefusalReason({errorField = '', errorCode = 'internal_error'}: OutboxEntry): string {
  return REASONS_BY_FIELD[errorField] ?? ERROR_MESSAGES[errorCode];
}
