import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {containsText, isAnyId} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {channelMembers, type ChannelRow} from '../../db/schema/chat.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError, createFieldError} from '../../http/ApiError.ts';
import {decodeCursor, isAfterSortKey, nameCursorSchema, toPage, type Page} from '../../http/pagination.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {assertActiveUsers, userColumns} from '../users/directory.ts';
import type {User} from '../users/schemas.ts';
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
  await assertActiveUsers(transaction, userIds, field);
  // The lock makes a simultaneous removal from the workspace wait, and then see the new membership.
  const workspaceMemberships = await transaction.db
    .select()
    .from(workspaceMembers)
    .where(and(sql`${workspaceMembers.workspaceId} = ${workspaceId}`, isAnyId(workspaceMembers.userId, userIds)))
    .for('key share');
  if (workspaceMemberships.length < userIds.length) {
    throw createFieldError(field, `must name only members of workspace ${workspaceId}`);
  }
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

export async function listChannelMembers(
  context: RequestContext,
  channelId: string,
  {query, cursor, limit}: MemberQuery,
): Promise<Page<User>> {
  await assertChannelMember(context, channelId);
  const rows = await context.db
    .select(userColumns)
    .from(channelMembers)
    .innerJoin(users, eq(users.id, channelMembers.userId))
    .where(
      and(
        eq(channelMembers.channelId, channelId),
        query ? containsText(users.name, query) : undefined,
        isAfterSortKey([users.name, users.id], 'asc', decodeCursor(nameCursorSchema, cursor)),
      ),
    )
    .orderBy(users.name, users.id)
    .limit(limit + 1);
  return toPage(rows, limit, member => [member.name, member.id]);
}
