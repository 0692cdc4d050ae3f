import {and, eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Dependencies, RequestContext} from '../../context.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';
import {createNotFoundError} from '../../http/ApiError.ts';

/** Matches rows whose `workspaceId` is a workspace of `userId`. */
export function isInWorkspacesOf(workspaceId: SQLWrapper, userId: string | SQLWrapper): SQL {
  return sql`${workspaceId} in (select workspace_id from ${workspaceMembers} where user_id = ${userId})`;
}

const selectMembers = defineFilteredQuery(
  'select_workspace_members',
  {userId: eq(workspaceMembers.userId, sql.placeholder('userId'))},
  (db, condition) =>
    db
      .select({userId: workspaceMembers.userId})
      .from(workspaceMembers)
      .where(and(eq(workspaceMembers.workspaceId, sql.placeholder('workspaceId')), condition)),
);

/** Throws `not_found` unless the caller is a member. An administrator is no exception. */
export async function assertWorkspaceMember({db, user}: RequestContext, workspaceId: string): Promise<void> {
  const [membership] = await selectMembers(db, {workspaceId, userId: user.id});
  if (!membership) {
    throw createNotFoundError('workspace', workspaceId);
  }
}

export async function listWorkspaceMemberIds({db}: Pick<Dependencies, 'db'>, workspaceId: string): Promise<string[]> {
  const rows = await selectMembers(db, {workspaceId});
  return rows.map(row => row.userId);
}
