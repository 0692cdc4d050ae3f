import {and, eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {isUniqueViolation} from '../../db/queries.ts';
import {messages, type MessageRow} from '../../db/schema/chat.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError, createFieldError, createNotFoundError} from '../../http/ApiError.ts';
import type {CreateResult} from '../../http/route.ts';
import {getDocument} from '../documents/queries.ts';
import {lockActiveCaller} from '../users/activeUserLock.ts';
import {messageColumns} from './columns.ts';
import {insertMessage} from './insertMessage.ts';
import {assertChannelMember} from './membership.ts';
import {assertMentionsInOrganisation, notifyMentionedUsers} from './mentions.ts';
import {loadMessage} from './messageQueries.ts';
import {messageSchema, type Message, type NewMessage} from './schemas.ts';

export function assertHasContent({body, attachmentDocId}: Pick<NewMessage, 'body' | 'attachmentDocId'>): void {
  if (body === '' && !attachmentDocId) {
    throw createFieldError('body', 'must not be empty without attachmentDocId');
  }
}

async function assertValidReferences(transaction: RequestContext, row: MessageRow): Promise<void> {
  const {channelId, mentions, attachmentDocId, replyToId} = row;
  await assertMentionsInOrganisation(transaction, mentions);
  if (attachmentDocId) {
    await getDocument(transaction, attachmentDocId);
  }
  if (replyToId) {
    const isQuoted = and(eq(messages.id, replyToId), eq(messages.channelId, channelId));
    if ((await transaction.db.$count(messages, isQuoted)) === 0) {
      throw createNotFoundError('message', replyToId);
    }
  }
}

/** A message that refers to nothing is a single statement, so it needs no transaction. */
async function createPlainMessage(context: RequestContext, newMessage: NewMessage): Promise<Message | undefined> {
  const row = await insertMessage(context, newMessage);
  if (!row) {
    return undefined;
  }
  const authorName = context.user.name;
  const message = messageSchema.parse({...row, status: 'sent', authorName, mentionedUsers: [], replyTo: null});
  context.eventPublisher.publish(row.memberIds, 'message:new', message);
  return message;
}

function createMessageWithReferences(context: RequestContext, newMessage: NewMessage): Promise<Message | undefined> {
  return runTransaction(context, async transaction => {
    const row = await insertMessage(transaction, newMessage);
    if (!row) {
      return undefined;
    }
    // After the insert, so that a repeated send succeeds even if its attachment has been deleted since.
    await assertValidReferences(transaction, row);
    const message = messageSchema.parse(await loadMessage(transaction, row.id));
    transaction.eventPublisher.publish(row.memberIds, 'message:new', message);
    await notifyMentionedUsers(transaction, message, row.memberIds);
    return message;
  });
}

async function getReplayedMessage(context: RequestContext, {channelId, clientId}: NewMessage): Promise<Message> {
  const {db, user} = context;
  await lockActiveCaller(context);
  await assertChannelMember(context, channelId);
  const [message] = await db
    .select(messageColumns)
    .from(messages)
    .where(and(eq(messages.authorId, user.id), eq(messages.clientId, clientId)));
  if (message?.channelId !== channelId) {
    throw new ApiError('conflict', `clientId ${clientId} belongs to a message outside channel ${channelId}`);
  }
  return message;
}

export async function sendMessage(context: RequestContext, newMessage: NewMessage): Promise<CreateResult<Message>> {
  assertHasContent(newMessage);
  const hasReferences = Boolean(newMessage.mentions?.length || newMessage.attachmentDocId || newMessage.replyToId);
  const createMessage = hasReferences ? createMessageWithReferences : createPlainMessage;
  const message = await createMessage(context, newMessage).catch(error => {
    // A simultaneous send with the same clientId committed first.
    if (isUniqueViolation(error)) {
      return undefined;
    }
    throw error;
  });
  return {entity: message ?? (await getReplayedMessage(context, newMessage)), isReplay: !message};
}
