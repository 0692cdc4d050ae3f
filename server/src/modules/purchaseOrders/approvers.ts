import {and, eq, gte, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {users} from '../../db/schema/accounts.ts';
import {createFieldError} from '../../http/ApiError.ts';

const getApproverQuery = definePreparedQuery(db =>
  db
    .select({id: users.id})
    .from(users)
    .where(
      and(
        eq(users.id, sql.placeholder('approverId')),
        eq(users.orgId, sql.placeholder('orgId')),
        users.active,
        gte(users.role, 'manager'),
      ),
    )
    .prepare('get_approver'),
);

export async function assertEligibleApprover(
  {db, user}: RequestContext,
  approverId: string,
  requesterId: string,
): Promise<void> {
  if (approverId === requesterId) {
    throw createFieldError('approverId', 'must not be the requester');
  }
  const [approver] = await getApproverQuery(db).execute({approverId, orgId: user.orgId});
  if (!approver) {
    throw createFieldError('approverId', `${approverId} is not an active manager or administrator of the organisation`);
  }
}
