import {and, eq, exists, getTableColumns, notExists, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {channels, messages, type MessageRow} from '../../db/schema/chat.ts';
import {selectLockedActiveUser} from '../users/activeUserLock.ts';
import {selectMemberIds} from './columns.ts';
import {isInChannelsOf} from './membership.ts';
import type {NewMessage} from './schemas.ts';

const channelId = sql.placeholder('channelId');
const authorId = sql.placeholder('authorId');
const clientId = sql.placeholder('clientId');

// The update locks the channel's row, so messages commit in the order of their sequence.
const getInsertQuery = definePreparedQuery(db => {
  const previousSend = db
    .select({id: messages.id})
    .from(messages)
    .where(and(eq(messages.authorId, authorId), eq(messages.clientId, clientId)));
  const channel = db.$with('channel').as(
    db
      .update(channels)
      .set({
        lastSequence: sql`${channels.lastSequence} + 1`,
        lastChangeSequence: sql`${channels.lastChangeSequence} + 1`,
        lastActivityAt: sql`${sql.placeholder('sentAt')}`,
      })
      .where(
        and(
          exists(selectLockedActiveUser(authorId)),
          eq(channels.id, channelId),
          isInChannelsOf(channels.id, authorId),
          notExists(previousSend),
        ),
      )
      .returning(),
  );
  const newRow = db
    .select({
      id: sql`gen_random_uuid()`.as('id'),
      channelId: channel.id,
      authorId: sql`${authorId}::uuid`.as('author_id'),
      clientId: sql`${clientId}::uuid`.as('client_id'),
      sequence: channel.lastSequence,
      changeSequence: channel.lastChangeSequence,
      body: sql`${sql.placeholder('body')}::text`.as('body'),
      mentions: sql`${sql.placeholder('mentions')}::uuid[]`.as('mentions'),
      attachmentDocId: sql`${sql.placeholder('attachmentDocId')}::uuid`.as('attachment_doc_id'),
      replyToId: sql`${sql.placeholder('replyToId')}::uuid`.as('reply_to_id'),
      reactions: sql`'[]'::jsonb`.as('reactions'),
      sentAt: channel.lastActivityAt,
      editedAt: sql`null::timestamptz`.as('edited_at'),
      deletedAt: sql`null::timestamptz`.as('deleted_at'),
    })
    .from(channel);
  return db
    .with(channel)
    .insert(messages)
    .select(newRow)
    .returning({...getTableColumns(messages), memberIds: selectMemberIds(channelId)})
    .prepare('insert_message');
});

/**
 * Checks, numbers and stores a message in one statement. Returns undefined for an inactive author, a non-member or a
 * used `clientId`.
 */
export async function insertMessage(
  {db, user, clock}: RequestContext,
  {mentions, attachmentDocId = null, replyToId = null, ...newMessage}: NewMessage,
): Promise<(MessageRow & {memberIds: string[]}) | undefined> {
  const [row] = await getInsertQuery(db).execute({
    ...newMessage,
    mentions: [...new Set(mentions)],
    attachmentDocId,
    replyToId,
    authorId: user.id,
    sentAt: clock.now(),
  });
  return row;
}
