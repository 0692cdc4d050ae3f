import {sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {users} from '../../db/schema/accounts.ts';
import {permissions} from '../../db/schema/documents.ts';
import {workspaceMembers, workspaces} from '../../db/schema/workspaces.ts';

export async function insertDefaultGrants(
  {db, user}: RequestContext,
  documentId: string,
  workspaceId: string,
  isPrivate: boolean,
): Promise<void> {
  // A member cannot set permissions, so the workspace's managers must be able to.
  const isGrantee =
    user.role === 'member' ? sql`(id = ${user.id} or (role >= 'manager' and active))` : sql`id = ${user.id}`;
  // The lock makes a simultaneous removal from the workspace wait, and then remove the new grant.
  await db.execute(sql`
    with grantees as (
      select id from ${workspaceMembers} join ${users} on id = user_id
      where workspace_id = ${workspaceId} and ${isGrantee}
      for key share of ${workspaceMembers})
    insert into ${permissions} (document_id, workspace_id, principal_type, principal_id, level)
    select ${documentId}::uuid, ${workspaceId}::uuid, * from (
      select 'user'::principal_type, id::text, 'manage'::permission_level from grantees
      union all
      select 'workspace', id::text, default_level from ${workspaces} where id = ${workspaceId} and not ${isPrivate}
    ) grants`);
}
