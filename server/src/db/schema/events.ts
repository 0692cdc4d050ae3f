import {sql} from 'drizzle-orm';
import {boolean, check, date, index, integer, pgEnum, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';
import {users} from './accounts.ts';
import {channels} from './chat.ts';
import {workspaces} from './workspaces.ts';

export const frequencyEnum = pgEnum('recurrence_frequency', ['daily', 'weekly', 'monthly']);

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    creatorId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    /** Of the first occurrence. An all-day event starts and ends at midnight in `timeZone`. */
    start: defineInstant().notNull(),
    end: defineInstant().notNull(),
    /** The first and the last date, in `timeZone`, of the first occurrence. */
    startDate: date().notNull(),
    endDate: date().notNull(),
    timeZone: text().notNull(),
    isAllDay: boolean().notNull().default(false),
    channelId: uuid().references(() => channels.id, {onDelete: 'set null'}),
    frequency: frequencyEnum(),
    /** The last date in `timeZone` on which an occurrence may start. */
    until: date(),
    /** The start dates, in `timeZone`, of the cancelled occurrences. */
    cancelledDates: text().array().notNull().default([]),
    cancelledAt: defineInstant(),
    /** The number of changes, exported as the iCalendar SEQUENCE. */
    revision: integer().notNull().default(0),
  },
  table => [
    index('events_end_index').on(table.workspaceId, table.end, table.start),
    index('events_series_index')
      .on(table.workspaceId)
      .where(sql`frequency is not null`),
    check('events_end_check', sql`"end" > start`),
  ],
);

export const eventAttendees = pgTable(
  'event_attendees',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, {onDelete: 'cascade'}),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  table => [
    primaryKey({columns: [table.eventId, table.userId]}),
    index('event_attendees_user_index').on(table.userId, table.eventId),
  ],
);

export type EventRow = typeof events.$inferSelect;
export type Frequency = (typeof frequencyEnum.enumValues)[number];
