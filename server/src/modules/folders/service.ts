import {randomUUID} from 'node:crypto';
import {and, eq, isNull, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {insertRow} from '../../db/insertRow.ts';
import {documents, folders} from '../../db/schema/documents.ts';
import {awaitSteps, runTransaction} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {listWorkspaceMemberIds} from '../workspaces/membership.ts';
import {throwNameConflict} from './nameConflict.ts';
import {assertMoveDestination, getFolder} from './queries.ts';
import type {Folder, FolderChanges, NewFolder} from './schemas.ts';
import {assertValidParent, lockFolderTree} from './tree.ts';

/** Runs `applyChange` in a transaction that holds the lock on the folder's tree, then tells the workspace. */
function changeTree<Result>(
  context: RequestContext,
  folderId: string,
  applyChange: (transaction: RequestContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async transaction => {
    const {workspaceId} = await getFolder(transaction, folderId);
    const memberIds = await listWorkspaceMemberIds(transaction, workspaceId);
    await lockFolderTree(transaction, workspaceId);
    const result = await applyChange(transaction);
    publishEntityChange(transaction, memberIds, {entityType: 'folder', entityId: folderId});
    return result;
  });
}

function assertNotRoot(folder: Folder): asserts folder is Folder & {parentId: string} {
  if (folder.parentId === null) {
    throw new ApiError('forbidden', `folder ${folder.id} is the root folder of its workspace`);
  }
}

export function createFolder(context: RequestContext, {parentId, name}: NewFolder): Promise<Folder> {
  return changeTree(context, parentId, async transaction => {
    const [{workspaceId}] = await awaitSteps([
      getFolder(transaction, parentId),
      assertValidParent(transaction, parentId),
    ]);
    const folder = {id: randomUUID(), workspaceId, parentId, name};
    await awaitSteps([
      insertRow(transaction.db, folders, folder).catch(error => throwNameConflict(error, name, parentId)),
      recordAuditEntry(transaction, {action: 'creation', targetType: 'folder', targetId: folder.id}),
    ]);
    return folder;
  });
}

export function updateFolder(context: RequestContext, folderId: string, changes: FolderChanges): Promise<Folder> {
  return changeTree(context, folderId, async transaction => {
    const folder = await getFolder(transaction, folderId);
    assertNotRoot(folder);
    const {name = folder.name, parentId = folder.parentId} = changes;
    const target = {targetType: 'folder', targetId: folderId} as const;
    if (name !== folder.name) {
      await recordAuditEntry(transaction, {...target, action: 'rename'});
    }
    if (parentId !== folder.parentId) {
      await assertMoveDestination(transaction, folder.workspaceId, parentId, 'parentId');
      await assertValidParent(transaction, parentId, folderId);
      await recordAuditEntry(transaction, {...target, action: 'move', details: {parentId}});
    }
    await transaction.db
      .update(folders)
      .set({name, parentId})
      .where(eq(folders.id, folderId))
      .catch(error => throwNameConflict(error, name, parentId));
    return {...folder, name, parentId};
  });
}

export function deleteFolder(context: RequestContext, folderId: string): Promise<void> {
  return changeTree(context, folderId, async transaction => {
    const {db} = transaction;
    // The row lock waits for uploads and moves into the folder, so that the counts include them.
    const folder = await getFolder(transaction, folderId, 'update');
    assertNotRoot(folder);
    const subfolderCount = await db.$count(folders, eq(folders.parentId, folderId));
    const documentCount = await db.$count(
      documents,
      and(eq(documents.folderId, folderId), isNull(documents.deletedAt)),
    );
    if (subfolderCount + documentCount > 0) {
      throw new ApiError('folder_not_empty', `folder ${folderId} contains folders or documents`);
    }
    // Its deleted documents will be restored into the root folder.
    const rootFolderId = sql`(select id from ${folders} where workspace_id = ${folder.workspaceId} and parent_id is null)`;
    await db.update(documents).set({folderId: rootFolderId}).where(eq(documents.folderId, folderId));
    await db.delete(folders).where(eq(folders.id, folderId));
    await recordAuditEntry(transaction, {action: 'deletion', targetType: 'folder', targetId: folderId});
  });
}
