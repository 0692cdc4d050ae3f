import {index, pgEnum, pgTable, primaryKey, text, unique, uuid} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';
import {organisations, users} from './accounts.ts';

/** In ascending order, so that `max(level)` is the effective level. */
export const levelEnum = pgEnum('permission_level', ['view', 'edit', 'manage']);

export const workspaces = pgTable(
  'workspaces',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    /** The level that a new document grants to the workspace. */
    defaultLevel: levelEnum().notNull().default('view'),
    createdAt: defineInstant().notNull().defaultNow(),
    /** Kept apart from `id`: grants are matched by `principalId`, so a caller must not choose an `id` equal to a user's. */
    clientId: uuid(),
  },
  table => [
    index('workspaces_name_index').on(table.orgId, table.name, table.id),
    unique('workspaces_client_id_unique').on(table.orgId, table.clientId),
  ],
);

export const workspaceMembers = pgTable(
  'workspace_members',
  {
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  table => [
    primaryKey({columns: [table.workspaceId, table.userId]}),
    index('workspace_members_user_index').on(table.userId, table.workspaceId),
  ],
);

export type PermissionLevel = (typeof levelEnum.enumValues)[number];
