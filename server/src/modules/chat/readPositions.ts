import {and, eq, lte, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {channelMembers, channels} from '../../db/schema/chat.ts';
import {notifications} from '../../db/schema/notifications.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {markMatchingNotificationsRead} from '../notifications/feed.ts';
import {isMembership} from './membership.ts';

/** Moves the caller's read position forward, at most to the newest message. Mentions up to it count as read too. */
export async function markChannelRead(context: RequestContext, channelId: string, sequence: number): Promise<void> {
  const {db, user, eventPublisher} = context;
  const [readPosition] = await db
    .update(channelMembers)
    .set({readSequence: sql`greatest(${channelMembers.readSequence}, least(${sequence}, ${channels.lastSequence}))`})
    .from(channels)
    .where(and(isMembership(channelId, user.id), eq(channels.id, channelMembers.channelId)))
    .returning({channelId: channelMembers.channelId, sequence: channelMembers.readSequence});
  if (!readPosition) {
    throw createNotFoundError('channel', channelId);
  }
  eventPublisher.publish([user.id], 'channel:read', readPosition);
  await markMatchingNotificationsRead(
    context,
    and(eq(notifications.channelId, channelId), lte(notifications.sequence, readPosition.sequence)),
  );
}
