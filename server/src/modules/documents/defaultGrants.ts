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
  const grants = [sql`select 'user'::principal_type, ${user.id}::text, 'manage'::permission_level`];
  if (!isPrivate) {
    grants.push(sql`select 'workspace', id::text, default_level from ${workspaces} where id = ${workspaceId}`);
  }
  // A member cannot set permissions, so the workspace's managers must be able to.
  if (user.role === 'member') {
    grants.push(sql`
      select 'user', id::text, 'manage' from ${workspaceMembers} join ${users} on id = user_id
      where workspace_id = ${workspaceId} and role >= 'manager' and active and id <> ${user.id}`);
  }
  await db.execute(sql`
    insert into ${permissions} (document_id, workspace_id, principal_type, principal_id, level)
    select ${documentId}::uuid, ${workspaceId}::uuid, * from (${sql.join(grants, sql` union all `)}) grants`);
}
