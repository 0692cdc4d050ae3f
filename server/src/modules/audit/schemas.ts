import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.ts';
import {idSchema, instantSchema, timeRangeSchema} from '../../http/schemas.ts';
import {AUDIT_ACTIONS, AUDIT_TARGET_TYPES} from './actions.ts';

const auditActionSchema = z.enum(AUDIT_ACTIONS).meta({id: 'AuditAction'});

export const auditEntrySchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    actorId: idSchema.nullable(),
    actorName: z.string().nullable(),
    actorEmail: z.string().nullable(),
    action: auditActionSchema,
    targetType: z.enum(AUDIT_TARGET_TYPES).meta({id: 'AuditTargetType'}),
    targetId: idSchema,
    targetName: z.string().nullable().describe('The current name. Null once the target no longer exists'),
    details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
    description: z.string().describe('The entry as a sentence for the user'),
    ip: z.string().nullable(),
    deviceId: idSchema.nullable(),
    deviceModel: z.string().nullable(),
    at: instantSchema,
  })
  .meta({id: 'AuditEntry'});

export const auditFilterSchema = z.object({
  actorId: idSchema.optional(),
  action: auditActionSchema.optional(),
  ...timeRangeSchema.partial().shape,
});

export const auditQuerySchema = pageQuerySchema.extend(auditFilterSchema.shape);

export type AuditEntry = z.input<typeof auditEntrySchema>;
export type AuditFilter = z.output<typeof auditFilterSchema>;
export type AuditQuery = z.output<typeof auditQuerySchema>;
