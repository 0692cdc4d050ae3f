import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {documents, folders} from '../../db/schema/documents.ts';
import {getStatement} from '../../db/statements.ts';
import {createFieldError, createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, isAfterSortKey, nameCursorSchema, toPage, type Page} from '../../http/pagination.ts';
import {selectGrantedLevel} from '../documents/access.ts';
import {assertWorkspaceMember, isInWorkspacesOf} from '../workspaces/membership.ts';
import type {Folder, FolderQuery, SubfolderDocumentCounts} from './schemas.ts';

const MAX_DOCUMENT_COUNT = 100;

const getFolderPageQuery = definePreparedQuery(db =>
  db
    .select()
    .from(folders)
    .where(
      and(
        eq(folders.workspaceId, sql.placeholder('workspaceId')),
        isInWorkspacesOf(folders.workspaceId, sql.placeholder('userId')),
        isAfterSortKey([folders.name, folders.id], 'asc', [sql.placeholder('name'), sql.placeholder('id')]),
      ),
    )
    .orderBy(folders.name, folders.id)
    .limit(sql.placeholder('limit'))
    .prepare('list_folders'),
);

export async function listFolders(
  context: RequestContext,
  {workspaceId, cursor, limit}: FolderQuery,
): Promise<Page<Folder>> {
  // No name is empty, so the default sort key precedes every row.
  const [name, id] = decodeCursor(nameCursorSchema, cursor) ?? ['', workspaceId];
  const rows = await getFolderPageQuery(context.db).execute({
    workspaceId,
    userId: context.user.id,
    name,
    id,
    limit: limit + 1,
  });
  if (rows.length === 0) {
    await assertWorkspaceMember(context, workspaceId);
  }
  return toPage(rows, limit, folder => [folder.name, folder.id]);
}

/** Throws `not_found` unless the caller is a member of the folder's workspace. */
export async function getFolder(
  {db, user}: RequestContext,
  folderId: string,
  lockStrength?: 'key share' | 'update',
): Promise<Folder> {
  const statementName = `get_folder ${lockStrength ?? 'unlocked'}`;
  const statement = getStatement(db, statementName, () => {
    const isVisible = isInWorkspacesOf(folders.workspaceId, sql.placeholder('userId'));
    const query = db
      .select()
      .from(folders)
      .where(and(eq(folders.id, sql.placeholder('folderId')), isVisible));
    return (lockStrength ? query.for(lockStrength) : query).prepare(statementName);
  });
  const [folder] = await statement.execute({folderId, userId: user.id});
  if (!folder) {
    throw createNotFoundError('folder', folderId);
  }
  return folder;
}

/** Moves stay within a workspace. The destination cannot be deleted until the transaction ends. */
export async function assertMoveDestination(
  transaction: RequestContext,
  workspaceId: string,
  destinationId: string,
  field: string,
): Promise<void> {
  const destination = await getFolder(transaction, destinationId, 'key share');
  if (destination.workspaceId !== workspaceId) {
    throw createFieldError(field, `must be a folder of workspace ${workspaceId}`);
  }
}

/** Each document's access is checked, so the count is capped to keep a large folder cheap. */
export async function getSubfolderDocumentCounts(
  context: RequestContext,
  folderId: string,
): Promise<SubfolderDocumentCounts> {
  await getFolder(context, folderId);
  const {rows} = await context.db.execute<{id: string; count: number}>(sql`
    select subfolder.id, (
      select count(*)::int from (
        select from ${documents}
        where folder_id = subfolder.id and deleted_at is null and ${selectGrantedLevel(context.user)} is not null
        limit ${MAX_DOCUMENT_COUNT}) readable)
    from ${folders} subfolder where parent_id = ${folderId}`);
  return {
    documentCounts: Object.fromEntries(rows.map(({id, count}) => [id, count])),
    maxDocumentCount: MAX_DOCUMENT_COUNT,
  };
}
