import {and, count, desc, eq, getTableColumns, lte, max, not, sql, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {getFirstRow, isAnyId} from '../../db/queries.ts';
import {notifications, type NotificationRow} from '../../db/schema/notifications.ts';
import {decodeCursor, instantCursorSchema, isAfterPlaceholders, toPage, type Page} from '../../http/pagination.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {NOTIFICATION_REASONS} from './reasons.ts';
import type {Notification, NotificationQuery, NotificationSelection, UnreadSummary} from './schemas.ts';

type FeedRow = NotificationRow & {actorName: string};

const feedColumns = {
  ...getTableColumns(notifications),
  actorName: sql<string>`(select name from users where users.id = notifications.actor_id)`,
};

const selectFeedRows = defineFilteredQuery<FeedRow>(
  'select_notifications',
  {
    kind: eq(notifications.kind, sql.placeholder('kind')),
    isRead: sql`${notifications.read}`,
    // Not a comparison with a placeholder, which would rule out the partial index.
    isUnread: not(notifications.read),
    lastId: isAfterPlaceholders({lastCreatedAt: notifications.createdAt, lastId: notifications.id}, 'desc'),
  },
  (db, condition) =>
    db
      .select(feedColumns)
      .from(notifications)
      .where(and(eq(notifications.userId, sql.placeholder('userId')), condition))
      .orderBy(desc(notifications.createdAt), desc(notifications.id))
      .limit(sql.placeholder('limit')),
);

const getUnreadSummaryQuery = definePreparedQuery(db =>
  db
    .select({unreadCount: count(), newestCreatedAt: max(notifications.createdAt)})
    .from(notifications)
    .where(and(eq(notifications.userId, sql.placeholder('userId')), not(notifications.read)))
    .prepare('summarise_unread_notifications'),
);

export function toNotification(row: FeedRow): Notification {
  return {targetType: NOTIFICATION_REASONS[row.reason].targetType, ...row};
}

export async function listNotifications(
  {db, user}: RequestContext,
  {kind, read, cursor, limit}: NotificationQuery,
): Promise<Page<Notification>> {
  const [lastCreatedAt, lastId] = decodeCursor(instantCursorSchema, cursor) ?? [];
  const rows = await selectFeedRows(db, {
    userId: user.id,
    kind,
    isRead: read === true || undefined,
    isUnread: read === false || undefined,
    lastCreatedAt,
    lastId,
    limit: limit + 1,
  });
  return toPage(rows.map(toNotification), limit, notification => [notification.createdAt, notification.id]);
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
