import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {applyChangeOnce} from '../../db/applyChangeOnce.ts';
import {insertRowIfAbsent} from '../../db/insertRow.ts';
import {getFirstRow} from '../../db/queries.ts';
import {channelMembers, channels} from '../../db/schema/chat.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError, createFieldError} from '../../http/ApiError.ts';
import type {CreateResult} from '../../http/route.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {assertActiveUsers} from '../users/directory.ts';
import {assertWorkspaceMember} from '../workspaces/membership.ts';
import {getChannel} from './channelQueries.ts';
import {insertChannelMembers, lockManagedChannel} from './members.ts';
import type {Channel, NewChannel} from './schemas.ts';

export async function createChannel(context: RequestContext, newChannel: NewChannel): Promise<CreateResult<Channel>> {
  const {clientId, workspaceId, name} = newChannel;
  const id = clientId ?? randomUUID();
  const {isReplay} = await applyChangeOnce(context, clientId, async transaction => {
    const {db, user, clock} = transaction;
    const memberIds = [...new Set([user.id, ...newChannel.memberIds])];
    await assertWorkspaceMember(transaction, workspaceId);
    const channel = await insertRowIfAbsent(db, channels, {
      id,
      orgId: user.orgId,
      workspaceId,
      name,
      lastActivityAt: clock.now(),
    });
    if (!channel) {
      throw new ApiError('conflict', `clientId ${id} belongs to another channel`);
    }
    await insertChannelMembers(transaction, channel, memberIds, 'memberIds');
    await recordAuditEntry(transaction, {action: 'creation', targetType: 'channel', targetId: id});
    publishEntityChange(transaction, memberIds, {entityType: 'channel', entityId: id});
  });
  return {entity: await getChannel(context, id), isReplay};
}

/** Returns the caller's direct channel with `otherUserId`, and creates it if it does not exist. */
export function openDirectChannel(context: RequestContext, otherUserId: string): Promise<CreateResult<Channel>> {
  return runTransaction(context, async transaction => {
    const {db, user, clock} = transaction;
    if (otherUserId === user.id) {
      throw createFieldError('userId', 'must not be the caller');
    }
    await assertActiveUsers(transaction, [otherUserId], 'userId');
    const memberIds = [user.id, otherUserId].sort();
    const directKey = memberIds.join(':');
    const newChannel = await insertRowIfAbsent(db, channels, {
      orgId: user.orgId,
      kind: 'direct',
      name: '',
      directKey,
      lastActivityAt: clock.now(),
    });
    if (newChannel) {
      await db.insert(channelMembers).values(memberIds.map(userId => ({channelId: newChannel.id, userId})));
    }
    const {id} = newChannel ?? getFirstRow(await db.select().from(channels).where(eq(channels.directKey, directKey)));
    return {entity: await getChannel(transaction, id), isReplay: !newChannel};
  });
}

export function renameChannel(context: RequestContext, channelId: string, name: string): Promise<Channel> {
  return runTransaction(context, async transaction => {
    const channel = await lockManagedChannel(transaction, channelId);
    if (name !== channel.name) {
      await transaction.db.update(channels).set({name}).where(eq(channels.id, channelId));
      await recordAuditEntry(transaction, {action: 'rename', targetType: 'channel', targetId: channelId});
      publishEntityChange(transaction, channel.memberIds, {entityType: 'channel', entityId: channelId});
    }
    return getChannel(transaction, channelId);
  });
}
