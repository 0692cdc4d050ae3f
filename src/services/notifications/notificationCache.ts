import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {
  Notification,
  NotificationPage,
  NotificationSelection,
  UnreadNotificationSummary,
} from '../../api/generated';

export const NOTIFICATION_LIST_KEY = ['notification', 'list'];
export const UNREAD_SUMMARY_KEY = ['notification', 'unread'];

type Feed = InfiniteData<NotificationPage>;

function isSelected({id, createdAt}: Notification, {notificationIds, createdUntil}: NotificationSelection): boolean {
  return (notificationIds?.includes(id) ?? true) && createdAt <= (createdUntil ?? createdAt);
}

function countCachedUnread(queryClient: QueryClient, selection: NotificationSelection): number {
  const unreadIds = queryClient
    .getQueriesData<Feed>({queryKey: NOTIFICATION_LIST_KEY})
    .flatMap(([, feed]) => feed?.pages.flatMap(page => page.items) ?? [])
    .filter(notification => !notification.read && isSelected(notification, selection))
    .map(notification => notification.id);
  return new Set(unreadIds).size;
}

/** Shows `selection` as read in the feeds and on the bell, before the server has been told. */
export function markCachedNotificationsRead(queryClient: QueryClient, selection: NotificationSelection): void {
  const markedCount = selection.notificationIds ? countCachedUnread(queryClient, selection) : Infinity;
  queryClient.setQueryData<UnreadNotificationSummary>(
    UNREAD_SUMMARY_KEY,
    summary => summary && {...summary, unreadCount: Math.max(0, summary.unreadCount - markedCount)},
  );

  const markPage = (page: NotificationPage): NotificationPage => ({
    ...page,
    items: page.items.map(item => (isSelected(item, selection) ? {...item, read: true} : item)),
  });
  queryClient.setQueriesData<Feed>(
    {queryKey: NOTIFICATION_LIST_KEY},
    feed => feed && {...feed, pages: feed.pages.map(markPage)},
  );
}
