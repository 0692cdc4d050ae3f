import {and, eq, gte, inArray, or, sql, type SQL} from 'drizzle-orm';
import type {Dependencies, RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {containsText, getFirstRow, isAnyId} from '../../db/queries.ts';
import {organisations, users} from '../../db/schema/accounts.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';
import {createFieldError} from '../../http/ApiError.ts';
import {decodeCursor, isAfterSortKey, nameCursorSchema, toPage, type Page} from '../../http/pagination.ts';
import {assertWorkspaceMember} from '../workspaces/membership.ts';
import {hasMinimumRole} from './policy.ts';
import type {CurrentUser, User, UserQuery} from './schemas.ts';

export const userColumns = {
  id: users.id,
  orgId: users.orgId,
  name: users.name,
  email: users.email,
  role: users.role,
  active: users.active,
  createdAt: users.createdAt,
};

export function matchesNameOrEmail(query: string | undefined): SQL | undefined {
  return query ? or(containsText(users.name, query), containsText(users.email, query)) : undefined;
}

export async function getCurrentUser({db}: Pick<Dependencies, 'db'>, userId: string): Promise<CurrentUser> {
  const user = getFirstRow(
    await db
      .select({...userColumns, organisation: organisations})
      .from(users)
      .innerJoin(organisations, eq(organisations.id, users.orgId))
      .where(eq(users.id, userId)),
  );
  const isManager = hasMinimumRole(user, 'manager');
  return {
    ...user,
    capabilities: {
      canCreateWorkspace: isManager,
      canCreateChannel: isManager,
      canAssignTasks: isManager,
      canUploadPrivately: isManager,
      canDecideOrders: isManager,
      canAdminister: hasMinimumRole(user, 'admin'),
    },
  };
}

const getFirstPageQuery = definePreparedQuery(db =>
  db
    .select(userColumns)
    .from(users)
    .where(and(eq(users.orgId, sql.placeholder('orgId')), eq(users.active, true)))
    .orderBy(users.name, users.id)
    .limit(sql.placeholder('limit'))
    .prepare('list_first_users'),
);

function selectActiveUsers(
  {db, user}: RequestContext,
  {query, workspaceId, minimumRole, cursor, limit}: UserQuery,
): Promise<User[]> {
  if (!query && !workspaceId && !minimumRole && cursor === undefined) {
    return getFirstPageQuery(db).execute({orgId: user.orgId, limit: limit + 1});
  }
  const memberIds = workspaceId
    ? db
        .select({id: workspaceMembers.userId})
        .from(workspaceMembers)
        .where(eq(workspaceMembers.workspaceId, workspaceId))
    : undefined;
  return db
    .select(userColumns)
    .from(users)
    .where(
      and(
        eq(users.orgId, user.orgId),
        eq(users.active, true),
        matchesNameOrEmail(query),
        memberIds && inArray(users.id, memberIds),
        minimumRole && gte(users.role, minimumRole),
        isAfterSortKey([users.name, users.id], 'asc', decodeCursor(nameCursorSchema, cursor)),
      ),
    )
    .orderBy(users.name, users.id)
    .limit(limit + 1);
}

export async function listActiveUsers(context: RequestContext, query: UserQuery): Promise<Page<User>> {
  if (query.workspaceId && context.user.role !== 'admin') {
    await assertWorkspaceMember(context, query.workspaceId);
  }
  return toPage(await selectActiveUsers(context, query), query.limit, row => [row.name, row.id]);
}

/** Throws a `validation_failed` on `field` unless every id is an active user of the caller's organisation. */
export async function assertActiveUsers({db, user}: RequestContext, userIds: string[], field: string): Promise<void> {
  const rows = await db
    .select({id: users.id})
    .from(users)
    .where(and(isAnyId(users.id, userIds), eq(users.orgId, user.orgId), eq(users.active, true)));
  const activeIds = new Set(rows.map(row => row.id));
  const unknownId = userIds.find(userId => !activeIds.has(userId));
  if (unknownId) {
    throw createFieldError(field, `${unknownId} is not an active user of the organisation`);
  }
}
