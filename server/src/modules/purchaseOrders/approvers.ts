import {and, eq, gte} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {users} from '../../db/schema/accounts.ts';
import {createFieldError} from '../../http/ApiError.ts';

export async function assertEligibleApprover(
  {db, user}: RequestContext,
  approverId: string,
  requesterId: string,
): Promise<void> {
  if (approverId === requesterId) {
    throw createFieldError('approverId', 'must not be the requester');
  }
  const approverCount = await db.$count(
    users,
    and(eq(users.id, approverId), eq(users.orgId, user.orgId), eq(users.active, true), gte(users.role, 'manager')),
  );
  if (approverCount === 0) {
    throw createFieldError('approverId', `${approverId} is not an active manager or administrator of the organisation`);
  }
}
