import {and, eq, getTableColumns, isNull, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {AuthenticatedUser, RequestContext} from '../../context.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {channels} from '../../db/schema/chat.ts';
import {eventAttendees, events, type EventRow} from '../../db/schema/events.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {isAfterSortKey} from '../../http/pagination.ts';
import {toPlainDate} from '../../plainDates.ts';
import {isInChannelsOf} from '../chat/membership.ts';
import type {UserReference} from '../users/schemas.ts';
import {selectUserName} from '../users/userName.ts';
import {isInWorkspacesOf} from '../workspaces/membership.ts';
import {canEditEvent} from './policy.ts';
import {IS_SERIES_NEAR_RANGE, IS_SINGLE_EVENT_IN_RANGE} from './range.ts';
import {findNextStartDate, getOccurrencePeriod} from './recurrence.ts';
import type {CalendarEvent, Period} from './schemas.ts';

export interface EventWithNames extends EventRow {
  creatorName: string;
  channelName: string | null;
  attendees: UserReference[];
}

/** Matches the `events` rows that `user` can read: those of their workspaces, cancelled ones included. */
export function isEventVisibleTo(user: {id: string | SQLWrapper}): SQL {
  return isInWorkspacesOf(events.workspaceId, user.id);
}

const USER_ID = sql.placeholder('userId');

const ATTENDEES = sql<UserReference[]>`to_json(array(
  select attendee from (
    select user_id as id, ${selectUserName(eventAttendees.userId)} as name
    from ${eventAttendees} where event_id = ${events.id} order by name, id) attendee))`;

/** Takes `userId`, and a `limit` that is null for all rows. */
export const selectVisibleEvents = defineFilteredQuery<EventWithNames>(
  'select_events',
  {
    id: eq(events.id, sql.placeholder('id')),
    isSingleEventInRange: and(IS_SINGLE_EVENT_IN_RANGE, isNull(events.cancelledAt)),
    isSeriesNearRange: and(IS_SERIES_NEAR_RANGE, isNull(events.cancelledAt)),
    isOwnEvent: sql`(${events.creatorId} = ${USER_ID}
      or exists (select from ${eventAttendees} where event_id = ${events.id} and user_id = ${USER_ID}))`,
    lastId: isAfterSortKey([events.start, events.id], 'asc', ['lastStart', 'lastId'].map(sql.placeholder)),
  },
  (db, condition) =>
    db
      .select({
        ...getTableColumns(events),
        creatorName: selectUserName(events.creatorId),
        channelName: channels.name,
        attendees: ATTENDEES,
      })
      .from(events)
      .leftJoin(channels, and(eq(channels.id, events.channelId), isInChannelsOf(channels.id, USER_ID)))
      .where(and(condition, isEventVisibleTo({id: USER_ID})))
      .orderBy(events.start, events.id)
      .limit(sql.placeholder('limit')),
);

export function getRecurrence({frequency, until}: EventRow): CalendarEvent['recurrence'] {
  return frequency && {frequency, until};
}

export function toCalendarEvent(user: AuthenticatedUser, event: EventWithNames, period: Period): CalendarEvent {
  const isCancelled = event.cancelledAt !== null || event.cancelledDates.includes(period.startDate);
  return {
    firstOccurrence: getOccurrencePeriod(event, event.startDate),
    recurrence: getRecurrence(event),
    isCancelled,
    attendeeIds: event.attendees.map(attendee => attendee.id),
    capabilities: {canEdit: !isCancelled && canEditEvent(user, event)},
    ...event,
    ...period,
  };
}

export async function getVisibleEvent(context: RequestContext, eventId: string): Promise<EventWithNames> {
  const [event] = await selectVisibleEvents(context.db, {id: eventId, userId: context.user.id, limit: 1});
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
