import {and, eq, isNull, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {users} from '../../db/schema/accounts.ts';
import {folders} from '../../db/schema/documents.ts';
import {workspaceMembers, workspaces} from '../../db/schema/workspaces.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {
  decodeCursor,
  isAfterPlaceholders,
  nameCursorSchema,
  toPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import {isInWorkspacesOf} from './membership.ts';
import {canManageWorkspace} from './policy.ts';
import type {Workspace} from './schemas.ts';

const selectWorkspaces = defineFilteredQuery(
  'select_workspaces',
  {
    id: eq(workspaces.id, sql.placeholder('id')),
    memberId: isInWorkspacesOf(workspaces.id, sql.placeholder('memberId')),
    lastId: isAfterPlaceholders({lastName: workspaces.name, lastId: workspaces.id}, 'asc'),
  },
  (db, condition) =>
    db
      .select({
        workspace: workspaces,
        rootFolderId: folders.id,
        // A deactivated user keeps their membership, but is omitted here as in the directory.
        memberIds: sql<string[]>`to_json(array(
          select user_id from ${workspaceMembers} where workspace_id = ${workspaces.id}
          and user_id not in (select id from ${users} where org_id = ${sql.placeholder('orgId')} and not active)))`,
      })
      .from(workspaces)
      .innerJoin(folders, and(eq(folders.workspaceId, workspaces.id), isNull(folders.parentId)))
      .where(and(eq(workspaces.orgId, sql.placeholder('orgId')), condition))
      .orderBy(workspaces.name, workspaces.id)
      .limit(sql.placeholder('limit')),
);

/** Administrators see every workspace, because they manage its members. That gives no access to its content. */
async function selectVisibleWorkspaces(
  {db, user}: RequestContext,
  values: Record<string, unknown>,
): Promise<Workspace[]> {
  const memberId = user.role === 'admin' ? undefined : user.id;
  const rows = await selectWorkspaces(db, {...values, orgId: user.orgId, memberId});
  return rows.map(({workspace, rootFolderId, memberIds}) => {
    const isMember = memberIds.includes(user.id);
    return {
      ...workspace,
      rootFolderId,
      memberIds,
      isMember,
      capabilities: {canManage: canManageWorkspace(user, isMember)},
    };
  });
}

export async function listWorkspaces(context: RequestContext, {cursor, limit}: PageQuery): Promise<Page<Workspace>> {
  const [lastName, lastId] = decodeCursor(nameCursorSchema, cursor) ?? [];
  const rows = await selectVisibleWorkspaces(context, {lastName, lastId, limit: limit + 1});
  return toPage(rows, limit, workspace => [workspace.name, workspace.id]);
}

export async function getWorkspace(context: RequestContext, workspaceId: string): Promise<Workspace> {
  const [workspace] = await selectVisibleWorkspaces(context, {id: workspaceId, limit: 1});
  if (!workspace) {
    throw createNotFoundError('workspace', workspaceId);
  }
  return workspace;
}

export async function getManagedWorkspace(context: RequestContext, workspaceId: string): Promise<Workspace> {
  const workspace = await getWorkspace(context, workspaceId);
  if (!workspace.capabilities.canManage) {
    throw new ApiError('forbidden', `role "${context.user.role}" cannot manage workspace ${workspaceId}`);
  }
  return workspace;
}
