import {z} from 'zod';
import {principalTypeEnum} from '../../../db/schema/documents.ts';
import {pageQuerySchema} from '../../../http/pagination.ts';
import {idSchema, searchTextSchema} from '../../../http/schemas.ts';
import {roleSchema} from '../../users/schemas.ts';
import {permissionLevelSchema} from '../../workspaces/schemas.ts';

const MAX_GRANT_COUNT = 5000;
const MAX_RECIPIENT_COUNT = 200;

export const principalTypeSchema = z.enum(principalTypeEnum.enumValues).meta({id: 'PrincipalType'});

const grantSchema = z
  .object({principalType: principalTypeSchema, principalId: z.string().toLowerCase(), level: permissionLevelSchema})
  .refine(
    ({principalType, principalId}) => (principalType === 'role' ? roleSchema : idSchema).safeParse(principalId).success,
    {
      path: ['principalId'],
      message: 'must be a role name for principalType "role", and a UUID otherwise',
    },
  )
  .meta({id: 'Grant'});

export const grantSetSchema = z
  .object({
    items: z
      .array(grantSchema)
      .max(MAX_GRANT_COUNT)
      .refine(
        grants => new Set(grants.map(grant => grant.principalId)).size === grants.length,
        'must name each principal once',
      ),
  })
  .meta({id: 'GrantSet'});

/** A grant, with the name of its user or workspace. For a role, `principalName` repeats `principalId`. */
const namedGrantShape = {
  principalType: principalTypeSchema,
  principalId: z.string(),
  principalName: z.string(),
  level: permissionLevelSchema,
};

export const permissionSchema = z
  .object({id: idSchema, documentId: idSchema, ...namedGrantShape})
  .meta({id: 'Permission'});

export const documentReaderSchema = z
  .object({id: idSchema, name: z.string(), email: z.string()})
  .meta({id: 'DocumentReader'});

/** A reader, with the highest of the grants that cover them. */
export const effectiveAccessSchema = z
  .object({...documentReaderSchema.shape, ...namedGrantShape})
  .meta({id: 'EffectiveAccess'});

export const readerQuerySchema = pageQuerySchema.extend({query: searchTextSchema.optional()});

export const newShareSchema = z
  .object({
    userIds: z.array(idSchema).min(1).max(MAX_RECIPIENT_COUNT).optional(),
    level: permissionLevelSchema.optional(),
    isCopy: z.boolean().optional(),
    versionNumber: z
      .int()
      .min(1)
      .optional()
      .meta({description: 'With isCopy: the version that is sent. Defaults to the current one.'}),
  })
  .refine(({userIds, isCopy = false}) => isCopy === (userIds === undefined), {
    path: ['userIds'],
    message: 'is required without isCopy, and not allowed with it',
  })
  .meta({id: 'NewShare'});

export type Grant = z.output<typeof grantSchema>;
export type Permission = z.input<typeof permissionSchema>;
export type EffectiveAccess = z.input<typeof effectiveAccessSchema>;
export type ReaderQuery = z.output<typeof readerQuerySchema>;
export type NewShare = z.output<typeof newShareSchema>;
