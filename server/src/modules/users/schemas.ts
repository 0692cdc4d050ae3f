import {z} from 'zod';
import {deletionStatusEnum, roleEnum, ssoTypeEnum} from '../../db/schema/accounts.ts';
import {pageQuerySchema} from '../../http/pagination.ts';
import {
  booleanTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  searchTextSchema,
} from '../../http/schemas.ts';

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

export const userChangesSchema = z
  .object({...newUserSchema.shape, active: z.boolean()})
  .partial()
  .meta({id: 'UserChanges'});

const deletionStatusSchema = z.enum(deletionStatusEnum.enumValues).meta({id: 'DeletionStatus'});

export const deletionRequestSchema = z
  .object({status: deletionStatusSchema, requestedAt: instantSchema.nullable()})
  .meta({id: 'DeletionRequest'});

export const deletionDecisionSchema = z.object({status: z.enum(['erased', 'rejected'])}).meta({id: 'DeletionDecision'});

/** A user as administrators see them. */
export const managedUserSchema = z
  .object({
    ...userSchema.shape,
    deletionStatus: deletionStatusSchema,
    deletionRequestedAt: instantSchema.nullable(),
    lastSeenAt: instantSchema.nullable().describe('Null until the first sign-in'),
    hasAuthenticator: z.boolean(),
  })
  .meta({id: 'ManagedUser'});

export const managedUserQuerySchema = pageQuerySchema.extend({
  query: searchTextSchema.optional(),
  role: roleSchema.optional(),
  status: z
    .enum(['active', 'invited', 'deactivated'])
    .optional()
    .describe('An invited user is active and has never signed in'),
  deletionStatus: deletionStatusSchema.optional(),
});

export const userImportFieldsSchema = z.object({
  dryRun: booleanTextSchema.optional(),
  workspaceId: idSchema.optional().describe('Every active user in the file joins this workspace'),
});

export const userImportResultSchema = z
  .object({
    importedCount: z.int(),
    skippedCount: z.int(),
    importedCountByRole: z.object({member: z.int(), manager: z.int(), admin: z.int()}),
    sampleUsers: z
      .array(z.object({name: z.string(), email: z.string(), role: roleSchema}))
      .describe('The first new users, highest role first'),
  })
  .meta({id: 'UserImportResult'});

export type UserReference = z.input<typeof userReferenceSchema>;
export type User = z.input<typeof userSchema>;
export type CurrentUser = z.input<typeof currentUserSchema>;
export type UserQuery = z.output<typeof userQuerySchema>;
export type NewUser = z.output<typeof newUserSchema>;
export type UserChanges = z.output<typeof userChangesSchema>;
export type DeletionRequest = z.input<typeof deletionRequestSchema>;
export type DeletionDecision = z.output<typeof deletionDecisionSchema>;
export type ManagedUser = z.input<typeof managedUserSchema>;
export type ManagedUserQuery = z.output<typeof managedUserQuerySchema>;
export type UserImportFields = z.output<typeof userImportFieldsSchema>;
export type UserImportResult = z.input<typeof userImportResultSchema>;
