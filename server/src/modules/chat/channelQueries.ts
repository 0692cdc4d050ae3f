import {and, desc, eq, sql} from 'drizzle-orm';
import type {AuthenticatedUser, RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {getFirstRow} from '../../db/queries.ts';
import {channelMembers, channels} from '../../db/schema/chat.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {
  decodeCursor,
  instantCursorSchema,
  isAfterSortKey,
  toPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import {channelColumns, unreadCountColumn} from './columns.ts';
import {isMembership} from './membership.ts';
import {getChannelCapabilities} from './policy.ts';
import type {Channel} from './schemas.ts';

const getChannelPageQuery = definePreparedQuery(db =>
  db
    .select(channelColumns)
    .from(channelMembers)
    .innerJoin(channels, eq(channels.id, channelMembers.channelId))
    .where(
      and(
        eq(channelMembers.userId, sql.placeholder('userId')),
        isAfterSortKey([channels.lastActivityAt, channels.id], 'desc', [
          sql.placeholder('cursorInstant'),
          sql.placeholder('cursorId'),
        ]),
      ),
    )
    .orderBy(desc(channels.lastActivityAt), desc(channels.id))
    .limit(sql.placeholder('rowCount'))
    .prepare('list_channels'),
);

const getChannelQuery = definePreparedQuery(db =>
  db
    .select(channelColumns)
    .from(channelMembers)
    .innerJoin(channels, eq(channels.id, channelMembers.channelId))
    .where(isMembership(sql.placeholder('channelId'), sql.placeholder('userId')))
    .prepare('get_channel'),
);

const getUnreadCountQuery = definePreparedQuery(db =>
  db
    .select({unreadCount: sql<number>`coalesce(sum(${unreadCountColumn}), 0)::int`})
    .from(channelMembers)
    .innerJoin(channels, eq(channels.id, channelMembers.channelId))
    .where(eq(channelMembers.userId, sql.placeholder('userId')))
    .prepare('count_unread_messages'),
);

function addCapabilities(user: AuthenticatedUser, row: Omit<Channel, 'capabilities'>): Channel {
  return {capabilities: getChannelCapabilities(user, row.kind), ...row};
}

export async function listChannels({db, user}: RequestContext, {cursor, limit}: PageQuery): Promise<Page<Channel>> {
  const [cursorInstant, cursorId] = decodeCursor(instantCursorSchema, cursor) ?? ['infinity', null];
  const rows = await getChannelPageQuery(db).execute({userId: user.id, cursorInstant, cursorId, rowCount: limit + 1});
  return toPage(
    rows.map(row => addCapabilities(user, row)),
    limit,
    channel => [channel.lastActivityAt, channel.id],
  );
}

export async function getChannel({db, user}: RequestContext, channelId: string): Promise<Channel> {
  const [row] = await getChannelQuery(db).execute({channelId, userId: user.id});
  if (!row) {
    throw createNotFoundError('channel', channelId);
  }
  return addCapabilities(user, row);
}

export async function countUnreadMessages({db, user}: RequestContext): Promise<number> {
  return getFirstRow(await getUnreadCountQuery(db).execute({userId: user.id})).unreadCount;
}
