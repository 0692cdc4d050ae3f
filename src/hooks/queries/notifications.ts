import {queryOptions, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {
  listNotifications,
  summariseUnreadNotifications,
  type ListNotificationsParams,
  type Notification,
} from '../../api/generated';
import {NOTIFICATION_LIST_KEY, UNREAD_SUMMARY_KEY} from '../../services/notifications/notificationCache';
import {useAppServices} from '../useAppServices';
import {createPagedQueryOptions, type PagedQuery, type PagedQueryOptions} from './paging';

export type NotificationFilter = Pick<ListNotificationsParams, 'kind' | 'read'>;

const unreadSummaryQueryOptions = queryOptions({
  queryKey: UNREAD_SUMMARY_KEY,
  queryFn: () => summariseUnreadNotifications(),
});

export function getNotificationsQueryOptions(filter: NotificationFilter = {}): PagedQueryOptions<Notification> {
  return createPagedQueryOptions([...NOTIFICATION_LIST_KEY, filter], cursor => listNotifications({...filter, cursor}));
}

export function useNotifications(filter: NotificationFilter): PagedQuery<Notification> {
  return useInfiniteQuery(getNotificationsQueryOptions(filter));
}

export function useUnreadNotificationCount(): number {
  return useQuery(unreadSummaryQueryOptions).data?.unreadCount ?? 0;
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
