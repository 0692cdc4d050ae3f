import {z} from 'zod';
import {idSchema, instantSchema} from '../../../http/schemas.ts';
import {auditEntrySchema} from '../../audit/schemas.ts';
import {permissionLevelSchema} from '../../workspaces/schemas.ts';
import {principalTypeSchema} from '../sharing/schemas.ts';

/** An audit entry as a document's readers see it: with its details, and without address or device. */
export const activitySchema = z
  .object({
    id: idSchema,
    action: auditEntrySchema.shape.action,
    actorId: idSchema,
    actorName: z.string(),
    at: instantSchema,
    versionNumber: z.int().optional(),
    sourceVersionNumber: z.int().optional(),
    isCopy: z.boolean().optional(),
    isRemoval: z.boolean().optional(),
    principalType: principalTypeSchema.optional(),
    principalName: z.string().nullish().meta({description: 'Only for a caller who can set permissions, like level'}),
    level: permissionLevelSchema.optional(),
  })
  .meta({id: 'DocumentActivity'});

export type DocumentActivity = z.input<typeof activitySchema>;
