import {and, desc, eq, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {documents, documentVersions} from '../../db/schema/documents.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, instantCursorSchema, isAfterSortKey, toPage, type Page} from '../../http/pagination.ts';
import {getEffectiveLevel, isDocumentReadableBy} from './access.ts';
import {getDocumentCapabilities} from './policy.ts';
import type {Document, DocumentQuery} from './schemas.ts';

async function selectReadableDocuments(
  {db, user}: RequestContext,
  condition: SQL | undefined,
  limit: number,
): Promise<Document[]> {
  const rows = await db
    .select({document: documents, version: documentVersions, level: getEffectiveLevel(user)})
    .from(documents)
    .innerJoin(
      documentVersions,
      and(eq(documentVersions.documentId, documents.id), eq(documentVersions.number, documents.currentVersion)),
    )
    .where(and(condition, isDocumentReadableBy(user)))
    .orderBy(desc(documents.updatedAt), desc(documents.id))
    .limit(limit);
  return rows.map(({document, version, level}) => ({
    ...version,
    ...document,
    currentVersionId: version.id,
    level,
    capabilities: getDocumentCapabilities(user, level),
  }));
}

export async function listDocuments(
  context: RequestContext,
  {folderId, cursor, limit}: DocumentQuery,
): Promise<Page<Document>> {
  const isAfterCursor = isAfterSortKey(
    [documents.updatedAt, documents.id],
    'desc',
    decodeCursor(instantCursorSchema, cursor),
  );
  const rows = await selectReadableDocuments(context, and(eq(documents.folderId, folderId), isAfterCursor), limit + 1);
  return toPage(rows, limit, document => [document.updatedAt, document.id]);
}

export async function findDocument(context: RequestContext, documentId: string): Promise<Document | undefined> {
  const [document] = await selectReadableDocuments(context, eq(documents.id, documentId), 1);
  return document;
}

/** Throws `not_found` unless the caller can read the document. */
export async function getDocument(context: RequestContext, documentId: string): Promise<Document> {
  const document = await findDocument(context, documentId);
  if (!document) {
    throw createNotFoundError('document', documentId);
  }
  return document;
}
