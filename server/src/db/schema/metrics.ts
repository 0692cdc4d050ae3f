import {date, index, integer, numeric, pgTable, primaryKey, text, unique, uuid} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';
import {organisations} from './accounts.ts';

/** A transaction locks this row before it changes the metric's points. */
export const metrics = pgTable(
  'metrics',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    key: text().notNull(),
  },
  table => [unique('metrics_key_unique').on(table.orgId, table.key)],
);

/** `metricId` has no foreign key, which a bulk import would check once per row. The metric's row lock stands in. */
export const metricPoints = pgTable(
  'metric_points',
  {
    metricId: uuid().notNull(),
    ts: defineInstant().notNull(),
    /** Empty when the point has no label, so that it can be part of the primary key. */
    label: text().notNull().default(''),
    value: numeric({mode: 'number'}).notNull(),
    /** Set when the point was given as a date. It then stays on that date when the time zone changes. */
    plainDate: date(),
  },
  table => [primaryKey({columns: [table.metricId, table.ts, table.label]})],
);

/** The points of one label on one day of the organisation's time zone. Charts read only this table. */
export const metricRollups = pgTable(
  'metric_rollups',
  {
    metricId: uuid().notNull(),
    day: date().notNull(),
    label: text().notNull(),
    total: numeric().notNull(),
    pointCount: integer().notNull(),
    latestValue: numeric().notNull(),
  },
  table => [primaryKey({columns: [table.metricId, table.day, table.label]})],
);

export const apiKeys = pgTable(
  'api_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    secretHash: text().notNull().unique('api_keys_secret_unique'),
    /** The last characters of the secret, by which an administrator recognises the key. */
    secretSuffix: text().notNull(),
    createdAt: defineInstant().notNull(),
    lastUsedAt: defineInstant(),
    revokedAt: defineInstant(),
  },
  table => [index('api_keys_organisation_index').on(table.orgId, table.createdAt, table.id)],
);

export type MetricRow = typeof metrics.$inferSelect;
