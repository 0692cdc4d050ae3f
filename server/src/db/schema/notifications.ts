import {sql} from 'drizzle-orm';
import {boolean, index, integer, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import type {NotificationReason} from '../../modules/notifications/reasons.ts';
import {defineInstant} from '../columns.ts';
import {users} from './accounts.ts';

export const notificationKindEnum = pgEnum('notification_kind', ['mention', 'task', 'approval', 'share', 'event']);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    kind: notificationKindEnum().notNull(),
    reason: text().notNull().$type<NotificationReason>(),
    refId: uuid().notNull(),
    /** The target's name when the notification was created: a channel, document, task, event or order number. */
    title: text().notNull(),
    /** With `sequence`, locates a message. */
    channelId: uuid(),
    sequence: integer(),
    /** Set when the notification concerns one occurrence of a series. */
    occurrenceStart: defineInstant(),
    read: boolean().notNull().default(false),
    /** Whether the notification goes into an e-mail if it stays unread. */
    isEmailPending: boolean().notNull().default(false),
    createdAt: defineInstant().notNull(),
  },
  table => [
    index('notifications_feed_index').on(table.userId, table.createdAt, table.id),
    index('notifications_kind_index').on(table.userId, table.kind, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId, table.createdAt, table.id)
      .where(sql`not read`),
    index('notifications_email_index')
      .on(table.createdAt)
      .where(sql`is_email_pending and not read`),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;
export type NotificationKind = NotificationRow['kind'];
