import {eq} from 'drizzle-orm';
import {DateTime} from 'luxon';
import type {RequestContext} from '../../context.ts';
import {applyChangeOnce} from '../../db/applyChangeOnce.ts';
import {events} from '../../db/schema/events.ts';
import {ApiError} from '../../http/ApiError.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {listWorkspaceMemberIds} from '../workspaces/membership.ts';
import {notifyAttendees, publishEventChange} from './announcements.ts';
import {lockEditableEvent, type EventWithNames} from './queries.ts';
import {getOccurrencePeriod, hasOccurrenceOn} from './recurrence.ts';

function formatOccurrenceTitle(title: string, startDate: string): string {
  return `${title} on ${DateTime.fromISO(startDate, {zone: 'utc', locale: 'en-GB'}).toFormat('d MMMM')}`;
}

/** Cancels the occurrence on `startDate`, or without it the whole event. */
async function recordCancellation(
  transaction: RequestContext,
  event: EventWithNames,
  startDate?: string,
): Promise<void> {
  const {id, title, cancelledDates, revision, attendees, workspaceId} = event;
  const columns = startDate ? {cancelledDates: [...cancelledDates, startDate]} : {cancelledAt: transaction.clock.now()};
  await transaction.db
    .update(events)
    .set({...columns, revision: revision + 1})
    .where(eq(events.id, id));
  await recordAuditEntry(transaction, {
    action: 'deletion',
    targetType: 'event',
    targetId: id,
    details: startDate ? {startDate} : {},
  });
  const attendeeIds = attendees.map(attendee => attendee.id);
  await notifyAttendees(transaction, attendeeIds, 'event_cancelled', {
    id,
    title: startDate ? formatOccurrenceTitle(title, startDate) : title,
    occurrenceStart: startDate ? getOccurrencePeriod(event, startDate).start : undefined,
  });
  publishEventChange(transaction, await listWorkspaceMemberIds(transaction, workspaceId), id);
}

/** The event leaves the calendar but stays readable, so that its notifications can open it. */
export async function cancelEvent(context: RequestContext, eventId: string, clientId?: string): Promise<void> {
  await applyChangeOnce(context, clientId, async transaction => {
    const event = await lockEditableEvent(transaction, eventId);
    if (!event.cancelledAt) {
      await recordCancellation(transaction, event);
    }
  });
}

export async function cancelOccurrence(
  context: RequestContext,
  eventId: string,
  startDate: string,
  clientId?: string,
): Promise<void> {
  await applyChangeOnce(context, clientId, async transaction => {
    const event = await lockEditableEvent(transaction, eventId);
    if (!hasOccurrenceOn(event, startDate)) {
      throw new ApiError('not_found', `event ${eventId} has no occurrence on startDate ${startDate}`);
    }
    if (!event.cancelledAt && !event.cancelledDates.includes(startDate)) {
      await recordCancellation(transaction, event, event.frequency ? startDate : undefined);
    }
  });
}
