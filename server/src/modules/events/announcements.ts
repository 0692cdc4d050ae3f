import type {RequestContext} from '../../context.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {notifyUsers} from '../notifications/notifyUsers.ts';

export function notifyAttendees(
  transaction: RequestContext,
  attendeeIds: string[],
  reason: 'event_invited' | 'event_changed' | 'event_cancelled',
  {id, title, occurrenceStart}: {id: string; title: string; occurrenceStart?: Date},
): Promise<void> {
  return notifyUsers(transaction, attendeeIds, {reason, refId: id, title, occurrenceStart});
}

export function publishEventChange(transaction: RequestContext, memberIds: string[], eventId: string): void {
  publishEntityChange(transaction, memberIds, {entityType: 'event', entityId: eventId});
}
