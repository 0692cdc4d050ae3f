import {sql} from 'drizzle-orm';
import {check, index, integer, jsonb, pgEnum, pgTable, primaryKey, text, unique, uuid} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';
import {organisations, users} from './accounts.ts';
import {workspaces} from './workspaces.ts';

export const channelKindEnum = pgEnum('channel_kind', ['channel', 'direct']);

export const REACTION_TYPES = ['like', 'love', 'laugh', 'celebrate', 'seen', 'done'] as const;

export type ReactionType = (typeof REACTION_TYPES)[number];

export const channels = pgTable(
  'channels',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    workspaceId: uuid().references(() => workspaces.id),
    kind: channelKindEnum().notNull().default('channel'),
    /** Empty for a direct channel, which each member sees under the other's name. */
    name: text().notNull(),
    /** The sorted member ids of a direct channel. */
    directKey: text().unique('channels_direct_key_unique'),
    lastSequence: integer().notNull().default(0),
    lastChangeSequence: integer().notNull().default(0),
    /** When the newest message was sent, or else when the channel was created. */
    lastActivityAt: defineInstant().notNull().defaultNow(),
  },
  () => [check('channels_workspace_check', sql`(kind = 'direct') = (workspace_id is null)`)],
);

export const channelMembers = pgTable(
  'channel_members',
  {
    channelId: uuid()
      .notNull()
      .references(() => channels.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    readSequence: integer().notNull().default(0),
  },
  table => [
    primaryKey({columns: [table.channelId, table.userId]}),
    index('channel_members_user_index').on(table.userId, table.channelId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    channelId: uuid()
      .notNull()
      .references(() => channels.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: uuid().notNull(),
    /** Counts from 1 in each channel, without gaps: a deleted message keeps its row. */
    sequence: integer().notNull(),
    /** The channel's `lastChangeSequence` when the message was last sent, edited, reacted to or deleted. */
    changeSequence: integer().notNull(),
    body: text().notNull(),
    mentions: uuid().array().notNull().default([]),
    /** Not a foreign key: the message outlives a purged document, and shows it as unavailable. */
    attachmentDocId: uuid(),
    replyToId: uuid(),
    reactions: jsonb().notNull().default([]).$type<{type: ReactionType; userIds: string[]}[]>(),
    sentAt: defineInstant().notNull(),
    editedAt: defineInstant(),
    deletedAt: defineInstant(),
  },
  table => [
    unique('messages_sequence_unique').on(table.channelId, table.sequence),
    unique('messages_client_unique').on(table.authorId, table.clientId),
    index('messages_change_index').on(table.channelId, table.changeSequence),
    index('messages_author_index').on(table.authorId, table.channelId, table.sequence),
    index('messages_deleted_index')
      .on(table.channelId, table.sequence)
      .where(sql`deleted_at is not null`),
    index('messages_reply_index')
      .on(table.replyToId)
      .where(sql`reply_to_id is not null`),
    index('messages_attachment_index')
      .on(table.attachmentDocId)
      .where(sql`attachment_doc_id is not null`),
  ],
);

export type ChannelRow = typeof channels.$inferSelect;
export type MessageRow = typeof messages.$inferSelect;
