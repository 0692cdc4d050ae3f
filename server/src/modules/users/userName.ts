import {sql, type Column, type SQL} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.ts';

/** A subquery instead of a join, so that it runs only for the rows of the page. */
export function selectUserName(userId: Column): SQL<string> {
  return sql`(select name from ${users} where users.id = ${userId})`;
}
