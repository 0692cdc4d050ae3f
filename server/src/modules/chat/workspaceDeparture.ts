import {and, eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {channelMembers, channels} from '../../db/schema/chat.ts';
import {selectMemberIds} from './columns.ts';
import {recordMembershipChange} from './members.ts';
import {isMembership} from './membership.ts';

/** Removes the user from the channels of a workspace that they are leaving. */
export async function removeChannelMemberships(
  transaction: RequestContext,
  workspaceId: string,
  userId: string,
): Promise<void> {
  const joinedChannels = await transaction.db
    .select({id: channels.id, memberIds: selectMemberIds(channels.id)})
    .from(channelMembers)
    .innerJoin(channels, eq(channels.id, channelMembers.channelId))
    .where(and(eq(channelMembers.userId, userId), eq(channels.workspaceId, workspaceId)));
  for (const channel of joinedChannels) {
    await transaction.db.delete(channelMembers).where(isMembership(channel.id, userId));
    await recordMembershipChange(transaction, 'member_removal', channel, userId);
  }
}
