import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {documentComments} from '../../db/schema/documents.ts';
import {publishDocumentChange} from './readers.ts';

/** What remains of a deleted comment. */
export const DELETED_COMMENT_CONTENT = {body: '', mentions: []};

/** Deletes the text of every comment by `userId`, and makes the readers' devices drop their copies. */
export async function eraseUserComments(transaction: Dependencies, userId: string): Promise<void> {
  const comments = await transaction.db
    .update(documentComments)
    .set(DELETED_COMMENT_CONTENT)
    .where(eq(documentComments.authorId, userId))
    .returning({documentId: documentComments.documentId});
  for (const documentId of new Set(comments.map(comment => comment.documentId))) {
    await publishDocumentChange(transaction, documentId);
  }
}
