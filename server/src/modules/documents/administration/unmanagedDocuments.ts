import {and, eq, inArray, isNotNull, isNull, sql, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../../context.ts';
import {users} from '../../../db/schema/accounts.ts';
import {documents, permissions} from '../../../db/schema/documents.ts';
import {workspaceMembers, workspaces} from '../../../db/schema/workspaces.ts';
import {runTransaction} from '../../../db/transaction.ts';
import {createNotFoundError} from '../../../http/ApiError.ts';
import {
  decodeCursor,
  isAfterSortKey,
  nameCursorSchema,
  toPage,
  type Page,
  type PageQuery,
} from '../../../http/pagination.ts';
import {notifyUsers} from '../../notifications/notifyUsers.ts';
import {assertActiveManager, isActiveManagerOf} from '../../users/managers.ts';
import {lockDocumentRow} from '../queries.ts';
import {publishDocumentChange} from '../readers.ts';
import {saveGrants} from '../sharing/permissions.ts';
import type {UnmanagedDocument} from './schemas.ts';

/** Matches the `documents` rows on which no active manager or administrator has the level `manage`. */
function hasNoManager(orgId: string): SQL {
  const managerPrincipalIds = sql`(
    with managers as (select id, role from ${users} where ${isActiveManagerOf(orgId)})
    select id::text from managers
    union all select role::text from managers
    union all select workspace_id::text from ${workspaceMembers} where user_id = any(array(select id from managers)))`;
  // `is true` and `offset 0` keep both subqueries from becoming joins, which would read every document for each page.
  return sql`not exists (
    select from ${permissions}
    where document_id = ${documents.id} and level = 'manage' and (principal_id in ${managerPrincipalIds}) is true
    offset 0)`;
}

function selectUnmanagedDocuments(
  {db, user}: RequestContext,
  condition: SQL | undefined,
  limit: number,
): Promise<UnmanagedDocument[]> {
  const isFiled = and(isNotNull(documents.workspaceId), isNull(documents.deletedAt));
  const pageIds = db
    .select({id: documents.id})
    .from(documents)
    .where(and(eq(documents.orgId, user.orgId), isFiled, hasNoManager(user.orgId), condition))
    .orderBy(documents.name, documents.id)
    .limit(limit);
  return db
    .select({
      id: documents.id,
      name: documents.name,
      workspaceId: workspaces.id,
      workspaceName: workspaces.name,
      ownerName: users.name,
    })
    .from(documents)
    .innerJoin(workspaces, eq(workspaces.id, documents.workspaceId))
    .innerJoin(users, eq(users.id, documents.ownerId))
    .where(inArray(documents.id, pageIds))
    .orderBy(documents.name, documents.id);
}

export async function listUnmanagedDocuments(
  context: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<UnmanagedDocument>> {
  const isAfterCursor = isAfterSortKey([documents.name, documents.id], 'asc', decodeCursor(nameCursorSchema, cursor));
  return toPage(await selectUnmanagedDocuments(context, isAfterCursor, limit + 1), limit, row => [row.name, row.id]);
}

/** Applies to unmanaged documents only, so that it gives an administrator no way into any other. */
export function appointDocumentManager(context: RequestContext, documentId: string, userId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    await lockDocumentRow(transaction, documentId);
    const [document] = await selectUnmanagedDocuments(transaction, eq(documents.id, documentId), 1);
    if (!document) {
      throw createNotFoundError('unmanaged document', documentId);
    }
    await assertActiveManager(transaction, userId, 'userId');
    await saveGrants(transaction, document, [{principalType: 'user', principalId: userId, level: 'manage'}], 'raise');
    await notifyUsers(transaction, [userId], {reason: 'document_shared', refId: documentId, title: document.name});
    await publishDocumentChange(transaction, documentId);
  });
}
