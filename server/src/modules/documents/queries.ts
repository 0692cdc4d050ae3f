import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {documents, documentVersions} from '../../db/schema/documents.ts';
import type {PermissionLevel} from '../../db/schema/workspaces.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {getEffectiveLevel, READER_PLACEHOLDERS, toReaderValues} from './access.ts';
import {assertCapability, getDocumentCapabilities, type FiledDocument} from './policy.ts';
import type {Document, DocumentCapabilities} from './schemas.ts';

export type DocumentMetadata = Omit<Document, 'level'> & {level: PermissionLevel | null};

export const documentColumns = {
  id: documents.id,
  workspaceId: documents.workspaceId,
  folderId: documents.folderId,
  name: documents.name,
  currentVersion: documents.currentVersion,
  ownerId: documents.ownerId,
  updatedAt: documents.updatedAt,
  deletedAt: documents.deletedAt,
  mimeType: documents.mimeType,
  currentVersionId: documentVersions.id,
  sizeBytes: documentVersions.sizeBytes,
  sha256: documentVersions.sha256,
  previewStatus: documentVersions.previewStatus,
  previewKind: documentVersions.previewKind,
  previewSha256: documentVersions.previewSha256,
  previewMimeType: documentVersions.previewMimeType,
};

export const isCurrentVersion = and(
  eq(documentVersions.documentId, documents.id),
  eq(documentVersions.number, documents.currentVersion),
);

const getDocumentQuery = definePreparedQuery(db =>
  db
    .select({...documentColumns, level: getEffectiveLevel(READER_PLACEHOLDERS)})
    .from(documents)
    .innerJoin(documentVersions, isCurrentVersion)
    .where(and(eq(documents.id, sql.placeholder('documentId')), eq(documents.orgId, READER_PLACEHOLDERS.orgId)))
    .prepare('get_document'),
);

function throwDocumentNotFound(documentId: string): never {
  throw createNotFoundError('document', documentId);
}

/** Finds any document of the caller's organisation, also a deleted or an unreadable one. */
async function findDocumentMetadata(
  {db, user}: RequestContext,
  documentId: string,
): Promise<DocumentMetadata | undefined> {
  const [row] = await getDocumentQuery(db).execute({...toReaderValues(user), documentId});
  return row && {...row, capabilities: getDocumentCapabilities(user, row)};
}

export async function getDocumentMetadata(context: RequestContext, documentId: string): Promise<DocumentMetadata> {
  return (await findDocumentMetadata(context, documentId)) ?? throwDocumentNotFound(documentId);
}

export async function findDocument(context: RequestContext, documentId: string): Promise<Document | undefined> {
  const metadata = await findDocumentMetadata(context, documentId);
  return metadata?.level && metadata.deletedAt === null ? {...metadata, level: metadata.level} : undefined;
}

/** Throws `not_found` unless the caller can read the document. */
export async function getDocument(context: RequestContext, documentId: string): Promise<Document> {
  return (await findDocument(context, documentId)) ?? throwDocumentNotFound(documentId);
}

/** Also throws `forbidden` unless the caller has `capability`. */
export async function getFiledDocument(
  context: RequestContext,
  documentId: string,
  capability: keyof DocumentCapabilities,
): Promise<FiledDocument> {
  const document = await getDocument(context, documentId);
  assertCapability(document, capability);
  return document;
}

export async function lockDocumentRow({db, user}: RequestContext, documentId: string): Promise<void> {
  await db
    .select({id: documents.id})
    .from(documents)
    .where(and(eq(documents.id, documentId), eq(documents.orgId, user.orgId)))
    .for('no key update');
}

/** Locks in a statement of its own, so that the level is read after any change that the lock waited for. */
export async function lockFiledDocument(
  transaction: RequestContext,
  documentId: string,
  capability: keyof DocumentCapabilities,
): Promise<FiledDocument> {
  await lockDocumentRow(transaction, documentId);
  return getFiledDocument(transaction, documentId, capability);
}
