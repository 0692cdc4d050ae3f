import {and, count, desc, eq, getTableColumns, lte, max, not, sql, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {getFirstRow, isAnyId} from '../../db/queries.ts';
import {notifications, type NotificationRow} from '../../db/schema/notifications.ts';
import {decodeCursor, instantCursorSchema, isAfterSortKey, toPage, type Page} from '../../http/pagination.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {NOTIFICATION_REASONS} from './reasons.ts';
import type {Notification, NotificationQuery, NotificationSelection, UnreadSummary} from './schemas.ts';

type FeedRow = NotificationRow & {actorName: string};

const feedColumns = {
  ...getTableColumns(notifications),
  actorName: sql<string>`(select name from users where users.id = notifications.actor_id)`,
};
const feedOrder = [desc(notifications.createdAt), desc(notifications.id)];

const getFirstPageQuery = definePreparedQuery(db =>
  db
    .select(feedColumns)
    .from(notifications)
    .where(eq(notifications.userId, sql.placeholder('userId')))
    .orderBy(...feedOrder)
    .limit(sql.placeholder('rowCount'))
    .prepare('list_notifications'),
);

const getUnreadSummaryQuery = definePreparedQuery(db =>
  db
    .select({unreadCount: count(), newestCreatedAt: max(notifications.createdAt)})
    .from(notifications)
    .where(and(eq(notifications.userId, sql.placeholder('userId')), not(notifications.read)))
    .prepare('summarise_unread_notifications'),
);

export function toNotification(row: FeedRow): Notification {
  return {...row, targetType: NOTIFICATION_REASONS[row.reason].targetType};
}

function selectFeedRows(
  {db, user}: RequestContext,
  {kind, read, cursor, limit}: NotificationQuery,
): Promise<FeedRow[]> {
  const filter = and(
    kind && eq(notifications.kind, kind),
    read === undefined ? undefined : eq(notifications.read, read),
    isAfterSortKey([notifications.createdAt, notifications.id], 'desc', decodeCursor(instantCursorSchema, cursor)),
  );
  if (!filter) {
    return getFirstPageQuery(db).execute({userId: user.id, rowCount: limit + 1});
  }
  return db
    .select(feedColumns)
    .from(notifications)
    .where(and(eq(notifications.userId, user.id), filter))
    .orderBy(...feedOrder)
    .limit(limit + 1);
}

export async function listNotifications(
  context: RequestContext,
  query: NotificationQuery,
): Promise<Page<Notification>> {
  const rows = await selectFeedRows(context, query);
  return toPage(rows.map(toNotification), query.limit, notification => [notification.createdAt, notification.id]);
}

export async function summariseUnreadNotifications({db, user}: RequestContext): Promise<UnreadSummary> {
  return getFirstRow(await getUnreadSummaryQuery(db).execute({userId: user.id}));
}

export async function markMatchingNotificationsRead(
  context: RequestContext,
  condition: SQL | undefined,
): Promise<void> {
  const {db, user} = context;
  const [notification] = await db
    .update(notifications)
    .set({read: true})
    .where(and(eq(notifications.userId, user.id), not(notifications.read), condition))
    .returning({id: notifications.id});
  // One event is enough, because it makes the user's devices refetch the whole feed.
  if (notification) {
    publishEntityChange(context, [user.id], {entityType: 'notification', entityId: notification.id});
  }
}

export function markNotificationsRead(
  context: RequestContext,
  {notificationIds, createdUntil}: NotificationSelection,
): Promise<void> {
  return markMatchingNotificationsRead(
    context,
    and(
      notificationIds && isAnyId(notifications.id, notificationIds),
      createdUntil && lte(notifications.createdAt, createdUntil),
    ),
  );
}
