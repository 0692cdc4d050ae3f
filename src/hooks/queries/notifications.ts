import {queryOptions, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {summariseUnreadNotifications, type Notification} from '../../api/generated';
import type {PagedQuery} from '../../services/cache/paging';
import {UNREAD_SUMMARY_KEY} from '../../services/notifications/notificationCache';
import {getNotificationsQueryOptions, type NotificationFilter} from '../../services/notifications/notificationQueries';
import {useAppServices} from '../useAppServices';

const unreadSummaryQueryOptions = queryOptions({
  queryKey: UNREAD_SUMMARY_KEY,
  queryFn: () => summariseUnreadNotifications(),
});

export function useNotifications(filter: NotificationFilter): PagedQuery<Notification> {
  return useInfiniteQuery(getNotificationsQueryOptions(filter));
}

export function useUnreadNotificationCount(initialCount = 0): number {
  return useQuery(unreadSummaryQueryOptions).data?.unreadCount ?? initialCount;
}

/** Covers only what this device knows of, so that a marker sent after a day offline hides nothing newer. */
export function useMarkAllNotificationsRead(): () => void {
  const {notifications} = useAppServices();
  const createdUntil = useQuery(unreadSummaryQueryOptions).data?.newestCreatedAt;
  return () => {
    if (createdUntil) {
      notifications.markRead({createdUntil});
    }
  };
}
