import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {users} from '../../db/schema/accounts.ts';
import {ApiError} from '../../http/ApiError.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';

const getAdministratorsQuery = definePreparedQuery(db =>
  db
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.orgId, sql.placeholder('orgId')), eq(users.role, 'admin'), users.active))
    .prepare('list_administrators'),
);

/** Lists the active administrators of the caller's organisation. */
export async function listAdministratorIds({db, user}: RequestContext): Promise<string[]> {
  const rows = await getAdministratorsQuery(db).execute({orgId: user.orgId});
  return rows.map(row => row.id);
}

export async function assertNotLastAdministrator(context: RequestContext, userId: string): Promise<void> {
  const administratorIds = await listAdministratorIds(context);
  if (administratorIds.every(administratorId => administratorId === userId)) {
    throw new ApiError('last_admin', `user ${userId} is the last active administrator`);
  }
}

/** Makes the apps of the user and of the administrators refetch. */
export async function publishUserChange(context: RequestContext, userId: string): Promise<void> {
  const administratorIds = await listAdministratorIds(context);
  publishEntityChange(context, [userId, ...administratorIds], {entityType: 'user', entityId: userId});
}
