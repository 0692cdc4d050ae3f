import {and, eq, exists, isNotNull, max, ne, notExists, sql, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {lockKey} from '../../db/queries.ts';
import {devices, users} from '../../db/schema/accounts.ts';
import {authenticators} from '../../db/schema/auth.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, isAfterSortKey, nameCursorSchema, toPage, type Page} from '../../http/pagination.ts';
import {matchesNameOrEmail, userColumns} from './directory.ts';
import type {ManagedUser, ManagedUserQuery} from './schemas.ts';

function selectManagedUsers(
  {db, user}: RequestContext,
  condition: SQL | undefined,
  limit: number,
): Promise<ManagedUser[]> {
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
    .where(and(eq(users.orgId, user.orgId), condition))
    .orderBy(users.name, users.id)
    .limit(limit);
}

/** Erased users are listed only when `deletionStatus` asks for them. */
export async function listManagedUsers(
  context: RequestContext,
  {query, role, status, deletionStatus, cursor, limit}: ManagedUserQuery,
): Promise<Page<ManagedUser>> {
  const userDevices = context.db.select({id: devices.id}).from(devices).where(eq(devices.userId, users.id));
  const condition = and(
    matchesNameOrEmail(query),
    role && eq(users.role, role),
    status && eq(users.active, status !== 'deactivated'),
    status === 'invited' ? notExists(userDevices) : undefined,
    deletionStatus ? eq(users.deletionStatus, deletionStatus) : ne(users.deletionStatus, 'erased'),
    isAfterSortKey([users.name, users.id], 'asc', decodeCursor(nameCursorSchema, cursor)),
  );
  return toPage(await selectManagedUsers(context, condition, limit + 1), limit, row => [row.name, row.id]);
}

export async function getManagedUser(context: RequestContext, userId: string): Promise<ManagedUser> {
  const [user] = await selectManagedUsers(context, eq(users.id, userId), 1);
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
