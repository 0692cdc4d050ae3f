import {and, eq, isNull, lte, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {Dependencies} from '../../../context.ts';
import {messages} from '../../../db/schema/chat.ts';
import {documents, documentVersions} from '../../../db/schema/documents.ts';
import {purchaseOrders} from '../../../db/schema/purchaseOrders.ts';
import {tasks} from '../../../db/schema/tasks.ts';
import {runTransaction} from '../../../db/transaction.ts';
import {defineJob, enqueueJob} from '../../../jobs/job.ts';
import {insertAuditEntry} from '../../audit/recordAuditEntry.ts';
import {DELETED_DOCUMENT_RETENTION_MS, getCutoff, UNUSED_ATTACHMENT_RETENTION_MS} from './retention.ts';
import {deleteUnreferencedFilesJob} from './storedFiles.ts';

/** `isExpired` is tested again under the row lock, because the document may have been restored or attached since. */
async function purgeDocument(transaction: Dependencies, documentId: string, isExpired: SQL | undefined): Promise<void> {
  const {db} = transaction;
  const hasId = eq(documents.id, documentId);
  const [document] = await db
    .select({orgId: documents.orgId})
    .from(documents)
    .where(and(hasId, isExpired))
    .for('update');
  if (!document) {
    return;
  }
  const versions = await db.delete(documentVersions).where(eq(documentVersions.documentId, documentId)).returning();
  await db.delete(documents).where(hasId);
  await insertAuditEntry(transaction, {
    orgId: document.orgId,
    action: 'purge',
    targetType: 'document',
    targetId: documentId,
  });
  const storageKeys = new Set(versions.flatMap(({storageKey, previewKey}) => [storageKey, previewKey ?? storageKey]));
  await enqueueJob(transaction, deleteUnreferencedFilesJob, {storageKeys: [...storageKeys]});
}

async function purgeDocuments(dependencies: Dependencies, isExpired: SQL | undefined): Promise<void> {
  for (const {id} of await dependencies.db.select({id: documents.id}).from(documents).where(isExpired)) {
    await runTransaction(dependencies, transaction => purgeDocument(transaction, id, isExpired));
  }
}

export const purgeDeletedDocumentsJob = defineJob({
  name: 'purge_deleted_documents',
  schedule: '23 * * * *',
  priority: 10,
  payloadSchema: z.object({}),
  run: dependencies =>
    purgeDocuments(
      dependencies,
      lte(documents.deletedAt, getCutoff(dependencies.clock, DELETED_DOCUMENT_RETENTION_MS)),
    ),
});

export const purgeUnusedAttachmentsJob = defineJob({
  name: 'purge_unused_attachments',
  schedule: '11 3 * * *',
  priority: 10,
  payloadSchema: z.object({}),
  run: dependencies =>
    purgeDocuments(
      dependencies,
      and(
        isNull(documents.folderId),
        lte(documents.updatedAt, getCutoff(dependencies.clock, UNUSED_ATTACHMENT_RETENTION_MS)),
        sql`not exists (select from ${messages} where attachment_doc_id = ${documents.id})`,
        sql`not exists (select from ${purchaseOrders} where attachment_doc_id = ${documents.id})`,
        sql`not exists (select from ${tasks} where document_id = ${documents.id})`,
      ),
    ),
});
