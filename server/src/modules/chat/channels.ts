import {eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {channelMembers, channels} from '../../db/schema/chat.ts';
import {runTransaction} from '../../db/transaction.ts';
import {createFieldError} from '../../http/ApiError.ts';
import type {CreateResult} from '../../http/route.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {assertActiveUsers} from '../users/directory.ts';
import {assertWorkspaceMember} from '../workspaces/membership.ts';
import {getChannel} from './channelQueries.ts';
import {insertChannelMembers, lockManagedChannel} from './members.ts';
import type {Channel, NewChannel} from './schemas.ts';

export function createChannel(context: RequestContext, newChannel: NewChannel): Promise<Channel> {
  return runTransaction(context, async transaction => {
    const {db, user, clock} = transaction;
    const {workspaceId, name} = newChannel;
    const memberIds = [...new Set([user.id, ...newChannel.memberIds])];
    await assertWorkspaceMember(transaction, workspaceId);
    const channel = getFirstRow(
      await db.insert(channels).values({orgId: user.orgId, workspaceId, name, lastActivityAt: clock.now()}).returning(),
    );
    await insertChannelMembers(transaction, channel, memberIds, 'memberIds');
    await recordAuditEntry(transaction, {action: 'creation', targetType: 'channel', targetId: channel.id});
    publishEntityChange(transaction, memberIds, {entityType: 'channel', entityId: channel.id});
    return getChannel(transaction, channel.id);
  });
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
    const {rowCount} = await db
      .insert(channels)
      .values({orgId: user.orgId, kind: 'direct', name: '', directKey, lastActivityAt: clock.now()})
      .onConflictDoNothing();
    const {id: channelId} = getFirstRow(await db.select().from(channels).where(eq(channels.directKey, directKey)));
    const isReplay = rowCount === 0;
    if (!isReplay) {
      await db.insert(channelMembers).values(memberIds.map(userId => ({channelId, userId})));
    }
    return {entity: await getChannel(transaction, channelId), isReplay};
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
