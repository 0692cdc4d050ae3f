import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.ts';
import {idSchema, instantInputSchema, instantSchema} from '../../http/schemas.ts';
import {AUDIT_ACTIONS, AUDIT_TARGET_TYPES} from './actions.ts';

const auditActionSchema = z.enum(AUDIT_ACTIONS).meta({id: 'AuditAction'});

export const auditEntrySchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    actorId: idSchema.nullable(),
    action: auditActionSchema,
    targetType: z.enum(AUDIT_TARGET_TYPES).meta({id: 'AuditTargetType'}),
    targetId: idSchema,
    details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
    ip: z.string().nullable(),
    deviceId: idSchema.nullable(),
    at: instantSchema,
  })
  .meta({id: 'AuditEntry'});

export const auditQuerySchema = pageQuerySchema.extend({
  actorId: idSchema.optional(),
  action: auditActionSchema.optional(),
  from: instantInputSchema.optional(),
  to: instantInputSchema.optional(),
});

export type AuditEntry = z.input<typeof auditEntrySchema>;
export type AuditQuery = z.output<typeof auditQuerySchema>;
