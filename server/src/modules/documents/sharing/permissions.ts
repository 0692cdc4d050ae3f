import {and, desc, eq, getTableColumns, lt, ne, notInArray, sql} from 'drizzle-orm';
import type {RequestContext} from '../../../context.ts';
import {permissions} from '../../../db/schema/documents.ts';
import {runTransaction} from '../../../db/transaction.ts';
import type {Page} from '../../../http/pagination.ts';
import {recordDocumentAction} from '../audit.ts';
import {getFiledDocument, lockFiledDocument} from '../queries.ts';
import {listDocumentReaderIds, publishDocumentChange} from '../readers.ts';
import {assertOwnPrincipals, selectPrincipalName} from './principals.ts';
import type {Grant, Permission} from './schemas.ts';

const principalColumns = {principalType: permissions.principalType, principalId: permissions.principalId};

/** The set is written whole, so it is also read whole, as one page. */
async function selectPermissions({db}: RequestContext, documentId: string): Promise<Page<Permission>> {
  const principalName = selectPrincipalName(permissions.principalType, permissions.principalId);
  const items = await db
    .select({...getTableColumns(permissions), principalName})
    .from(permissions)
    .where(eq(permissions.documentId, documentId))
    .orderBy(desc(permissions.principalType), principalName, permissions.id);
  return {items, nextCursor: null};
}

/** Stores `grants` and audits each one that changed a level. With `raise`, a higher existing level stays. */
export async function saveGrants(
  transaction: RequestContext,
  document: {id: string; workspaceId: string},
  grants: Grant[],
  mode: 'raise' | 'overwrite',
): Promise<void> {
  if (grants.length === 0) {
    return;
  }
  const newLevel = sql`excluded.level`;
  const changedGrants = await transaction.db
    .insert(permissions)
    .values(grants.map(grant => ({...grant, documentId: document.id, workspaceId: document.workspaceId})))
    .onConflictDoUpdate({
      target: [permissions.documentId, permissions.principalType, permissions.principalId],
      set: {level: newLevel},
      setWhere: mode === 'raise' ? lt(permissions.level, newLevel) : ne(permissions.level, newLevel),
    })
    .returning({...principalColumns, level: permissions.level});
  for (const grant of changedGrants) {
    await recordDocumentAction(transaction, 'permission_change', document.id, grant);
  }
}

async function removeOtherGrants(transaction: RequestContext, documentId: string, keptGrants: Grant[]): Promise<void> {
  const keptIds = keptGrants.map(grant => grant.principalId);
  const removedPrincipals = await transaction.db
    .delete(permissions)
    .where(and(eq(permissions.documentId, documentId), notInArray(permissions.principalId, keptIds)))
    .returning(principalColumns);
  for (const principal of removedPrincipals) {
    await recordDocumentAction(transaction, 'permission_change', documentId, {...principal, isRemoval: true});
  }
}

export async function listPermissions(context: RequestContext, documentId: string): Promise<Page<Permission>> {
  await getFiledDocument(context, documentId, 'canSetPermissions');
  return selectPermissions(context, documentId);
}

export function replacePermissions(
  context: RequestContext,
  documentId: string,
  grants: Grant[],
): Promise<Page<Permission>> {
  return runTransaction(context, async transaction => {
    const document = await lockFiledDocument(transaction, documentId, 'canSetPermissions');
    await assertOwnPrincipals(transaction, grants);
    const formerReaderIds = await listDocumentReaderIds(transaction, documentId);
    await removeOtherGrants(transaction, documentId, grants);
    await saveGrants(transaction, document, grants, 'overwrite');
    await publishDocumentChange(transaction, documentId, formerReaderIds);
    return selectPermissions(transaction, documentId);
  });
}
