import {and, count, eq, inArray, lte, not} from 'drizzle-orm';
import {z} from 'zod';
import {getFirstRow, isAnyId} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {notifications, type NotificationKind} from '../../db/schema/notifications.ts';
import {runTransaction} from '../../db/transaction.ts';
import {defineJob, enqueueJob} from '../../jobs/job.ts';

const EMAIL_DELAY_MS = 15 * 60_000;

const KIND_LABELS: Record<NotificationKind, string> = {
  mention: 'Mentions',
  task: 'Tasks',
  approval: 'Approvals',
  share: 'Shared documents',
  event: 'Events',
};

const isAwaitingEmail = and(eq(notifications.isEmailPending, true), not(notifications.read));

/** The e-mail holds counts only, because a mailbox is outside the organisation's access controls. */
export const sendUnreadEmailJob = defineJob({
  name: 'send_unread_email',
  payloadSchema: z.object({userId: z.uuid(), notificationIds: z.array(z.uuid())}),
  priority: 5,
  async run({db, mailer}, {userId, notificationIds}) {
    const user = getFirstRow(await db.select().from(users).where(eq(users.id, userId)));
    const unreadCounts = await db
      .select({kind: notifications.kind, unreadCount: count()})
      .from(notifications)
      .where(and(isAnyId(notifications.id, notificationIds), not(notifications.read)))
      .groupBy(notifications.kind)
      .orderBy(notifications.kind);
    if (!user.active || !user.emailNotificationsEnabled || unreadCounts.length === 0) {
      return;
    }
    const paragraphs = [
      `Hello ${user.name},`,
      'These are waiting for you in Portico:',
      unreadCounts.map(({kind, unreadCount}) => `${KIND_LABELS[kind]}: ${unreadCount}`).join('\n'),
      'Open the Portico app to read them. You can turn these e-mails off in Settings.',
    ];
    await mailer.sendMail({
      to: user.email,
      subject: 'You have unread notifications in Portico',
      text: `${paragraphs.join('\n\n')}\n`,
    });
  },
});

/** Once a user's oldest pending notification is overdue, all of their pending ones go into one e-mail. */
export const scheduleUnreadEmailsJob = defineJob({
  name: 'schedule_unread_emails',
  schedule: '* * * * *',
  payloadSchema: z.object({}),
  run: dependencies =>
    runTransaction(dependencies, async transaction => {
      const {db, clock} = transaction;
      const isOverdue = lte(notifications.createdAt, new Date(clock.now().getTime() - EMAIL_DELAY_MS));
      const userIds = db.select({id: notifications.userId}).from(notifications).where(and(isAwaitingEmail, isOverdue));
      const rows = await db
        .update(notifications)
        .set({isEmailPending: false})
        .where(and(isAwaitingEmail, inArray(notifications.userId, userIds)))
        .returning({id: notifications.id, userId: notifications.userId});

      const notificationIdsByUser = new Map<string, string[]>();
      for (const {id, userId} of rows) {
        notificationIdsByUser.set(userId, [...(notificationIdsByUser.get(userId) ?? []), id]);
      }
      for (const [userId, notificationIds] of notificationIdsByUser) {
        await enqueueJob(transaction, sendUnreadEmailJob, {userId, notificationIds});
      }
    }),
});
