import {and, eq, inArray, sql} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {isAnyId} from '../../db/queries.ts';
import {channelMembers, channels, messages} from '../../db/schema/chat.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';

/** What remains of a deleted message. */
export const DELETED_CONTENT = {body: '', mentions: [], attachmentDocId: null, replyToId: null, reactions: []};

/** Deletes the content of every message by `userId`. Each gets a new `changeSequence`, so devices drop their copies. */
export async function eraseUserMessages(transaction: Dependencies, userId: string): Promise<void> {
  const {db, clock} = transaction;
  const isByUser = eq(messages.authorId, userId);
  const lockedChannels = await db
    .select()
    .from(channels)
    .where(inArray(channels.id, db.select({id: messages.channelId}).from(messages).where(isByUser)))
    .orderBy(channels.id)
    .for('no key update');

  for (const {id, lastSequence, lastChangeSequence} of lockedChannels) {
    const changeSequence = sql`${lastChangeSequence} + ${messages.sequence}`;
    const isErased = and(isByUser, eq(messages.channelId, id));
    await db
      .update(messages)
      .set({...DELETED_CONTENT, deletedAt: clock.now(), changeSequence})
      .where(isErased);
    // Replies quote the erased text.
    await db
      .update(messages)
      .set({changeSequence})
      .where(inArray(messages.replyToId, db.select({id: messages.id}).from(messages).where(isErased)));
    await db
      .update(channels)
      .set({lastChangeSequence: lastChangeSequence + lastSequence})
      .where(eq(channels.id, id));
  }

  const channelIds = lockedChannels.map(channel => channel.id);
  const members = await db
    .selectDistinct({id: channelMembers.userId})
    .from(channelMembers)
    .where(isAnyId(channelMembers.channelId, channelIds));
  const memberIds = members.map(member => member.id);
  publishEntityChange(transaction, memberIds, {entityType: 'user', entityId: userId});
}
