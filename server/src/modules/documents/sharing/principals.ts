import {and, eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {RequestContext} from '../../../context.ts';
import {isAnyId} from '../../../db/queries.ts';
import {users} from '../../../db/schema/accounts.ts';
import {workspaces} from '../../../db/schema/workspaces.ts';
import {createFieldError} from '../../../http/ApiError.ts';
import type {Grant} from './schemas.ts';

const PRINCIPAL_TABLES = {user: users, workspace: workspaces};

/** Selects the name of a user or a workspace. A role's id is its name. */
export function selectPrincipalName(principalType: SQLWrapper, principalId: SQLWrapper): SQL<string> {
  return sql`case ${principalType}
    when 'user' then (select name from ${users} principal where principal.id = (${principalId})::uuid)
    when 'workspace' then (select name from ${workspaces} principal where principal.id = (${principalId})::uuid)
    else ${principalId}
  end`;
}

/** A deactivated user passes, because a set that is read and written back may still name one. */
export async function assertOwnPrincipals({db, user}: RequestContext, grants: Grant[]): Promise<void> {
  for (const [principalType, table] of Object.entries(PRINCIPAL_TABLES)) {
    const principalIds = grants.filter(grant => grant.principalType === principalType).map(grant => grant.principalId);
    const rowCount = await db.$count(table, and(isAnyId(table.id, principalIds), eq(table.orgId, user.orgId)));
    if (rowCount !== principalIds.length) {
      throw createFieldError('items', `a principalId is not a ${principalType} of the organisation`);
    }
  }
}
