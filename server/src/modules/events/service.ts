import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {applyChangeOnce} from '../../db/applyChangeOnce.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {insertRowIfAbsent} from '../../db/insertRow.ts';
import {isAnyId} from '../../db/queries.ts';
import {channels} from '../../db/schema/chat.ts';
import {eventAttendees, events, type EventRow} from '../../db/schema/events.ts';
import {ApiError, createFieldError} from '../../http/ApiError.ts';
import type {CreateResult} from '../../http/route.ts';
import {isInChannelsOf} from '../chat/membership.ts';
import {listJoinedWorkspaceMemberIds, listWorkspaceMemberIds, lockActiveMembers} from '../workspaces/membership.ts';
import {notifyAttendees, publishEventChange} from './announcements.ts';
import {getEvent, getRecurrence, lockEditableEvent, type EventWithNames} from './queries.ts';
import {parseSchedule} from './schedule.ts';
import type {CalendarEvent, EventChanges, NewEvent} from './schemas.ts';

async function assertLinkableChannel(
  {db, user}: RequestContext,
  workspaceId: string,
  channelId: string,
): Promise<void> {
  const channelCount = await db.$count(
    channels,
    and(eq(channels.id, channelId), eq(channels.workspaceId, workspaceId), isInChannelsOf(channels.id, user.id)),
  );
  if (channelCount === 0) {
    throw createFieldError('channelId', `${channelId} is not one of the caller's channels in workspace ${workspaceId}`);
  }
}

const getInsertAttendeesQuery = definePreparedQuery(db =>
  db
    .insert(eventAttendees)
    .values({eventId: sql.placeholder('eventId'), userId: sql`unnest(${sql.placeholder('attendeeIds')}::uuid[])`})
    .onConflictDoNothing()
    .prepare('insert_event_attendees'),
);

async function inviteAttendees(
  transaction: RequestContext,
  event: Pick<EventRow, 'id' | 'workspaceId' | 'title'>,
  attendeeIds: string[],
): Promise<void> {
  if (attendeeIds.length === 0) {
    return;
  }
  await lockActiveMembers(transaction, event.workspaceId, attendeeIds, 'attendeeIds');
  await getInsertAttendeesQuery(transaction.db).execute({eventId: event.id, attendeeIds});
  await notifyAttendees(transaction, attendeeIds, 'event_invited', event);
}

export async function createEvent(context: RequestContext, newEvent: NewEvent): Promise<CreateResult<CalendarEvent>> {
  const {clientId, workspaceId, title, channelId, attendeeIds = []} = newEvent;
  const id = clientId ?? randomUUID();
  const event = {...parseSchedule(newEvent), id, workspaceId, title, channelId, creatorId: context.user.id};
  const {isReplay} = await applyChangeOnce(context, clientId, async transaction => {
    const memberIds = await listJoinedWorkspaceMemberIds(transaction, workspaceId);
    if (channelId) {
      await assertLinkableChannel(transaction, workspaceId, channelId);
    }
    if (!(await insertRowIfAbsent(transaction.db, events, event))) {
      throw new ApiError('conflict', `clientId ${id} belongs to another event`);
    }
    await inviteAttendees(transaction, event, attendeeIds);
    publishEventChange(transaction, memberIds, id);
  });
  return {entity: await getEvent(context, id), isReplay};
}

/** Writes the changes other than `attendeeIds`, and returns whether any column differs. */
async function updateEventRow(
  transaction: RequestContext,
  previousEvent: EventWithNames,
  changes: EventChanges,
): Promise<boolean> {
  const {title = previousEvent.title, channelId = previousEvent.channelId} = changes;
  if (channelId && channelId !== previousEvent.channelId) {
    await assertLinkableChannel(transaction, previousEvent.workspaceId, channelId);
  }
  const schedule = parseSchedule({...previousEvent, recurrence: getRecurrence(previousEvent), ...changes});
  const columns = {
    ...schedule,
    title,
    channelId,
    cancelledDates: schedule.frequency ? previousEvent.cancelledDates : [],
  };
  if (isDeepStrictEqual({...previousEvent, ...columns}, previousEvent)) {
    return false;
  }
  await transaction.db
    .update(events)
    .set({...columns, revision: previousEvent.revision + 1})
    .where(eq(events.id, previousEvent.id));
  return true;
}

export async function updateEvent(
  context: RequestContext,
  eventId: string,
  changes: EventChanges,
): Promise<CalendarEvent> {
  await applyChangeOnce(context, changes.clientId, async transaction => {
    const previousEvent = await lockEditableEvent(transaction, eventId);
    if (previousEvent.cancelledAt) {
      throw new ApiError('conflict', `event ${eventId} is cancelled`);
    }
    const hasRowChanged = await updateEventRow(transaction, previousEvent, changes);

    const event = {...previousEvent, title: changes.title ?? previousEvent.title};
    const memberIds = await listWorkspaceMemberIds(transaction, previousEvent.workspaceId);
    const previousIds = previousEvent.attendees.map(attendee => attendee.id);
    const {attendeeIds = previousIds} = changes;
    const addedIds = attendeeIds.filter(userId => !previousIds.includes(userId));
    const removedIds = previousIds.filter(userId => !attendeeIds.includes(userId));
    await inviteAttendees(transaction, event, addedIds);
    await transaction.db
      .delete(eventAttendees)
      .where(and(eq(eventAttendees.eventId, eventId), isAnyId(eventAttendees.userId, removedIds)));
    await notifyAttendees(transaction, hasRowChanged ? previousIds : removedIds, 'event_changed', event);
    publishEventChange(transaction, memberIds, eventId);
  });
  return getEvent(context, eventId);
}
