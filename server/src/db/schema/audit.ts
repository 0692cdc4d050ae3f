import {bigint, index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import type {AuditAction, AuditDetails, AuditTargetType} from '../../modules/audit/actions.ts';
import {defineInstant} from '../columns.ts';

/** A trigger refuses updates and deletes. There are no foreign keys, because entries outlive their targets. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders entries that share a value of `at`. */
    sequence: bigint({mode: 'number'}).notNull().generatedAlwaysAsIdentity(),
    orgId: uuid().notNull(),
    actorId: uuid(),
    action: text().notNull().$type<AuditAction>(),
    targetType: text().notNull().$type<AuditTargetType>(),
    targetId: uuid().notNull(),
    details: jsonb().notNull().$type<AuditDetails>().default({}),
    ip: text(),
    deviceId: uuid(),
    at: defineInstant().notNull(),
  },
  table => [
    index('audit_entries_time_index').on(table.orgId, table.at, table.sequence),
    index('audit_entries_actor_index').on(table.orgId, table.actorId, table.at, table.sequence),
    index('audit_entries_actor_action_index').on(table.orgId, table.actorId, table.action, table.at, table.sequence),
    index('audit_entries_action_index').on(table.orgId, table.action, table.at, table.sequence),
    index('audit_entries_target_index').on(table.targetId, table.at, table.sequence),
  ],
);
