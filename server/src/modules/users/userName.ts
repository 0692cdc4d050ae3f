import {sql, type Column, type SQL} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.ts';
import type {UserReference} from './schemas.ts';

/** A subquery instead of a join, so that it is one index look-up, and only for the rows of the page. */
export function selectUserName(userId: Column): SQL<string> {
  return sql`(select name from ${users} where users.id = ${userId})`;
}

/** Selects the users in the array column `userIds`. An empty array, the usual case, needs no subquery. */
export function selectUserReferences(userIds: Column): SQL<UserReference[]> {
  return sql`case when ${userIds} = '{}' then '[]' else to_json(array(
    select json_build_object('id', id, 'name', name) from ${users} referenced where referenced.id = any(${userIds}))) end`;
}
