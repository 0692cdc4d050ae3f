import {queryOptions, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {summariseUnreadNotifications, type Notification} from '../../api/generated';
import type {DerivedList} from '../../services/cache/paging';
import {UNREAD_SUMMARY_KEY} from '../../services/notifications/notificationCache';
import {getNotificationsQueryOptions, type NotificationFilter} from '../../services/notifications/notificationQueries';
import {useAppServices} from '../useAppServices';
import {useIsOnline} from '../useIsOnline';

const unreadSummaryQueryOptions = queryOptions({
  queryKey: UNREAD_SUMMARY_KEY,
  queryFn: () => summariseUnreadNotifications(),
});

/** Offline, `filter` is applied to the cached unfiltered feed. */
export function useNotifications(filter: NotificationFilter): DerivedList<Notification> {
  const isOnline = useIsOnline();
  const feedQuery = useInfiniteQuery(getNotificationsQueryOptions(isOnline ? filter : {}));
  const matchesFilter = ({kind, read}: Notification): boolean =>
    kind === (filter.kind ?? kind) && read === (filter.read ?? read);
  return isOnline ? feedQuery : {...feedQuery, data: feedQuery.data?.filter(matchesFilter)};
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
