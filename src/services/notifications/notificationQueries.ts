import {listNotifications, type ListNotificationsParams, type Notification} from '../../api/generated';
import {createPagedQueryOptions, type PagedQueryOptions} from '../cache/paging';
import {NOTIFICATION_LIST_KEY} from './notificationCache';

export type NotificationFilter = Pick<ListNotificationsParams, 'kind' | 'read'>;

export function getNotificationsQueryOptions(filter: NotificationFilter = {}): PagedQueryOptions<Notification> {
  return createPagedQueryOptions([...NOTIFICATION_LIST_KEY, filter], cursor => listNotifications({...filter, cursor}));
}
