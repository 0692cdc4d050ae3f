import {and, inArray, lt} from 'drizzle-orm';
import {notifications} from '../../src/db/schema/notifications.ts';
import type {DemoOrganisation} from './organisations.ts';

/** Leaves only the last three days of the other seeds' notifications unread. */
export async function markOldNotificationsRead({workspaces, createContext}: DemoOrganisation): Promise<void> {
  const {db, clock} = createContext('priya', {days: 3});
  await db
    .update(notifications)
    .set({read: true})
    .where(and(inArray(notifications.userId, workspaces.company.memberIds), lt(notifications.createdAt, clock.now())));
}
