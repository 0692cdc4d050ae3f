import {index, integer, jsonb, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';
import {devices, users} from './accounts.ts';

export const mfaMethodEnum = pgEnum('mfa_method', ['email', 'totp']);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id),
    /** The generation of the newest refresh token. */
    refreshGeneration: integer().notNull().default(1),
    lastUsedAt: defineInstant().notNull(),
    endedAt: defineInstant(),
  },
  table => [index('sessions_user_index').on(table.userId), index('sessions_device_index').on(table.deviceId)],
);

export const mfaChallenges = pgTable('mfa_challenges', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  method: mfaMethodEnum().notNull(),
  /** Null when `method` is `totp`. */
  codeHash: text(),
  attemptCount: integer().notNull().default(0),
  device: jsonb().notNull().$type<{installationId: string; platform: string; model: string}>(),
  expiresAt: defineInstant().notNull(),
});

export const passwordResets = pgTable('password_resets', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  codeHash: text().notNull(),
  expiresAt: defineInstant().notNull(),
});

export const authenticators = pgTable('authenticators', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  encryptedSecret: text().notNull(),
  /** Null until the user confirms the enrolment with a code. */
  confirmedAt: defineInstant(),
  /** The TOTP time step of the newest accepted code. Only a later step is accepted. */
  lastUsedStep: integer().notNull().default(0),
  /** The unused recovery codes. */
  recoveryCodeHashes: text().array().notNull().default([]),
});
