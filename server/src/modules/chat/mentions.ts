import {and, eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {getFirstRow, isAnyId} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {channels} from '../../db/schema/chat.ts';
import {createFieldError} from '../../http/ApiError.ts';
import {notifyUsers} from '../notifications/notifyUsers.ts';
import type {Message} from './schemas.ts';

/** A deactivated user is accepted, because the message may have been queued before the deactivation. */
export async function assertMentionsInOrganisation({db, user}: RequestContext, mentions: string[]): Promise<void> {
  const userCount = await db.$count(users, and(isAnyId(users.id, mentions), eq(users.orgId, user.orgId)));
  if (userCount < mentions.length) {
    throw createFieldError('mentions', 'must name only users of the organisation');
  }
}

/** Notifies those of `eligibleUserIds` whom `message` mentions. */
export async function notifyMentionedUsers(
  transaction: RequestContext,
  {id: refId, channelId, sequence, mentions}: Message,
  eligibleUserIds: string[],
): Promise<void> {
  const userIds = mentions.filter(userId => eligibleUserIds.includes(userId));
  if (userIds.length > 0) {
    const {name: title} = getFirstRow(await transaction.db.select().from(channels).where(eq(channels.id, channelId)));
    await notifyUsers(transaction, userIds, {reason: 'message_mention', refId, title, channelId, sequence});
  }
}
