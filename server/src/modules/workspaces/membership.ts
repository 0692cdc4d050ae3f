import {and, eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Dependencies, RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {isAnyId} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';
import {createFieldError, createNotFoundError} from '../../http/ApiError.ts';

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

/** Returns the workspace's member ids. Throws `not_found` unless the caller is among them. */
export async function listJoinedWorkspaceMemberIds(context: RequestContext, workspaceId: string): Promise<string[]> {
  const memberIds = await listWorkspaceMemberIds(context, workspaceId);
  if (!memberIds.includes(context.user.id)) {
    throw createNotFoundError('workspace', workspaceId);
  }
  return memberIds;
}

const getActiveMembersQuery = definePreparedQuery(db =>
  db
    .select({id: users.id})
    .from(workspaceMembers)
    .innerJoin(users, and(eq(users.id, workspaceMembers.userId), users.active))
    .where(
      and(
        eq(workspaceMembers.workspaceId, sql.placeholder('workspaceId')),
        isAnyId(workspaceMembers.userId, sql.placeholder('userIds')),
      ),
    )
    .for('key share', {of: workspaceMembers})
    .prepare('lock_active_members'),
);

/**
 * Throws a `validation_failed` on `field` unless each of `userIds` is an active member of the workspace.
 * The lock makes a simultaneous removal from the workspace wait, and then see what `transaction` gave the user.
 */
export async function lockActiveMembers(
  transaction: RequestContext,
  workspaceId: string | null,
  userIds: string[],
  field: string,
): Promise<void> {
  const rows = await getActiveMembersQuery(transaction.db).execute({workspaceId, userIds});
  const memberIds = new Set(rows.map(row => row.id));
  const nonMemberId = userIds.find(userId => !memberIds.has(userId));
  if (nonMemberId) {
    throw createFieldError(field, `${nonMemberId} is not an active member of workspace ${workspaceId}`);
  }
}
