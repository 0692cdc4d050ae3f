import {sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {users} from '../../db/schema/accounts.ts';
import {permissions} from '../../db/schema/documents.ts';
import {workspaceMembers, workspaces} from '../../db/schema/workspaces.ts';

const WORKSPACE_ID = sql.placeholder('workspaceId');

// The lock makes a simultaneous removal from the workspace wait, and then remove the new grant.
const DEFAULT_GRANTS = sql`(
  with grantees as (
    select id from ${workspaceMembers} join ${users} on id = user_id
    where workspace_id = ${WORKSPACE_ID}
      and (id = ${sql.placeholder('uploaderId')} or (${sql.placeholder('includesManagers')} and role >= 'manager' and active))
    for key share of ${workspaceMembers})
  select 'user'::principal_type, id::text, 'manage'::permission_level from grantees
  union all
  select 'workspace', id::text, default_level from ${workspaces}
  where id = ${WORKSPACE_ID} and not ${sql.placeholder('isPrivate')}
) grants (principal_type, principal_id, level)`;

const getInsertQuery = definePreparedQuery(db => {
  const newRows = db
    .select({
      id: sql`gen_random_uuid()`.as('id'),
      documentId: sql`${sql.placeholder('documentId')}::uuid`.as('document_id'),
      workspaceId: sql`${WORKSPACE_ID}::uuid`.as('workspace_id'),
      principalType: sql`principal_type`.as('principal_type'),
      principalId: sql`principal_id`.as('principal_id'),
      level: sql`level`.as('level'),
    })
    .from(DEFAULT_GRANTS);
  return db.insert(permissions).select(newRows).prepare('insert_default_grants');
});

export async function insertDefaultGrants(
  {db, user}: RequestContext,
  documentId: string,
  workspaceId: string,
  isPrivate: boolean,
): Promise<void> {
  // A member cannot set permissions, so the workspace's managers must be able to.
  const includesManagers = user.role === 'member';
  await getInsertQuery(db).execute({documentId, workspaceId, uploaderId: user.id, includesManagers, isPrivate});
}
