import {sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {definePreparedQuery, type Database} from '../../db/database.ts';
import {users} from '../../db/schema/accounts.ts';
import {channelMembers, messages} from '../../db/schema/chat.ts';
import {documents, permissions} from '../../db/schema/documents.ts';
import {purchaseOrders} from '../../db/schema/purchaseOrders.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';

/** Selects `user_id`, `level`, `principal_type` and `principal_id` for each grant and each user whom it covers. */
export function selectGrantCoverage(documentId: string | Placeholder): SQL {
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

function selectAttachmentReaders(documentId: Placeholder): SQL {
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

function defineUserIdQuery(name: string, readers: SQL): (db: Database, documentId: string) => Promise<string[]> {
  const getQuery = definePreparedQuery(db =>
    db
      .selectDistinct({id: sql<string>`user_id`})
      .from(sql`${readers} readers`)
      .prepare(name),
  );
  return async (db, documentId) => (await getQuery(db).execute({documentId})).map(row => row.id);
}

const DOCUMENT_ID = sql.placeholder('documentId');
const listGranteeIds = defineUserIdQuery('list_grantee_ids', selectGrantCoverage(DOCUMENT_ID));
const listAttachmentReaderIds = defineUserIdQuery('list_attachment_reader_ids', selectAttachmentReaders(DOCUMENT_ID));

/** Lists everyone who has a level on the document. An attachment has no grants, so its readers are derived. */
export async function listDocumentReaderIds({db}: Pick<Dependencies, 'db'>, documentId: string): Promise<string[]> {
  const granteeIds = await listGranteeIds(db, documentId);
  return granteeIds.length > 0 ? granteeIds : listAttachmentReaderIds(db, documentId);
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
