import {and, inArray, lt} from 'drizzle-orm';
import {notifications} from '../../src/db/schema/notifications.ts';
import type {DemoOrganisation} from './organisations.ts';

/** Leaves only the recent notifications of the other seeds unread, as for people who use the app daily. */
export async function markOldNotificationsRead({workspaces, createContext}: DemoOrganisation): Promise<void> {
  const {db, clock} = createContext('priya', {days: 2, hours: 12});
  await db
    .update(notifications)
    .set({read: true})
    .where(and(inArray(notifications.userId, workspaces.company.memberIds), lt(notifications.createdAt, clock.now())));
}
