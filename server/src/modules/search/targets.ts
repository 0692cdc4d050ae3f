import {and, eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {isAnyId} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {channelMembers, channels, messages} from '../../db/schema/chat.ts';
import {documents} from '../../db/schema/documents.ts';
import {documentTexts} from '../../db/schema/documentTexts.ts';
import {events, type EventRow} from '../../db/schema/events.ts';
import {purchaseOrders} from '../../db/schema/purchaseOrders.ts';
import {tasks} from '../../db/schema/tasks.ts';
import {toPlainDate} from '../../plainDates.ts';
import {channelColumns} from '../chat/columns.ts';
import {generateStartDates, getOccurrencePeriod} from '../events/recurrence.ts';
import {selectUserName} from '../users/userName.ts';
import type {SearchResult} from './schemas.ts';

type WithPassage<Result> = Result extends SearchResult
  ? Omit<Result, 'titleMatches' | 'snippet' | 'snippetMatches'> & {passage: string}
  : never;

/** A result before highlighting. Its snippet is cut from `passage`. */
export type Target = WithPassage<SearchResult>;

export type TargetLoader = (context: RequestContext, ids: string[], patterns: SQL) => Promise<Target[]>;

/** The part of `body` around the match, so that a long text stays in the database. */
function selectPassage(title: SQLWrapper | string, body: SQLWrapper, patterns: SQL): SQL<string> {
  return sql`coalesce(find_search_passage(${title}, ${body}, ${patterns}), '')`;
}

export const loadUsers: TargetLoader = async ({db}, ids) => {
  const rows = await db
    .select({id: users.id, title: users.name, passage: users.email})
    .from(users)
    .where(isAnyId(users.id, ids));
  return rows.map(row => ({...row, targetType: 'user'}));
};

export const loadDocuments: TargetLoader = async ({db}, ids, patterns) => {
  const rows = await db
    .select({
      id: documents.id,
      title: documents.name,
      passage: selectPassage(documents.name, documentTexts.content, patterns),
      isAttachment: sql<boolean>`${documents.folderId} is null`,
      currentVersion: documents.currentVersion,
      updatedAt: documents.updatedAt,
    })
    .from(documents)
    .leftJoin(documentTexts, eq(documentTexts.documentId, documents.id))
    .where(isAnyId(documents.id, ids));
  return rows.map(row => ({...row, targetType: 'document'}));
};

export const loadMessages: TargetLoader = async ({db, user}, ids, patterns) => {
  const rows = await db
    .select({
      id: messages.id,
      title: selectUserName(messages.authorId),
      passage: selectPassage('', messages.body, patterns),
      channelId: messages.channelId,
      isDirect: sql<boolean>`${channels.kind} = 'direct'`,
      channelName: channelColumns.name,
      sequence: messages.sequence,
      sentAt: messages.sentAt,
    })
    .from(messages)
    .innerJoin(channels, eq(channels.id, messages.channelId))
    .innerJoin(channelMembers, and(eq(channelMembers.channelId, channels.id), eq(channelMembers.userId, user.id)))
    .where(isAnyId(messages.id, ids));
  return rows.map(row => ({...row, targetType: 'message'}));
};

export const loadTasks: TargetLoader = async ({db}, ids, patterns) => {
  const rows = await db
    .select({
      id: tasks.id,
      title: tasks.title,
      passage: selectPassage(tasks.title, tasks.description, patterns),
      status: tasks.status,
      dueDate: tasks.dueDate,
      assigneeName: selectUserName(tasks.assigneeId),
    })
    .from(tasks)
    .where(isAnyId(tasks.id, ids));
  return rows.map(row => ({...row, targetType: 'task'}));
};

function findUpcomingStartDate(event: EventRow, now: Date): string | undefined {
  for (const startDate of generateStartDates(event, toPlainDate(now, event.timeZone))) {
    if (!event.cancelledDates.includes(startDate)) {
      return startDate;
    }
  }
  return undefined;
}

export const loadEvents: TargetLoader = async ({db, clock}, ids) => {
  const rows = await db.select().from(events).where(isAnyId(events.id, ids));
  return rows.map(event => ({
    ...event,
    ...getOccurrencePeriod(event, findUpcomingStartDate(event, clock.now()) ?? event.startDate),
    passage: '',
    targetType: 'event',
  }));
};

export const loadOrders: TargetLoader = async ({db}, ids, patterns) => {
  const title = sql<string>`${purchaseOrders.number} || ' · ' || ${purchaseOrders.supplier}`;
  const rows = await db
    .select({
      id: purchaseOrders.id,
      title,
      passage: selectPassage(title, purchaseOrders.description, patterns),
      status: purchaseOrders.status,
      amount: purchaseOrders.amount,
      currency: purchaseOrders.currency,
    })
    .from(purchaseOrders)
    .where(isAnyId(purchaseOrders.id, ids));
  return rows.map(row => ({...row, targetType: 'purchase_order'}));
};
