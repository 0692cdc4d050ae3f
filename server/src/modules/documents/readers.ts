import {sql} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {users} from '../../db/schema/accounts.ts';
import {documents, permissions} from '../../db/schema/documents.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';

/** Lists everyone whom a grant on the document covers. */
export async function listDocumentReaderIds({db}: Pick<Dependencies, 'db'>, documentId: string): Promise<string[]> {
  const {rows} = await db.execute<{id: string}>(sql`
    with grants as materialized (select principal_type, principal_id from ${permissions} where document_id = ${documentId})
    select principal_id::uuid as id from grants where principal_type = 'user'
    union
    select user_id from ${workspaceMembers}
    where workspace_id = any(array(select principal_id::uuid from grants where principal_type = 'workspace'))
    union
    select id from grants join ${users} on role::text = principal_id
    where principal_type = 'role' and org_id = (select org_id from ${documents} where id = ${documentId})`);
  return rows.map(row => row.id);
}
