import {and, eq, gte, sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {users} from '../../db/schema/accounts.ts';
import {createFieldError} from '../../http/ApiError.ts';

export function isActiveManagerOf(orgId: string | Placeholder): SQL | undefined {
  return and(eq(users.orgId, orgId), users.active, gte(users.role, 'manager'));
}

const getActiveManagerQuery = definePreparedQuery(db =>
  db
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), isActiveManagerOf(sql.placeholder('orgId'))))
    .prepare('get_active_manager'),
);

/** Throws a `validation_failed` on `field` unless `userId` is an active manager or administrator of the organisation. */
export async function assertActiveManager({db, user}: RequestContext, userId: string, field: string): Promise<void> {
  const [manager] = await getActiveManagerQuery(db).execute({userId, orgId: user.orgId});
  if (!manager) {
    throw createFieldError(field, `${userId} is not an active manager or administrator of the organisation`);
  }
}
