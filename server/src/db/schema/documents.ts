import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';
import {organisations, users} from './accounts.ts';
import {levelEnum, workspaces} from './workspaces.ts';

export const principalTypeEnum = pgEnum('principal_type', ['user', 'role', 'workspace']);
export const previewStatusEnum = pgEnum('preview_status', ['pending', 'ready', 'failed', 'unsupported']);
export const previewKindEnum = pgEnum('preview_kind', ['pdf', 'image', 'text', 'table']);

export const folders = pgTable(
  'folders',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    /** Null for the workspace's root folder. */
    parentId: uuid().references((): AnyPgColumn => folders.id),
    name: text().notNull(),
  },
  table => [
    uniqueIndex('folders_root_unique')
      .on(table.workspaceId)
      .where(sql`parent_id is null`),
    uniqueIndex('folders_name_unique').on(table.parentId, sql`lower(normalize(name, NFC) collate "und-x-icu")`),
    index('folders_workspace_index').on(table.workspaceId, table.name, table.id),
  ],
);

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    /** Null for an attachment. */
    workspaceId: uuid().references(() => workspaces.id),
    folderId: uuid().references(() => folders.id),
    name: text().notNull(),
    /** `name` after NFC normalisation and lower-casing. */
    nameKey: text().notNull(),
    /** Stored, so that a search does not fold every name that it examines. */
    searchName: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(name)`),
    mimeType: text().notNull(),
    currentVersion: integer().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    updatedAt: defineInstant().notNull(),
    deletedAt: defineInstant(),
    deletedBy: uuid().references(() => users.id),
  },
  table => [
    uniqueIndex('documents_name_unique')
      .on(table.folderId, table.nameKey)
      .where(sql`deleted_at is null`),
    index('documents_updated_index').on(table.folderId, table.updatedAt, table.id),
    index('documents_workspace_index').on(table.workspaceId, table.updatedAt, table.id),
    index('documents_search_index').using('gin', table.searchName.op('gin_trgm_ops')).with({fastupdate: false}),
    index('documents_name_index')
      .on(table.orgId, table.name, table.id)
      .where(sql`deleted_at is null and workspace_id is not null`),
    index('documents_deleted_index')
      .on(table.orgId, table.deletedAt, table.id)
      .where(sql`deleted_at is not null`),
    check('documents_location_check', sql`(workspace_id is null) = (folder_id is null)`),
  ],
);

export const documentVersions = pgTable(
  'document_versions',
  {
    id: uuid().primaryKey().defaultRandom(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, {onDelete: 'cascade'}),
    number: integer().notNull(),
    clientId: uuid(),
    /** The name at upload. Its extension gives the content's format, whatever the document is renamed to. */
    fileName: text().notNull(),
    /** Shared with the versions and attachments that were copied from this one. */
    storageKey: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    mimeType: text().notNull(),
    previewStatus: previewStatusEnum().notNull(),
    previewKind: previewKindEnum(),
    /** Equals `storageKey` when the original is its own preview. */
    previewKey: text(),
    previewSizeBytes: integer(),
    previewSha256: text(),
    previewMimeType: text(),
    uploadedBy: uuid()
      .notNull()
      .references(() => users.id),
    uploadedAt: defineInstant().notNull(),
  },
  table => [
    unique('document_versions_number_unique').on(table.documentId, table.number),
    unique('document_versions_client_unique').on(table.uploadedBy, table.clientId),
    index('document_versions_storage_index').on(table.storageKey),
    index('document_versions_preview_index').on(table.previewKey),
  ],
);

export const permissions = pgTable(
  'permissions',
  {
    id: uuid().primaryKey().defaultRandom(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, {onDelete: 'cascade'}),
    /** The document's workspace, which never changes. It lets an index find grants from other workspaces. */
    workspaceId: uuid().notNull(),
    principalType: principalTypeEnum().notNull(),
    /** A user id, a role name or a workspace id. */
    principalId: text().notNull(),
    level: levelEnum().notNull(),
  },
  table => [
    unique('permissions_principal_unique').on(table.documentId, table.principalType, table.principalId),
    index('permissions_principal_index').on(table.principalId, table.workspaceId, table.documentId),
    index('permissions_manage_index')
      .on(table.documentId, table.principalId)
      .where(sql`level = 'manage'`),
  ],
);

export const documentComments = pgTable(
  'document_comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, {onDelete: 'cascade'}),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: uuid().notNull(),
    /** Empty once the comment is deleted or its author is erased. */
    body: text().notNull(),
    mentions: uuid().array().notNull().default([]),
    createdAt: defineInstant().notNull(),
  },
  table => [
    unique('document_comments_client_unique').on(table.authorId, table.clientId),
    index('document_comments_document_index').on(table.documentId, table.createdAt, table.id),
  ],
);

export type PrincipalType = (typeof principalTypeEnum.enumValues)[number];
export type DocumentRow = typeof documents.$inferSelect;
export type DocumentVersionRow = typeof documentVersions.$inferSelect;
