import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {channels, messages, REACTION_TYPES, type MessageRow, type ReactionType} from '../../db/schema/chat.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {DELETED_CONTENT} from './erasure.ts';
import {isInChannelsOf, lockChannel, type LockedChannel} from './membership.ts';
import {assertMentionsInOrganisation, notifyMentionedUsers} from './mentions.ts';
import {loadMessage} from './messageQueries.ts';
import {messageSchema, type Message, type MessageChanges} from './schemas.ts';
import {assertHasContent} from './sendMessage.ts';

async function lockMessage(
  transaction: RequestContext,
  messageId: string,
): Promise<{channel: LockedChannel; message: Message}> {
  const [row] = await transaction.db
    .select({channelId: messages.channelId})
    .from(messages)
    .where(and(eq(messages.id, messageId), isInChannelsOf(messages.channelId, transaction.user.id)));
  if (!row) {
    throw createNotFoundError('message', messageId);
  }
  const channel = await lockChannel(transaction, row.channelId);
  return {channel, message: await loadMessage(transaction, messageId)};
}

function assertAuthor({user}: RequestContext, message: Message): void {
  if (message.authorId !== user.id) {
    throw new ApiError('forbidden', `the caller is not the author of message ${message.id}`);
  }
}

function assertNotDeleted(message: Message): void {
  if (message.deletedAt) {
    throw createNotFoundError('message', message.id);
  }
}

/** Writes `changes` under the channel's next `changeSequence`, and sends the result to its members. */
async function saveChanges(
  transaction: RequestContext,
  channel: LockedChannel,
  messageId: string,
  changes: Partial<MessageRow>,
): Promise<Message> {
  const {db, eventPublisher} = transaction;
  const {lastChangeSequence} = getFirstRow(
    await db
      .update(channels)
      .set({lastChangeSequence: sql`${channels.lastChangeSequence} + 1`})
      .where(eq(channels.id, channel.id))
      .returning(),
  );
  await db
    .update(messages)
    .set({...changes, changeSequence: lastChangeSequence})
    .where(eq(messages.id, messageId));
  const message = messageSchema.parse(await loadMessage(transaction, messageId));
  eventPublisher.publish(channel.memberIds, 'message:update', message);
  return message;
}

/** A reply quotes the text of `messageId`, so it changes when that text does. */
async function refreshReplies(transaction: RequestContext, channel: LockedChannel, messageId: string): Promise<void> {
  const replies = await transaction.db
    .select({id: messages.id})
    .from(messages)
    .where(eq(messages.replyToId, messageId));
  for (const reply of replies) {
    await saveChanges(transaction, channel, reply.id, {});
  }
}

export function editMessage(context: RequestContext, messageId: string, changes: MessageChanges): Promise<Message> {
  return runTransaction(context, async transaction => {
    const {channel, message} = await lockMessage(transaction, messageId);
    const {body} = changes;
    const mentions = [...new Set(changes.mentions ?? message.mentions)];
    assertAuthor(transaction, message);
    assertNotDeleted(message);
    assertHasContent({...message, body});
    await assertMentionsInOrganisation(transaction, mentions);

    const editedAt = transaction.clock.now();
    const editedMessage = await saveChanges(transaction, channel, messageId, {body, mentions, editedAt});
    await refreshReplies(transaction, channel, messageId);
    const unmentionedMemberIds = channel.memberIds.filter(userId => !message.mentions.includes(userId));
    await notifyMentionedUsers(transaction, editedMessage, unmentionedMemberIds);
    return editedMessage;
  });
}

export function deleteMessage(context: RequestContext, messageId: string): Promise<Message> {
  return runTransaction(context, async transaction => {
    const {channel, message} = await lockMessage(transaction, messageId);
    assertAuthor(transaction, message);
    if (message.deletedAt) {
      return message;
    }
    const deletedAt = transaction.clock.now();
    const deletedMessage = await saveChanges(transaction, channel, messageId, {...DELETED_CONTENT, deletedAt});
    await refreshReplies(transaction, channel, messageId);
    await recordAuditEntry(transaction, {
      action: 'deletion',
      targetType: 'message',
      targetId: messageId,
      details: {channelId: channel.id},
    });
    return deletedMessage;
  });
}

export function setReaction(
  context: RequestContext,
  messageId: string,
  reactionType: ReactionType,
  isActive: boolean,
): Promise<Message> {
  return runTransaction(context, async transaction => {
    const {user} = transaction;
    const {channel, message} = await lockMessage(transaction, messageId);
    assertNotDeleted(message);
    const userIdsByType = new Map(message.reactions.map(({type, userIds}) => [type, userIds]));
    const userIds = userIdsByType.get(reactionType) ?? [];
    if (userIds.includes(user.id) === isActive) {
      return message;
    }
    userIdsByType.set(reactionType, isActive ? [...userIds, user.id] : userIds.filter(userId => userId !== user.id));
    const reactions = REACTION_TYPES.map(type => ({type, userIds: userIdsByType.get(type) ?? []})).filter(
      reaction => reaction.userIds.length > 0,
    );
    return saveChanges(transaction, channel, messageId, {reactions});
  });
}
