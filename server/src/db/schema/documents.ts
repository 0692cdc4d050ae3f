import {sql} from 'drizzle-orm';
import {index, integer, pgEnum, pgTable, text, unique, uniqueIndex, uuid, type AnyPgColumn} from 'drizzle-orm/pg-core';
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
    mimeType: text().notNull(),
    currentVersion: integer().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    updatedAt: defineInstant().notNull(),
    deletedAt: defineInstant(),
  },
  table => [
    uniqueIndex('documents_name_unique')
      .on(table.folderId, table.nameKey)
      .where(sql`deleted_at is null`),
    index('documents_updated_index').on(table.folderId, table.updatedAt, table.id),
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
  ],
);

export const permissions = pgTable(
  'permissions',
  {
    id: uuid().primaryKey().defaultRandom(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, {onDelete: 'cascade'}),
    principalType: principalTypeEnum().notNull(),
    /** A user id, a role name or a workspace id. */
    principalId: text().notNull(),
    level: levelEnum().notNull(),
  },
  table => [
    unique('permissions_principal_unique').on(table.documentId, table.principalType, table.principalId),
    index('permissions_principal_index').on(table.principalId),
  ],
);

export type DocumentRow = typeof documents.$inferSelect;
export type DocumentVersionRow = typeof documentVersions.$inferSelect;
