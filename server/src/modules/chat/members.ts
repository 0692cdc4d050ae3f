import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {containsFoldedText} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {channelMembers, type ChannelRow} from '../../db/schema/chat.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import {decodeCursor, nameCursorSchema, toPage, type Page} from '../../http/pagination.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {IS_AFTER_LAST_USER, userColumns} from '../users/directory.ts';
import type {User} from '../users/schemas.ts';
import {lockActiveMembers} from '../workspaces/membership.ts';
import {assertChannelMember, isMembership, lockChannel, type LockedChannel} from './membership.ts';
import {getChannelCapabilities} from './policy.ts';
import type {MemberQuery} from './schemas.ts';

export async function lockManagedChannel(transaction: RequestContext, channelId: string): Promise<LockedChannel> {
  const {user} = transaction;
  const channel = await lockChannel(transaction, channelId);
  if (!getChannelCapabilities(user, channel.kind).canManage) {
    throw new ApiError('forbidden', `role "${user.role}" cannot manage channel ${channelId} of kind "${channel.kind}"`);
  }
  return channel;
}

/** Throws a `validation_failed` on `field` unless every user is an active member of the channel's workspace. */
export async function insertChannelMembers(
  transaction: RequestContext,
  {id: channelId, workspaceId, lastSequence}: ChannelRow,
  userIds: string[],
  field: string,
): Promise<void> {
  await lockActiveMembers(transaction, workspaceId, userIds, field);
  await transaction.db
    .insert(channelMembers)
    .values(userIds.map(userId => ({channelId, userId, readSequence: lastSequence})));
}

/** Audits a change to the membership of `userId`, and tells that user and `memberIds`. */
export async function recordMembershipChange(
  transaction: RequestContext,
  action: 'member_addition' | 'member_removal',
  {id: channelId, memberIds}: Pick<LockedChannel, 'id' | 'memberIds'>,
  userId: string,
): Promise<void> {
  await recordAuditEntry(transaction, {action, targetType: 'channel', targetId: channelId, details: {userId}});
  publishEntityChange(transaction, [...memberIds, userId], {entityType: 'channel', entityId: channelId});
}

export function addChannelMember(context: RequestContext, channelId: string, userId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const channel = await lockManagedChannel(transaction, channelId);
    if (!channel.memberIds.includes(userId)) {
      await insertChannelMembers(transaction, channel, [userId], 'userId');
      await recordMembershipChange(transaction, 'member_addition', channel, userId);
    }
  });
}

export function removeChannelMember(context: RequestContext, channelId: string, userId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const {db, user} = transaction;
    const channel = await lockChannel(transaction, channelId);
    const {canLeave, canManage} = getChannelCapabilities(user, channel.kind);
    if (!(userId === user.id ? canLeave : canManage)) {
      throw new ApiError('forbidden', `role "${user.role}" cannot remove user ${userId} from channel ${channelId}`);
    }
    const {rowCount} = await db.delete(channelMembers).where(isMembership(channelId, userId));
    if (rowCount !== 0) {
      await recordMembershipChange(transaction, 'member_removal', channel, userId);
    }
  });
}

const selectChannelMembers = defineFilteredQuery<User>(
  'select_channel_members',
  {query: containsFoldedText(users.searchName, sql.placeholder('query')), lastId: IS_AFTER_LAST_USER},
  (db, condition) =>
    db
      .select(userColumns)
      .from(channelMembers)
      .innerJoin(users, eq(users.id, channelMembers.userId))
      // With orgId, the page of a large channel can be read in order from users_name_index.
      .where(
        and(
          eq(channelMembers.channelId, sql.placeholder('channelId')),
          eq(users.orgId, sql.placeholder('orgId')),
          condition,
        ),
      )
      .orderBy(users.name, users.id)
      .limit(sql.placeholder('limit')),
);

export async function listChannelMembers(
  context: RequestContext,
  channelId: string,
  {query, cursor, limit}: MemberQuery,
): Promise<Page<User>> {
  await assertChannelMember(context, channelId);
  const [lastName, lastId] = decodeCursor(nameCursorSchema, cursor) ?? [];
  const rows = await selectChannelMembers(context.db, {
    channelId,
    orgId: context.user.orgId,
    query,
    lastName,
    lastId,
    limit: limit + 1,
  });
  return toPage(rows, limit, member => [member.name, member.id]);
}
