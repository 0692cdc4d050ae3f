import {and, desc, eq, gt, sql} from 'drizzle-orm';
import type {RequestContext} from '../../../context.ts';
import {defineFilteredQuery} from '../../../db/filteredQuery.ts';
import {isUniqueViolation} from '../../../db/queries.ts';
import {users} from '../../../db/schema/accounts.ts';
import {documents} from '../../../db/schema/documents.ts';
import {workspaces} from '../../../db/schema/workspaces.ts';
import {runTransaction} from '../../../db/transaction.ts';
import {createNotFoundError} from '../../../http/ApiError.ts';
import {
  decodeCursor,
  instantCursorSchema,
  isAfterPlaceholders,
  toPage,
  type Page,
  type PageQuery,
} from '../../../http/pagination.ts';
import {lockFolderTree} from '../../folders/tree.ts';
import {recordDocumentAction} from '../audit.ts';
import {DELETED_DOCUMENT_RETENTION_MS, getCutoff} from '../cleanup/retention.ts';
import {addNameSuffix, toNameKey} from '../names.ts';
import {getDocumentMetadata, type DocumentMetadata} from '../queries.ts';
import {publishDocumentChange} from '../readers.ts';
import type {DeletedDocument} from './schemas.ts';

const IS_RESTORABLE = and(
  eq(documents.orgId, sql.placeholder('orgId')),
  gt(documents.deletedAt, sql.placeholder('cutoff')),
);

/** The values for `IS_RESTORABLE`. */
function getRestorableValues({user, clock}: RequestContext): {orgId: string; cutoff: Date} {
  return {orgId: user.orgId, cutoff: getCutoff(clock, DELETED_DOCUMENT_RETENTION_MS)};
}

const selectDeletedDocuments = defineFilteredQuery(
  'select_deleted_documents',
  {lastId: isAfterPlaceholders({lastDeletedAt: documents.deletedAt, lastId: documents.id}, 'desc')},
  (db, condition) =>
    db
      .select({
        id: documents.id,
        name: documents.name,
        workspaceId: workspaces.id,
        workspaceName: workspaces.name,
        deletedAt: sql`${documents.deletedAt}`.mapWith(documents.updatedAt),
        deletedByName: users.name,
      })
      .from(documents)
      .innerJoin(workspaces, eq(workspaces.id, documents.workspaceId))
      .leftJoin(users, eq(users.id, documents.deletedBy))
      .where(and(IS_RESTORABLE, condition))
      .orderBy(desc(documents.deletedAt), desc(documents.id))
      .limit(sql.placeholder('limit')),
);

export async function listDeletedDocuments(
  context: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<DeletedDocument>> {
  const [lastDeletedAt, lastId] = decodeCursor(instantCursorSchema, cursor) ?? [];
  const rows = await selectDeletedDocuments(context.db, {
    ...getRestorableValues(context),
    lastDeletedAt,
    lastId,
    limit: limit + 1,
  });
  const items = rows.map(row => ({purgeAt: new Date(row.deletedAt.getTime() + DELETED_DOCUMENT_RETENTION_MS), ...row}));
  return toPage(items, limit, item => [item.deletedAt, item.id]);
}

/** Returns false when `name` is taken. The savepoint keeps the transaction usable after that. */
async function tryRestore(transaction: RequestContext, documentId: string, name: string): Promise<boolean> {
  try {
    const {rowCount} = await transaction.db.transaction(savepoint =>
      savepoint
        .update(documents)
        .set({name, nameKey: toNameKey(name), deletedAt: null, deletedBy: null})
        .where(and(eq(documents.id, documentId), IS_RESTORABLE))
        .execute(getRestorableValues(transaction)),
    );
    if (rowCount === 0) {
      throw createNotFoundError('deleted document', documentId);
    }
    return true;
  } catch (error) {
    if (isUniqueViolation(error)) {
      return false;
    }
    throw error;
  }
}

export function restoreDocument(context: RequestContext, documentId: string): Promise<DocumentMetadata> {
  return runTransaction(context, async transaction => {
    const {name, workspaceId} = await getDocumentMetadata(transaction, documentId);
    if (workspaceId) {
      // Deleting a folder moves its deleted documents, and must not meet one that is being restored.
      await lockFolderTree(transaction, workspaceId);
    }
    let restoredName = name;
    for (let copyNumber = 2; !(await tryRestore(transaction, documentId, restoredName)); copyNumber += 1) {
      restoredName = addNameSuffix(name, ` (${copyNumber})`);
    }
    await recordDocumentAction(transaction, 'restore', documentId);
    await publishDocumentChange(transaction, documentId);
    return getDocumentMetadata(transaction, documentId);
  });
}
