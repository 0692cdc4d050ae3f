import {and, eq, sql, type Placeholder, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Dependencies, RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {channelMembers, channels, type ChannelRow} from '../../db/schema/chat.ts';
import {createNotFoundError} from '../../http/ApiError.ts';

export interface LockedChannel extends ChannelRow {
  memberIds: string[];
}

/** Matches rows whose `channelId` is a channel of `userId`. */
export function isInChannelsOf(channelId: SQLWrapper, userId: string | SQLWrapper): SQL {
  return sql`${channelId} in (select channel_id from ${channelMembers} where user_id = ${userId})`;
}

export function isMembership(channelId: string | Placeholder, userId: string | Placeholder): SQL | undefined {
  return and(eq(channelMembers.channelId, channelId), eq(channelMembers.userId, userId));
}

const getMembershipQuery = definePreparedQuery(db =>
  db
    .select()
    .from(channelMembers)
    .where(isMembership(sql.placeholder('channelId'), sql.placeholder('userId')))
    .prepare('get_channel_membership'),
);

/** Throws `not_found` unless the caller is a member. An administrator is no exception. */
export async function assertChannelMember({db, user}: RequestContext, channelId: string): Promise<void> {
  const [membership] = await getMembershipQuery(db).execute({channelId, userId: user.id});
  if (!membership) {
    throw createNotFoundError('channel', channelId);
  }
}

async function listMemberIds({db}: Dependencies, channelId: string): Promise<string[]> {
  const rows = await db
    .select({userId: channelMembers.userId})
    .from(channelMembers)
    .where(eq(channelMembers.channelId, channelId));
  return rows.map(row => row.userId);
}

/** Locks one of the caller's channels, so that its changes commit in the order of their `changeSequence`. */
export async function lockChannel(transaction: RequestContext, channelId: string): Promise<LockedChannel> {
  const [channel] = await transaction.db
    .select()
    .from(channels)
    .where(and(eq(channels.id, channelId), isInChannelsOf(channels.id, transaction.user.id)))
    .for('no key update');
  if (!channel) {
    throw createNotFoundError('channel', channelId);
  }
  return {...channel, memberIds: await listMemberIds(transaction, channelId)};
}
