import {and, eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {users} from '../../db/schema/accounts.ts';
import {ApiError} from '../../http/ApiError.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';

/** Lists the active administrators of the caller's organisation. */
export async function listAdministratorIds({db, user}: RequestContext): Promise<string[]> {
  const rows = await db
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.orgId, user.orgId), eq(users.role, 'admin'), eq(users.active, true)));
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
