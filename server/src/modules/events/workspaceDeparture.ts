import {and, eq, inArray} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {eventAttendees, events} from '../../db/schema/events.ts';

/** Removes the user from the events of a workspace that they are leaving. */
export async function removeEventAttendance({db}: RequestContext, workspaceId: string, userId: string): Promise<void> {
  const eventIds = db.select({id: events.id}).from(events).where(eq(events.workspaceId, workspaceId));
  await db
    .delete(eventAttendees)
    .where(and(eq(eventAttendees.userId, userId), inArray(eventAttendees.eventId, eventIds)));
}
