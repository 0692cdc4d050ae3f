import {and, desc, eq, getTableColumns} from 'drizzle-orm';
import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {users} from '../../db/schema/accounts.ts';
import {documents, documentVersions, type DocumentVersionRow} from '../../db/schema/documents.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, isAfterSortKey, toPage, type Page, type PageQuery} from '../../http/pagination.ts';
import type {DownloadableFile} from '../../http/sendFile.ts';
import type {AuditAction} from '../audit/actions.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {isDocumentReadableBy} from './access.ts';
import {getDocument} from './queries.ts';
import type {DocumentVersion} from './schemas.ts';

const cursorSchema = z.tuple([z.int32()]);

export async function listVersions(
  context: RequestContext,
  documentId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<DocumentVersion>> {
  await getDocument(context, documentId);
  const rows = await context.db
    .select({...getTableColumns(documentVersions), uploaderName: users.name})
    .from(documentVersions)
    .innerJoin(users, eq(users.id, documentVersions.uploadedBy))
    .where(
      and(
        eq(documentVersions.documentId, documentId),
        isAfterSortKey([documentVersions.number], 'desc', decodeCursor(cursorSchema, cursor)),
      ),
    )
    .orderBy(desc(documentVersions.number))
    .limit(limit + 1);
  return toPage(rows, limit, version => [version.number]);
}

export async function getReadableVersion(
  {db, user}: RequestContext,
  versionId: string,
): Promise<DocumentVersionRow & {name: string}> {
  const [version] = await db
    .select({...getTableColumns(documentVersions), name: documents.name})
    .from(documentVersions)
    .innerJoin(documents, eq(documents.id, documentVersions.documentId))
    .where(and(eq(documentVersions.id, versionId), isDocumentReadableBy(user)));
  if (!version) {
    throw createNotFoundError('version', versionId);
  }
  return version;
}

export function recordVersionAction(
  context: RequestContext,
  action: AuditAction,
  version: DocumentVersionRow,
): Promise<void> {
  return recordAuditEntry(context, {
    action,
    targetType: 'document',
    targetId: version.documentId,
    details: {versionNumber: version.number},
  });
}

export async function openVersionFile(context: RequestContext, versionId: string): Promise<DownloadableFile> {
  const version = await getReadableVersion(context, versionId);
  await recordVersionAction(context, 'download', version);
  return version;
}

export async function openVersionPreview(context: RequestContext, versionId: string): Promise<DownloadableFile> {
  const version = await getReadableVersion(context, versionId);
  const {name, previewKey, previewSizeBytes, previewMimeType} = version;
  if (previewKey === null || previewSizeBytes === null || previewMimeType === null) {
    throw new ApiError('not_found', `version ${versionId} has no preview: previewStatus is "${version.previewStatus}"`);
  }
  await recordVersionAction(context, 'view', version);
  return {name, storageKey: previewKey, sizeBytes: previewSizeBytes, mimeType: previewMimeType};
}
