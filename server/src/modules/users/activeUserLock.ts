import {and, eq, sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {users} from '../../db/schema/accounts.ts';
import {ApiError} from '../../http/ApiError.ts';

/**
 * A subquery that locks the user's row, and is empty unless the user is active. With it, a write that an erasure must
 * remove either commits before that erasure or is refused. Take it before any other lock, as the erasure does.
 */
export function selectLockedActiveUser(userId: Placeholder): SQL {
  return sql`(select from ${users} where ${and(eq(users.id, userId), users.active)} for share)`;
}

const getLockQuery = definePreparedQuery(db =>
  db
    .select({})
    .from(sql`${selectLockedActiveUser(sql.placeholder('userId'))} active_user`)
    .prepare('lock_active_user'),
);

/** Throws `device_revoked` if the caller has been deactivated since the request was authorised. */
export async function lockActiveCaller({db, user}: RequestContext): Promise<void> {
  const rows = await getLockQuery(db).execute({userId: user.id});
  if (rows.length === 0) {
    throw new ApiError('device_revoked', `user ${user.id} is not active`);
  }
}
