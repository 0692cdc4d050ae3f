import {sql} from 'drizzle-orm';
import {boolean, check, index, pgEnum, pgTable, text, unique, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';

export const ssoTypeEnum = pgEnum('sso_type', ['saml', 'oauth', 'password']);
/** In ascending order of privilege. */
export const roleEnum = pgEnum('role', ['member', 'manager', 'admin']);
export const deviceStatusEnum = pgEnum('device_status', ['active', 'revoked']);
export const deletionStatusEnum = pgEnum('deletion_status', ['none', 'pending', 'rejected', 'erased']);

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  domain: text().notNull().unique(),
  ssoType: ssoTypeEnum().notNull().default('password'),
  mfaRequired: boolean().notNull().default(true),
  ipAllowList: text().array().notNull().default([]),
  timeZone: text().notNull().default('UTC'),
  createdAt: defineInstant().notNull().defaultNow(),
});

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    searchName: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(name)`),
    /** Lower-case ASCII, so a search needs no folded copy. */
    email: text().notNull(),
    role: roleEnum().notNull(),
    active: boolean().notNull().default(true),
    passwordHash: text(),
    emailNotificationsEnabled: boolean().notNull().default(true),
    /** The state of the user's latest data deletion request. */
    deletionStatus: deletionStatusEnum().notNull().default('none'),
    deletionRequestedAt: defineInstant(),
    createdAt: defineInstant().notNull().defaultNow(),
  },
  table => [
    unique('users_email_unique').on(table.orgId, table.email),
    index('users_name_index').on(table.orgId, table.name, table.id),
    index('users_role_index').on(table.orgId, table.role, table.name, table.id),
    index('users_search_index').using('gin', sql`search_name gin_trgm_ops`, sql`email gin_trgm_ops`),
    check('users_erased_inactive', sql`not (active and deletion_status = 'erased')`),
  ],
);

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    installationId: text().notNull(),
    platform: text().notNull(),
    model: text().notNull(),
    pushToken: text(),
    enrolledAt: defineInstant().notNull(),
    lastSeenAt: defineInstant().notNull(),
    status: deviceStatusEnum().notNull().default('active'),
  },
  table => [
    index('devices_user_index').on(table.userId),
    index('devices_search_index').using('gin', sql`fold_text(model) gin_trgm_ops`),
    uniqueIndex('devices_active_installation_unique')
      .on(table.userId, table.installationId)
      .where(sql`status = 'active'`),
  ],
);

export type Role = (typeof roleEnum.enumValues)[number];
export type OrganisationRow = typeof organisations.$inferSelect;
export type UserRow = typeof users.$inferSelect;
