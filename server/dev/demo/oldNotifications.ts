import {and, eq, inArray, lt} from 'drizzle-orm';
import {notifications} from '../../src/db/schema/notifications.ts';
import type {DemoOrganisation} from './organisations.ts';

/** Leaves only the last two days unread, as for people who use the app daily. */
export async function markOldNotificationsRead(
  demo: DemoOrganisation,
  kind: 'task' | 'event' | 'approval',
): Promise<void> {
  const {db, clock} = demo.createContext('priya', {days: 2, hours: 12});
  await db
    .update(notifications)
    .set({read: true})
    .where(
      and(
        inArray(notifications.userId, demo.workspaces.company.memberIds),
        eq(notifications.kind, kind),
        lt(notifications.createdAt, clock.now()),
      ),
    );
}
