import {sql, type SQL} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {users} from '../../db/schema/accounts.ts';
import {channelMembers, messages} from '../../db/schema/chat.ts';
import {documents, permissions} from '../../db/schema/documents.ts';
import {purchaseOrders} from '../../db/schema/purchaseOrders.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';

/** Selects `user_id`, `level`, `principal_type` and `principal_id` for each grant and each user whom it covers. */
export function selectGrantCoverage(documentId: string): SQL {
  return sql`(
    with grants as materialized (
      select level, principal_type, principal_id, case when principal_type <> 'role' then principal_id::uuid end as id
      from ${permissions} where document_id = ${documentId})
    select id as user_id, level, principal_type, principal_id from grants where principal_type = 'user'
    union all
    select user_id, level, principal_type, principal_id
    from grants join ${workspaceMembers} on workspace_id = grants.id where principal_type = 'workspace'
    union all
    select ${users.id}, level, principal_type, principal_id
    from grants join ${users} on role::text = principal_id
    where principal_type = 'role' and org_id = (select org_id from ${documents} where id = ${documentId}))`;
}

function selectAttachmentReaders(documentId: string): SQL {
  return sql`(
    with attachment as (select id, org_id, owner_id from ${documents} where id = ${documentId} and folder_id is null)
    select owner_id as user_id from attachment
    union all
    select user_id from attachment
    join ${messages} on attachment_doc_id = attachment.id and author_id = owner_id
    join ${channelMembers} using (channel_id)
    union all
    select ${users.id} from attachment
    join ${purchaseOrders} on attachment_doc_id = attachment.id and requester_id = owner_id
    join ${users} on ${users.orgId} = attachment.org_id and (${users.id} = approver_id or role = 'admin'))`;
}

async function listUserIds({db}: Pick<Dependencies, 'db'>, readers: SQL): Promise<string[]> {
  const {rows} = await db.execute<{id: string}>(sql`select distinct user_id as id from ${readers} readers`);
  return rows.map(row => row.id);
}

/** Lists everyone who has a level on the document. An attachment has no grants, so its readers are derived. */
export async function listDocumentReaderIds(
  dependencies: Pick<Dependencies, 'db'>,
  documentId: string,
): Promise<string[]> {
  const granteeIds = await listUserIds(dependencies, selectGrantCoverage(documentId));
  return granteeIds.length > 0 ? granteeIds : listUserIds(dependencies, selectAttachmentReaders(documentId));
}

/** Makes the apps of the document's readers, and of `formerReaderIds`, refetch it. */
export async function publishDocumentChange(
  dependencies: Pick<Dependencies, 'db' | 'eventPublisher'>,
  documentId: string,
  formerReaderIds: string[] = [],
): Promise<void> {
  const userIds = new Set([...formerReaderIds, ...(await listDocumentReaderIds(dependencies, documentId))]);
  publishEntityChange(dependencies, [...userIds], {entityType: 'document', entityId: documentId});
}
