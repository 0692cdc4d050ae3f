import {and, eq, getTableColumns, sql, type SQL} from 'drizzle-orm';
import type {AuthenticatedUser, RequestContext} from '../../context.ts';
import {users} from '../../db/schema/accounts.ts';
import {channels} from '../../db/schema/chat.ts';
import {eventAttendees, events, type EventRow} from '../../db/schema/events.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {toPlainDate} from '../../plainDates.ts';
import {isInChannelsOf} from '../chat/membership.ts';
import type {UserReference} from '../users/schemas.ts';
import {selectUserName} from '../users/userName.ts';
import {isInWorkspacesOf} from '../workspaces/membership.ts';
import {canEditEvent} from './policy.ts';
import {findNextStartDate, getOccurrencePeriod} from './recurrence.ts';
import type {CalendarEvent, Period} from './schemas.ts';

export interface EventWithNames extends EventRow {
  creatorName: string;
  channelName: string | null;
  attendees: UserReference[];
}

/** Matches the `events` rows that `user` can read: those of their workspaces, cancelled ones included. */
export function isEventVisibleTo(user: {id: string}): SQL {
  return isInWorkspacesOf(events.workspaceId, user.id);
}

export function selectVisibleEvents(
  {db, user}: RequestContext,
  condition: SQL | undefined,
  limit?: number,
): Promise<EventWithNames[]> {
  const query = db
    .select({
      ...getTableColumns(events),
      creatorName: selectUserName(events.creatorId),
      channelName: channels.name,
      attendees: sql<UserReference[]>`to_json(array(
        select json_build_object('id', ${users.id}, 'name', ${users.name})
        from ${eventAttendees} join ${users} on ${users.id} = ${eventAttendees.userId}
        where ${eventAttendees.eventId} = ${events.id} order by ${users.name}, ${users.id}))`,
    })
    .from(events)
    .leftJoin(channels, and(eq(channels.id, events.channelId), isInChannelsOf(channels.id, user.id)))
    .where(and(condition, isEventVisibleTo(user)))
    .orderBy(events.start, events.id);
  return limit === undefined ? query : query.limit(limit);
}

export function getRecurrence({frequency, until}: EventRow): CalendarEvent['recurrence'] {
  return frequency && {frequency, until};
}

export function toCalendarEvent(user: AuthenticatedUser, event: EventWithNames, period: Period): CalendarEvent {
  const isCancelled = event.cancelledAt !== null || event.cancelledDates.includes(period.startDate);
  return {
    ...event,
    ...period,
    firstOccurrence: getOccurrencePeriod(event, event.startDate),
    recurrence: getRecurrence(event),
    isCancelled,
    attendeeIds: event.attendees.map(attendee => attendee.id),
    capabilities: {canEdit: !isCancelled && canEditEvent(user, event)},
  };
}

export async function getVisibleEvent(context: RequestContext, eventId: string): Promise<EventWithNames> {
  const [event] = await selectVisibleEvents(context, eq(events.id, eventId));
  if (!event) {
    throw createNotFoundError('event', eventId);
  }
  return event;
}

/** Returns the occurrence on or after the date of `occurrenceStart`. Without one, returns the first. */
export async function getEvent(
  context: RequestContext,
  eventId: string,
  occurrenceStart?: Date,
): Promise<CalendarEvent> {
  const event = await getVisibleEvent(context, eventId);
  const startDate = occurrenceStart && findNextStartDate(event, toPlainDate(occurrenceStart, event.timeZone));
  return toCalendarEvent(context.user, event, getOccurrencePeriod(event, startDate ?? event.startDate));
}

export async function lockEditableEvent(transaction: RequestContext, eventId: string): Promise<EventWithNames> {
  const {db, user} = transaction;
  // A separate statement, so that the attendees are read after any transaction that held the lock.
  await db
    .select({id: events.id})
    .from(events)
    .where(and(eq(events.id, eventId), isEventVisibleTo(user)))
    .for('no key update');
  const event = await getVisibleEvent(transaction, eventId);
  if (!canEditEvent(user, event)) {
    throw new ApiError('forbidden', `only the creator or a manager can change event ${eventId}`);
  }
  return event;
}
