import {and, eq, exists, isNotNull, max, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {lockKey} from '../../db/queries.ts';
import {devices, users} from '../../db/schema/accounts.ts';
import {authenticators} from '../../db/schema/auth.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, nameCursorSchema, toPage, type Page} from '../../http/pagination.ts';
import {IS_AFTER_LAST_USER, MATCHES_NAME_OR_EMAIL, userColumns} from './directory.ts';
import type {ManagedUser, ManagedUserQuery} from './schemas.ts';

const FILTERS = {
  id: eq(users.id, sql.placeholder('id')),
  query: MATCHES_NAME_OR_EMAIL,
  role: eq(users.role, sql.placeholder('role')),
  active: eq(users.active, sql.placeholder('active')),
  hasNoDevice: sql`not exists (select from ${devices} where user_id = ${users.id})`,
  deletionStatus: eq(users.deletionStatus, sql.placeholder('deletionStatus')),
  isNotErased: sql`${users.deletionStatus} <> 'erased'`,
  lastId: IS_AFTER_LAST_USER,
};

const selectManagedUsers = defineFilteredQuery<ManagedUser>('select_managed_users', FILTERS, (db, condition) => {
  const lastSeenAt = db
    .select({value: max(devices.lastSeenAt)})
    .from(devices)
    .where(eq(devices.userId, users.id));
  const confirmedAuthenticator = db
    .select({userId: authenticators.userId})
    .from(authenticators)
    .where(and(eq(authenticators.userId, users.id), isNotNull(authenticators.confirmedAt)));
  return db
    .select({
      ...userColumns,
      deletionStatus: users.deletionStatus,
      deletionRequestedAt: users.deletionRequestedAt,
      lastSeenAt: sql`${lastSeenAt}`.mapWith(devices.lastSeenAt),
      hasAuthenticator: exists(confirmedAuthenticator).mapWith(Boolean),
    })
    .from(users)
    .where(and(eq(users.orgId, sql.placeholder('orgId')), condition))
    .orderBy(users.name, users.id)
    .limit(sql.placeholder('limit'));
});

/** Erased users are listed only when `deletionStatus` asks for them. */
export async function listManagedUsers(
  {db, user}: RequestContext,
  {query, role, status, deletionStatus, cursor, limit}: ManagedUserQuery,
): Promise<Page<ManagedUser>> {
  const [lastName, lastId] = decodeCursor(nameCursorSchema, cursor) ?? [];
  const rows = await selectManagedUsers(db, {
    orgId: user.orgId,
    query,
    role,
    active: status && status !== 'deactivated',
    hasNoDevice: status === 'invited' ? true : undefined,
    deletionStatus,
    isNotErased: deletionStatus ? undefined : true,
    lastName,
    lastId,
    limit: limit + 1,
  });
  return toPage(rows, limit, row => [row.name, row.id]);
}

export async function getManagedUser(context: RequestContext, userId: string): Promise<ManagedUser> {
  const [user] = await selectManagedUsers(context.db, {id: userId, orgId: context.user.orgId, limit: 1});
  if (!user) {
    throw createNotFoundError('user', userId);
  }
  return user;
}

/** The lock covers all users of the organisation, so that two administrators cannot remove each other at once. */
export async function lockManagedUser(transaction: RequestContext, userId: string): Promise<ManagedUser> {
  await lockKey(transaction.db, `users:${transaction.user.orgId}`);
  return getManagedUser(transaction, userId);
}
