import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {getFirstRow, isAnyId} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {channels} from '../../db/schema/chat.ts';
import {createFieldError} from '../../http/ApiError.ts';
import {notifyUsers} from '../notifications/notifyUsers.ts';
import type {Message} from './schemas.ts';

const getMentionedUsersQuery = definePreparedQuery(db =>
  db
    .select({id: users.id})
    .from(users)
    .where(and(isAnyId(users.id, sql.placeholder('mentions')), eq(users.orgId, sql.placeholder('orgId'))))
    .prepare('list_mentioned_users'),
);

const getChannelNameQuery = definePreparedQuery(db =>
  db
    .select({name: channels.name})
    .from(channels)
    .where(eq(channels.id, sql.placeholder('channelId')))
    .prepare('get_channel_name'),
);

/** A deactivated user is accepted, because the message may have been queued before the deactivation. */
export async function assertMentionsInOrganisation({db, user}: RequestContext, mentions: string[]): Promise<void> {
  const mentionedUsers = await getMentionedUsersQuery(db).execute({mentions, orgId: user.orgId});
  if (mentionedUsers.length < mentions.length) {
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
    const {name: title} = getFirstRow(await getChannelNameQuery(transaction.db).execute({channelId}));
    await notifyUsers(transaction, userIds, {reason: 'message_mention', refId, title, channelId, sequence});
  }
}
