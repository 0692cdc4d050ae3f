import {eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {documents} from '../../db/schema/documents.ts';
import {runTransaction} from '../../db/transaction.ts';
import {throwNameConflict} from '../folders/nameConflict.ts';
import {assertMoveDestination} from '../folders/queries.ts';
import {lockFolderTree} from '../folders/tree.ts';
import {recordDocumentAction} from './audit.ts';
import {assertNameNotExecutable} from './executables.ts';
import {toNameKey} from './names.ts';
import {getFiledDocument, lockFiledDocument} from './queries.ts';
import {publishDocumentChange} from './readers.ts';
import type {Document, DocumentChanges} from './schemas.ts';

export function updateDocument(
  context: RequestContext,
  documentId: string,
  changes: DocumentChanges,
): Promise<Document> {
  return runTransaction(context, async transaction => {
    const {workspaceId} = await getFiledDocument(transaction, documentId, 'canEdit');
    // Two documents that take each other's name at the same time would deadlock on the unique index.
    await lockFolderTree(transaction, workspaceId);
    const document = await lockFiledDocument(transaction, documentId, 'canEdit');
    const {name = document.name, folderId = document.folderId} = changes;
    if (name !== document.name) {
      // A script passes the content check as plain text, and only its extension would make it run.
      assertNameNotExecutable(name);
      await recordDocumentAction(transaction, 'rename', documentId);
    }
    if (folderId !== document.folderId) {
      await assertMoveDestination(transaction, document.workspaceId, folderId, 'folderId');
      await recordDocumentAction(transaction, 'move', documentId, {folderId});
    }
    await transaction.db
      .update(documents)
      .set({name, nameKey: toNameKey(name), folderId})
      .where(eq(documents.id, documentId))
      .catch(error => throwNameConflict(error, name, folderId));
    await publishDocumentChange(transaction, documentId);
    return {...document, name, folderId};
  });
}

export function deleteDocument(context: RequestContext, documentId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const {db, user, clock} = transaction;
    await lockFiledDocument(transaction, documentId, 'canDelete');
    await db.update(documents).set({deletedAt: clock.now(), deletedBy: user.id}).where(eq(documents.id, documentId));
    await recordDocumentAction(transaction, 'deletion', documentId);
    await publishDocumentChange(transaction, documentId);
  });
}
