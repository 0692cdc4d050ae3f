import {and, desc, eq, getTableColumns, ne, sql} from 'drizzle-orm';
import type {RequestContext} from '../../../context.ts';
import {defineFilteredQuery} from '../../../db/filteredQuery.ts';
import {insertRowIfAbsent} from '../../../db/insertRow.ts';
import {users} from '../../../db/schema/accounts.ts';
import {documentComments} from '../../../db/schema/documents.ts';
import {runTransaction} from '../../../db/transaction.ts';
import {ApiError, createNotFoundError} from '../../../http/ApiError.ts';
import {
  decodeCursor,
  instantCursorSchema,
  isAfterPlaceholders,
  toPage,
  type Page,
  type PageQuery,
} from '../../../http/pagination.ts';
import type {CreateResult} from '../../../http/route.ts';
import {notifyUsers} from '../../notifications/notifyUsers.ts';
import {lockActiveCaller} from '../../users/activeUserLock.ts';
import type {UserReference} from '../../users/schemas.ts';
import {selectUserName} from '../../users/userName.ts';
import {recordDocumentAction} from '../audit.ts';
import {DELETED_COMMENT_CONTENT} from '../erasure.ts';
import {getDocument, getFiledDocument} from '../queries.ts';
import {publishDocumentChange} from '../readers.ts';
import {filterReaderIds} from '../sharing/effectiveAccess.ts';
import type {DocumentComment, NewComment} from './schemas.ts';

const mentionedUsers = sql<UserReference[]>`case when ${documentComments.mentions} = '{}' then '[]' else to_json(array(
  select json_build_object('id', id, 'name', name) from ${users} mentioned
  where mentioned.id = any(${documentComments.mentions}))) end`;

const selectComments = defineFilteredQuery<DocumentComment>(
  'select_document_comments',
  {
    id: eq(documentComments.id, sql.placeholder('id')),
    clientId: and(
      eq(documentComments.authorId, sql.placeholder('authorId')),
      eq(documentComments.clientId, sql.placeholder('clientId')),
    ),
    lastId: isAfterPlaceholders({lastCreatedAt: documentComments.createdAt, lastId: documentComments.id}, 'desc'),
  },
  (db, condition) =>
    db
      .select({
        ...getTableColumns(documentComments),
        authorName: selectUserName(documentComments.authorId),
        mentionedUsers,
      })
      .from(documentComments)
      .where(and(eq(documentComments.documentId, sql.placeholder('documentId')), condition))
      .orderBy(desc(documentComments.createdAt), desc(documentComments.id))
      .limit(sql.placeholder('limit')),
);

export async function listComments(
  context: RequestContext,
  documentId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<DocumentComment>> {
  await getDocument(context, documentId);
  const [lastCreatedAt, lastId] = decodeCursor(instantCursorSchema, cursor) ?? [];
  const rows = await selectComments(context.db, {documentId, lastCreatedAt, lastId, limit: limit + 1});
  return toPage(rows, limit, comment => [comment.createdAt, comment.id]);
}

export function createComment(
  context: RequestContext,
  documentId: string,
  newComment: NewComment,
): Promise<CreateResult<DocumentComment>> {
  return runTransaction(context, async transaction => {
    const {db, user, clock} = transaction;
    const {clientId, body} = newComment;
    await lockActiveCaller(transaction);
    const {name} = await getFiledDocument(transaction, documentId, 'canComment');
    // A tagged user may lose access while the comment is queued. That drops the mention, not the comment.
    const mentions = await filterReaderIds(transaction, documentId, newComment.mentions);
    const commentKey = {documentId, authorId: user.id, clientId};
    const newRow = await insertRowIfAbsent(db, documentComments, {
      ...commentKey,
      body,
      mentions,
      createdAt: clock.now(),
    });
    const [comment] = await selectComments(db, {...commentKey, limit: 1});
    if (!comment) {
      throw new ApiError('conflict', `clientId ${clientId} belongs to a comment on another document`);
    }
    const isReplay = !newRow;
    if (!isReplay) {
      await recordDocumentAction(transaction, 'comment', documentId, {commentId: comment.id});
      await notifyUsers(transaction, mentions, {reason: 'comment_mention', refId: documentId, title: name});
      await publishDocumentChange(transaction, documentId);
    }
    return {entity: comment, isReplay};
  });
}

export function deleteComment(context: RequestContext, documentId: string, commentId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    await getDocument(transaction, documentId);
    const hasId = eq(documentComments.id, commentId);
    const [comment] = await selectComments(transaction.db, {documentId, id: commentId, limit: 1});
    if (!comment) {
      throw createNotFoundError('comment', commentId);
    }
    if (comment.authorId !== transaction.user.id) {
      throw new ApiError('forbidden', `only its author can delete comment ${commentId}`);
    }
    const {rowCount} = await transaction.db
      .update(documentComments)
      .set(DELETED_COMMENT_CONTENT)
      .where(and(hasId, ne(documentComments.body, '')));
    if (rowCount === 1) {
      await recordDocumentAction(transaction, 'comment', documentId, {commentId, isRemoval: true});
      await publishDocumentChange(transaction, documentId);
    }
  });
}
