import {and, eq, isNull, sql, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {folders} from '../../db/schema/documents.ts';
import {workspaceMembers, workspaces} from '../../db/schema/workspaces.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {
  decodeCursor,
  isAfterSortKey,
  nameCursorSchema,
  toPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import {isInWorkspacesOf} from './membership.ts';
import {canManageWorkspace} from './policy.ts';
import type {Workspace} from './schemas.ts';

/** Administrators see every workspace, because they manage its members. That gives no access to its content. */
async function selectVisibleWorkspaces(
  {db, user}: RequestContext,
  condition: SQL | undefined,
  limit: number,
): Promise<Workspace[]> {
  const rows = await db
    .select({
      workspace: workspaces,
      rootFolderId: folders.id,
      memberIds: sql<
        string[]
      >`to_json(array(select user_id from ${workspaceMembers} where workspace_id = ${workspaces.id}))`,
    })
    .from(workspaces)
    .innerJoin(folders, and(eq(folders.workspaceId, workspaces.id), isNull(folders.parentId)))
    .where(
      and(
        eq(workspaces.orgId, user.orgId),
        user.role === 'admin' ? undefined : isInWorkspacesOf(workspaces.id, user.id),
        condition,
      ),
    )
    .orderBy(workspaces.name, workspaces.id)
    .limit(limit);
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
  const isAfterCursor = isAfterSortKey([workspaces.name, workspaces.id], 'asc', decodeCursor(nameCursorSchema, cursor));
  return toPage(await selectVisibleWorkspaces(context, isAfterCursor, limit + 1), limit, workspace => [
    workspace.name,
    workspace.id,
  ]);
}

export async function getWorkspace(context: RequestContext, workspaceId: string): Promise<Workspace> {
  const [workspace] = await selectVisibleWorkspaces(context, eq(workspaces.id, workspaceId), 1);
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
