import {z} from 'zod';
import {previewKindEnum, previewStatusEnum} from '../../db/schema/documents.ts';
import {pageQuerySchema} from '../../http/pagination.ts';
import {
  booleanTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  nameSchema,
  searchTextSchema,
} from '../../http/schemas.ts';
import {permissionLevelSchema} from '../workspaces/schemas.ts';

export const documentNameSchema = nameSchema.refine(
  name => !/\p{Cc}/u.test(name),
  'must not contain control characters',
);

/** What a version and its document both say about the file and its preview. */
const fileShape = {
  mimeType: z.string(),
  sizeBytes: z.int(),
  sha256: z.string(),
  previewStatus: z.enum(previewStatusEnum.enumValues).meta({id: 'PreviewStatus'}),
  previewKind: z.enum(previewKindEnum.enumValues).meta({id: 'PreviewKind'}).nullable(),
  previewSha256: z.string().nullable(),
  previewMimeType: z.string().nullable(),
};

const documentCapabilitiesSchema = z
  .object({
    canComment: z.boolean(),
    canEdit: z.boolean(),
    canShare: z.boolean(),
    canSetPermissions: z.boolean(),
    canDelete: z.boolean(),
  })
  .meta({id: 'DocumentCapabilities'});

export const documentSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema.nullable(),
    folderId: idSchema.nullable(),
    name: z.string(),
    currentVersion: z.int(),
    currentVersionId: idSchema,
    ownerId: idSchema,
    updatedAt: instantSchema,
    deletedAt: instantSchema.nullable(),
    ...fileShape,
    level: permissionLevelSchema,
    capabilities: documentCapabilitiesSchema,
  })
  .meta({id: 'Document'});

export const documentVersionSchema = z
  .object({
    id: idSchema,
    documentId: idSchema,
    number: z.int(),
    storageKey: z.string(),
    previewKey: z.string().nullable(),
    ...fileShape,
    uploadedBy: idSchema,
    uploaderName: z.string(),
    uploadedAt: instantSchema,
  })
  .meta({id: 'DocumentVersion'});

export const uploadFieldsSchema = z.object({
  folderId: idSchema.optional(),
  name: documentNameSchema.optional(),
  clientId: idSchema.optional(),
  baseVersion: z.coerce.number().int().min(0).optional(),
  isPrivate: booleanTextSchema.optional(),
});

export const documentChangesSchema = z
  .object({name: documentNameSchema.optional(), folderId: idSchema.optional()})
  .meta({id: 'DocumentChanges'});

const documentSortSchema = z.enum(['newest', 'oldest', 'name']).meta({id: 'DocumentSort'});

export const sortedPageQuerySchema = pageQuerySchema.extend({sort: documentSortSchema.default('newest')});

export const documentQuerySchema = sortedPageQuerySchema.extend({
  folderId: idSchema.optional(),
  workspaceId: idSchema.optional(),
  query: searchTextSchema.optional().meta({description: 'Text that the name contains, ignoring case and accents'}),
  name: documentNameSchema.optional().meta({description: 'With folderId: the document that has the same name'}),
});

export const viewReportSchema = z
  .object({clientId: idSchema, versionId: idSchema, viewedAt: instantInputSchema})
  .meta({id: 'ViewReport'});

export type Document = z.input<typeof documentSchema>;
export type DocumentCapabilities = z.input<typeof documentCapabilitiesSchema>;
export type DocumentVersion = z.input<typeof documentVersionSchema>;
export type UploadFields = z.output<typeof uploadFieldsSchema>;
export type DocumentQuery = z.output<typeof documentQuerySchema>;
export type DocumentChanges = z.output<typeof documentChangesSchema>;
export type DocumentSort = z.output<typeof documentSortSchema>;
export type SortedPageQuery = z.output<typeof sortedPageQuerySchema>;
export type ViewReport = z.output<typeof viewReportSchema>;
