import {z} from 'zod';
import {roleEnum, ssoTypeEnum} from '../../db/schema/accounts.ts';
import {pageQuerySchema} from '../../http/pagination.ts';
import {emailSchema, idSchema, instantSchema, nameSchema, searchTextSchema} from '../../http/schemas.ts';

export const roleSchema = z.enum(roleEnum.enumValues).meta({id: 'Role'});
export const ssoTypeSchema = z.enum(ssoTypeEnum.enumValues).meta({id: 'SsoType'});

/** How other entities name a user. */
export const userReferenceSchema = z.object({id: idSchema, name: z.string()}).meta({id: 'UserReference'});

export const userSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    email: z.string(),
    role: roleSchema,
    active: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({id: 'User'});

export const currentUserSchema = z
  .object({
    ...userSchema.shape,
    organisation: z.object({name: z.string(), domain: z.string(), ssoType: ssoTypeSchema, timeZone: z.string()}),
    capabilities: z.object({
      canCreateWorkspace: z.boolean(),
      canCreateChannel: z.boolean(),
      canAssignTasks: z.boolean(),
      canUploadPrivately: z.boolean(),
      canDecideOrders: z.boolean(),
      canAdminister: z.boolean(),
    }),
  })
  .meta({id: 'CurrentUser'});

export const userQuerySchema = pageQuerySchema.extend({
  query: searchTextSchema.optional(),
  workspaceId: idSchema.optional(),
  minimumRole: roleSchema.optional(),
});

export const newUserSchema = z.object({name: nameSchema, email: emailSchema, role: roleSchema}).meta({id: 'NewUser'});

export type UserReference = z.input<typeof userReferenceSchema>;
export type User = z.input<typeof userSchema>;
export type CurrentUser = z.input<typeof currentUserSchema>;
export type UserQuery = z.output<typeof userQuerySchema>;
export type NewUser = z.output<typeof newUserSchema>;
