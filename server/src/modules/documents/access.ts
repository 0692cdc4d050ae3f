import {and, eq, isNull, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {AuthenticatedUser} from '../../context.ts';
import {channelMembers, messages} from '../../db/schema/chat.ts';
import {documents, permissions} from '../../db/schema/documents.ts';
import {purchaseOrders} from '../../db/schema/purchaseOrders.ts';
import {workspaceMembers, type PermissionLevel} from '../../db/schema/workspaces.ts';

/** A user, the `users` table, or the placeholders of a prepared query. */
export type Reader = Record<'id' | 'orgId' | 'role', string | SQLWrapper>;

export const READER_PLACEHOLDERS: Reader = {
  id: sql.placeholder('readerId'),
  orgId: sql.placeholder('readerOrgId'),
  role: sql.placeholder('readerRole'),
};

/** The values for `READER_PLACEHOLDERS`. */
export function toReaderValues(user: AuthenticatedUser): Record<string, string> {
  return {readerId: user.id, readerOrgId: user.orgId, readerRole: user.role};
}

/** Selects the highest `level` granted to `reader`, their role or their workspaces on the `documents` row in scope. */
export function selectGrantedLevel(reader: Reader): SQL {
  return sql`(
    select max(${permissions.level}) as level from ${permissions}
    where ${permissions.documentId} = ${documents.id} and case ${permissions.principalType}
      when 'user' then ${permissions.principalId} = ${reader.id}::text
      when 'role' then ${permissions.principalId} = ${reader.role}::text
      when 'workspace' then ${permissions.principalId} in (
        select workspace_id::text from ${workspaceMembers} where user_id = ${reader.id})
    end)`;
}

/** Only the uploader's own messages and orders count, so that a reader cannot pass an attachment on. */
function isAttachmentReadableBy(reader: Reader): SQL {
  return sql`(
    ${documents.ownerId} = ${reader.id}
    or exists (
      select from ${messages} join ${channelMembers} using (channel_id)
      where attachment_doc_id = ${documents.id} and author_id = ${documents.ownerId} and user_id = ${reader.id})
    or exists (
      select from ${purchaseOrders}
      where attachment_doc_id = ${documents.id} and requester_id = ${documents.ownerId}
        and (approver_id = ${reader.id} or ${reader.role}::text = 'admin')))`;
}

/** The level of `reader` on the `documents` row in scope, or null. An attachment never changes, so it gives `view`. */
export function getEffectiveLevel(reader: Reader): SQL<PermissionLevel | null> {
  return sql`case
    when ${documents.folderId} is not null then ${selectGrantedLevel(reader)}
    when ${isAttachmentReadableBy(reader)} then 'view'
  end`;
}

/** Matches the `documents` rows that `reader` can open, attachments included. */
export function isDocumentReadableBy(reader: Reader): SQL | undefined {
  return and(
    eq(documents.orgId, reader.orgId),
    isNull(documents.deletedAt),
    sql`${getEffectiveLevel(reader)} is not null`,
  );
}
