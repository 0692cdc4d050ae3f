import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {documentComments} from '../../db/schema/documents.ts';

/** What remains of a deleted comment. */
export const DELETED_COMMENT_CONTENT = {body: '', mentions: []};

export async function eraseUserComments({db}: Pick<Dependencies, 'db'>, userId: string): Promise<void> {
  await db.update(documentComments).set(DELETED_COMMENT_CONTENT).where(eq(documentComments.authorId, userId));
}
