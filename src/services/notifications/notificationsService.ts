import {markNotificationsRead, type Notification, type NotificationSelection} from '../../api/generated';
import {useLockStore} from '../../stores/useLockStore';
import {useVisibleChannelStore} from '../../stores/useVisibleChannelStore';
import type {Unsubscribe} from '../../types/nativeServices';
import {formatLink, getNotificationTarget} from '../../utils/links';
import {describeNotification} from '../../utils/notificationLabels';
import {refreshQueries} from '../cache/refreshQueries';
import type {CoreServices} from '../coreServices';
import {defineOutboxKind} from '../outbox/types';
import type {SessionService} from '../sessionService';
import {markCachedNotificationsRead} from './notificationCache';
import {createSocketPushGateway} from './socketPushGateway';

const NOTIFICATION_READ_KIND = defineOutboxKind<NotificationSelection>('notification_read');
const LOCKED_APP_TEXT = {title: 'New notification', body: 'Unlock Portico to read it.'};

export interface NotificationsService extends SessionService {
  /** A queued write. */
  markRead(selection: NotificationSelection): void;
}

export function createNotificationsService(coreServices: CoreServices): NotificationsService {
  const {nativeServices, preferences, queryClient, realtime, outbox} = coreServices;
  const {localNotifications, pushGateway = createSocketPushGateway(realtime)} = nativeServices;
  let subscriptions: Unsubscribe[] = [];
  let isRegistered = false;

  const refreshNotifications = (): void => void refreshQueries(queryClient, ['notification']);

  /** The system's question comes with the first notification, when its purpose is plain. */
  async function ensurePermission(): Promise<boolean> {
    const permission = await localNotifications.getPermission();
    const canRequest = permission === 'undetermined' && !useLockStore.getState().isLocked;
    return (canRequest ? await localNotifications.requestPermission() : permission) === 'granted';
  }

  async function displayAlert(notification: Notification): Promise<void> {
    const isOnScreen = notification.channelId && notification.channelId === useVisibleChannelStore.getState().channelId;
    if (isOnScreen || !(await ensurePermission())) {
      return;
    }
    const {id} = notification;
    await localNotifications.displayNotification({
      id,
      url: formatLink({target: getNotificationTarget(notification), notificationId: id}),
      ...(useLockStore.getState().isLocked ? LOCKED_APP_TEXT : describeNotification(notification)),
    });
  }

  function receiveNotification(notification: Notification): void {
    refreshNotifications();
    void displayAlert(notification);
  }

  /** After a failure, the next connect tries again. */
  async function registerDevice(): Promise<void> {
    isRegistered ||= await pushGateway.register(preferences.getInstallationId()).then(
      () => true,
      () => false,
    );
  }

  outbox.registerHandler(NOTIFICATION_READ_KIND, {
    sendEntry: ({payload}) => markNotificationsRead(payload).then(refreshNotifications),
  });

  return {
    markRead(selection) {
      outbox.enqueueEntry(NOTIFICATION_READ_KIND, {queueKey: 'notification_read', payload: selection});
      markCachedNotificationsRead(queryClient, selection);
    },
    start() {
      isRegistered = false;
      subscriptions = [pushGateway.onMessage(receiveNotification), realtime.onConnect(registerDevice)];
    },
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
    clearData: () => localNotifications.cancelAllNotifications(),
  };
}
