import {sql} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {getFirstRow, lockKey} from '../../db/queries.ts';
import {folders} from '../../db/schema/documents.ts';
import {ApiError, createFieldError} from '../../http/ApiError.ts';

/** Counted below the workspace's root folder. */
export const MAX_FOLDER_DEPTH = 32;

/** Serialises changes to one tree. Without it, two moves that are each valid could form a cycle together. */
export function lockFolderTree({db}: Dependencies, workspaceId: string): Promise<void> {
  return lockKey(db, `folder-tree:${workspaceId}`);
}

const getPathQuery = definePreparedQuery(db => {
  const path = sql`(
    with recursive path as (
      select id, parent_id from ${folders} where id = ${sql.placeholder('folderId')}
      union all
      select parent.id, parent.parent_id from ${folders} parent join path on parent.id = path.parent_id)
    select id from path) path`;
  return db
    .select({id: sql<string>`id`})
    .from(path)
    .prepare('list_folder_path');
});

/** Returns `folderId` and the ids of its ancestors. */
async function listPathIds({db}: Dependencies, folderId: string): Promise<string[]> {
  const rows = await getPathQuery(db).execute({folderId});
  return rows.map(row => row.id);
}

/** Returns the number of folder levels below `folderId`. */
async function getSubtreeHeight({db}: Dependencies, folderId: string): Promise<number> {
  const {rows} = await db.execute<{height: number}>(sql`
    with recursive subtree as (
      select ${folderId}::uuid as id, 0 as depth
      union all
      select child.id, depth + 1 from ${folders} child join subtree on child.parent_id = subtree.id)
    select max(depth) as height from subtree`);
  return getFirstRow(rows).height;
}

/** Checks that `parentId` can take a new folder, or the folder `movedFolderId` with its subtree. */
export async function assertValidParent(
  transaction: Dependencies,
  parentId: string,
  movedFolderId?: string,
): Promise<void> {
  const pathIds = await listPathIds(transaction, parentId);
  if (movedFolderId && pathIds.includes(movedFolderId)) {
    throw new ApiError('conflict', `parentId ${parentId} is folder ${movedFolderId} or one of its descendants`);
  }
  const depth = pathIds.length + (movedFolderId ? await getSubtreeHeight(transaction, movedFolderId) : 0);
  if (depth > MAX_FOLDER_DEPTH) {
    throw createFieldError('parentId', `folder depth (${depth}) exceeds the limit of ${MAX_FOLDER_DEPTH}`);
  }
}
