import {and, desc, eq, getTableColumns, lt, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {getFirstRow} from '../../db/queries.ts';
import {documents, documentVersions, type DocumentVersionRow} from '../../db/schema/documents.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, toPage, type Page, type PageQuery} from '../../http/pagination.ts';
import type {DownloadableFile} from '../../http/sendFile.ts';
import {selectUserName} from '../users/userName.ts';
import {isDocumentReadableBy, READER_PLACEHOLDERS, toReaderValues} from './access.ts';
import {recordDocumentAction} from './audit.ts';
import {insertCurrentVersion} from './insertVersion.ts';
import {getDocument, lockFiledDocument} from './queries.ts';
import {publishDocumentChange} from './readers.ts';
import type {Document, DocumentVersion} from './schemas.ts';

const cursorSchema = z.tuple([z.int32()]);

const selectVersions = defineFilteredQuery<DocumentVersion>(
  'select_document_versions',
  {lastNumber: lt(documentVersions.number, sql.placeholder('lastNumber'))},
  (db, condition) =>
    db
      .select({...getTableColumns(documentVersions), uploaderName: selectUserName(documentVersions.uploadedBy)})
      .from(documentVersions)
      .where(and(eq(documentVersions.documentId, sql.placeholder('documentId')), condition))
      .orderBy(desc(documentVersions.number))
      .limit(sql.placeholder('limit')),
);

const getReadableVersionQuery = definePreparedQuery(db =>
  db
    .select({...getTableColumns(documentVersions), name: documents.name})
    .from(documentVersions)
    .innerJoin(documents, eq(documents.id, documentVersions.documentId))
    .where(and(eq(documentVersions.id, sql.placeholder('versionId')), isDocumentReadableBy(READER_PLACEHOLDERS)))
    .prepare('get_readable_version'),
);

export async function listVersions(
  context: RequestContext,
  documentId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<DocumentVersion>> {
  await getDocument(context, documentId);
  const [lastNumber] = decodeCursor(cursorSchema, cursor) ?? [];
  const rows = await selectVersions(context.db, {documentId, lastNumber, limit: limit + 1});
  return toPage(rows, limit, version => [version.number]);
}

export async function getReadableVersion(
  {db, user}: RequestContext,
  versionId: string,
): Promise<DocumentVersionRow & {name: string}> {
  const [version] = await getReadableVersionQuery(db).execute({...toReaderValues(user), versionId});
  if (!version) {
    throw createNotFoundError('version', versionId);
  }
  return version;
}

/** Copies the version as a new one. Both rows name the same stored file. */
export function restoreVersion(context: RequestContext, versionId: string): Promise<Document> {
  return runTransaction(context, async transaction => {
    const version = await getReadableVersion(transaction, versionId);
    const {id, currentVersion} = await lockFiledDocument(transaction, version.documentId, 'canEdit');
    const versionNumber = currentVersion + 1;
    const updatedRows = await transaction.db
      .update(documents)
      .set({currentVersion: versionNumber, mimeType: version.mimeType, updatedAt: transaction.clock.now()})
      .where(eq(documents.id, id))
      .returning();
    await insertCurrentVersion(transaction, getFirstRow(updatedRows), version);
    await recordDocumentAction(transaction, 'version_restore', id, {
      versionNumber,
      sourceVersionNumber: version.number,
    });
    await publishDocumentChange(transaction, id);
    return getDocument(transaction, id);
  });
}

export async function openVersionFile(context: RequestContext, versionId: string): Promise<DownloadableFile> {
  const version = await getReadableVersion(context, versionId);
  await recordDocumentAction(context, 'download', version.documentId, {versionNumber: version.number});
  return version;
}

export async function openVersionPreview(context: RequestContext, versionId: string): Promise<DownloadableFile> {
  const version = await getReadableVersion(context, versionId);
  const {name, previewKey, previewSizeBytes, previewMimeType} = version;
  if (previewKey === null || previewSizeBytes === null || previewMimeType === null) {
    throw new ApiError('not_found', `version ${versionId} has no preview: previewStatus is "${version.previewStatus}"`);
  }
  await recordDocumentAction(context, 'view', version.documentId, {versionNumber: version.number});
  return {name, storageKey: previewKey, sizeBytes: previewSizeBytes, mimeType: previewMimeType};
}
