import {z} from 'zod';
import {levelEnum} from '../../db/schema/workspaces.ts';
import {idListSchema, idSchema, nameSchema} from '../../http/schemas.ts';

export const permissionLevelSchema = z.enum(levelEnum.enumValues).meta({id: 'PermissionLevel'});

export const workspaceSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    memberIds: z.array(z.string()),
    rootFolderId: idSchema,
    defaultLevel: permissionLevelSchema,
    isMember: z.boolean(),
    capabilities: z.object({canManage: z.boolean()}),
  })
  .meta({id: 'Workspace'});

export const newWorkspaceSchema = z
  .object({clientId: idSchema.optional(), name: nameSchema, memberIds: idListSchema.default([])})
  .meta({id: 'NewWorkspace'});

export const workspaceChangesSchema = z
  .object({name: nameSchema.optional(), defaultLevel: z.enum(['view', 'edit']).optional()})
  .meta({id: 'WorkspaceChanges'});

export const memberParamsSchema = z.object({id: idSchema, userId: idSchema});

export type Workspace = z.input<typeof workspaceSchema>;
export type NewWorkspace = z.output<typeof newWorkspaceSchema>;
export type WorkspaceChanges = z.output<typeof workspaceChangesSchema>;
