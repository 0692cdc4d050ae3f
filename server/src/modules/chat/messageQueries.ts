import {and, desc, eq, gt, lt, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Dependencies, RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {getFirstRow} from '../../db/queries.ts';
import {messages} from '../../db/schema/chat.ts';
import {ApiError} from '../../http/ApiError.ts';
import {decodeCursor, toPage, type Page} from '../../http/pagination.ts';
import {messageColumns} from './columns.ts';
import {assertChannelMember, isInChannelsOf} from './membership.ts';
import type {Message, MessageQuery} from './schemas.ts';

const cursorSchema = z.tuple([z.int32()]);

const isInRequestedChannel = and(
  eq(messages.channelId, sql.placeholder('channelId')),
  isInChannelsOf(sql.placeholder('channelId'), sql.placeholder('userId')),
);

const getHistoryQuery = definePreparedQuery(db =>
  db
    .select(messageColumns)
    .from(messages)
    .where(and(isInRequestedChannel, lt(messages.sequence, sql`${sql.placeholder('beforeSequence')}::bigint`)))
    .orderBy(desc(messages.sequence))
    .limit(sql.placeholder('rowCount'))
    .prepare('list_messages'),
);

const getChangesQuery = definePreparedQuery(db =>
  db
    .select(messageColumns)
    .from(messages)
    .where(and(isInRequestedChannel, gt(messages.changeSequence, sql.placeholder('afterChangeSequence'))))
    .orderBy(messages.changeSequence)
    .limit(sql.placeholder('rowCount'))
    .prepare('list_message_changes'),
);

const getMessageQuery = definePreparedQuery(db =>
  db
    .select(messageColumns)
    .from(messages)
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('get_message'),
);

function getBeforeSequence({beforeSequence, aroundSequence, limit}: MessageQuery): number {
  return aroundSequence === undefined
    ? (beforeSequence ?? Number.MAX_SAFE_INTEGER)
    : aroundSequence + Math.ceil(limit / 2);
}

async function selectPage({db, user}: RequestContext, channelId: string, query: MessageQuery): Promise<Page<Message>> {
  const [cursorSequence] = decodeCursor(cursorSchema, query.cursor) ?? [];
  const parameters = {channelId, userId: user.id, rowCount: query.limit + 1};
  if (query.afterChangeSequence === undefined) {
    const beforeSequence = cursorSequence ?? getBeforeSequence(query);
    const rows = await getHistoryQuery(db).execute({...parameters, beforeSequence});
    return toPage(rows, query.limit, message => [message.sequence]);
  }
  const afterChangeSequence = cursorSequence ?? query.afterChangeSequence;
  const rows = await getChangesQuery(db).execute({...parameters, afterChangeSequence});
  return toPage(rows, query.limit, message => [message.changeSequence]);
}

export async function listMessages(
  context: RequestContext,
  channelId: string,
  query: MessageQuery,
): Promise<Page<Message>> {
  const positions = [query.beforeSequence, query.aroundSequence, query.afterChangeSequence];
  if (positions.filter(position => position !== undefined).length > 1) {
    throw new ApiError(
      'validation_failed',
      'set at most one of beforeSequence, aroundSequence and afterChangeSequence',
    );
  }
  const page = await selectPage(context, channelId, query);
  // The query returns nothing to a non-member, so only an empty page needs the check.
  if (page.items.length === 0) {
    await assertChannelMember(context, channelId);
  }
  return page;
}

/** Loads a message that the caller has just written, without an access check. */
export async function loadMessage({db}: Dependencies, messageId: string): Promise<Message> {
  return getFirstRow(await getMessageQuery(db).execute({messageId}));
}
