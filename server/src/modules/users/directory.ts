import {and, eq, gte, or, sql} from 'drizzle-orm';
import type {Dependencies, RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {containsFoldedText, getFirstRow, isAnyId} from '../../db/queries.ts';
import {organisations, users} from '../../db/schema/accounts.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';
import {createFieldError} from '../../http/ApiError.ts';
import {decodeCursor, isAfterPlaceholders, nameCursorSchema, toPage, type Page} from '../../http/pagination.ts';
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

export const MATCHES_NAME_OR_EMAIL = or(
  containsFoldedText(users.searchName, sql.placeholder('query')),
  containsFoldedText(users.email, sql.placeholder('query')),
);

export const IS_AFTER_LAST_USER = isAfterPlaceholders({lastName: users.name, lastId: users.id}, 'asc');

const IS_ACTIVE_IN_ORGANISATION = and(eq(users.orgId, sql.placeholder('orgId')), users.active);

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

const selectActiveUsers = defineFilteredQuery<User>(
  'select_active_users',
  {
    query: MATCHES_NAME_OR_EMAIL,
    workspaceId: sql`${users.id} in (
      select user_id from ${workspaceMembers} where workspace_id = ${sql.placeholder('workspaceId')})`,
    minimumRole: gte(users.role, sql.placeholder('minimumRole')),
    lastId: IS_AFTER_LAST_USER,
  },
  (db, condition) =>
    db
      .select(userColumns)
      .from(users)
      .where(and(IS_ACTIVE_IN_ORGANISATION, condition))
      .orderBy(users.name, users.id)
      .limit(sql.placeholder('limit')),
);

const getActiveIdsQuery = definePreparedQuery(db =>
  db
    .select({id: users.id})
    .from(users)
    .where(and(isAnyId(users.id, sql.placeholder('userIds')), IS_ACTIVE_IN_ORGANISATION))
    .prepare('list_active_user_ids'),
);

export async function listActiveUsers(context: RequestContext, query: UserQuery): Promise<Page<User>> {
  if (query.workspaceId && context.user.role !== 'admin') {
    await assertWorkspaceMember(context, query.workspaceId);
  }
  const [lastName, lastId] = decodeCursor(nameCursorSchema, query.cursor) ?? [];
  const rows = await selectActiveUsers(context.db, {
    ...query,
    orgId: context.user.orgId,
    lastName,
    lastId,
    limit: query.limit + 1,
  });
  return toPage(rows, query.limit, row => [row.name, row.id]);
}

/** Throws a `validation_failed` on `field` unless every id is an active user of the caller's organisation. */
export async function assertActiveUsers({db, user}: RequestContext, userIds: string[], field: string): Promise<void> {
  const rows = await getActiveIdsQuery(db).execute({userIds, orgId: user.orgId});
  const activeIds = new Set(rows.map(row => row.id));
  const unknownId = userIds.find(userId => !activeIds.has(userId));
  if (unknownId) {
    throw createFieldError(field, `${unknownId} is not an active user of the organisation`);
  }
}
