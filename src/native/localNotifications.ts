import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {THEME_COLORS} from '../config/theme';
import type {LocalNotifications, NotificationPermission} from '../types/nativeServices';
import {keyValueStorage} from './keyValueStorage';

const ANDROID_CHANNEL = {id: 'activity', name: 'Messages and activity', importance: AndroidImportance.HIGH};
const PERMISSION_STORE_ID = 'notification-permission';
const WAS_REQUESTED_KEY = 'wasRequested';

const pressListeners = new Set<(url: string) => void>();
// With iOS scenes the library reports the press that launched the app only as an event, which may precede every listener.
let undeliveredUrl: string | null = null;

function getNotificationUrl(notification?: Notification): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

async function handleEvent({type, detail}: Event): Promise<void> {
  const url = getNotificationUrl(detail.notification);
  if (type === EventType.PRESS && url) {
    undeliveredUrl = pressListeners.size === 0 ? url : null;
    pressListeners.forEach(listener => listener(url));
  }
}

/** Android delivers a press before any component has mounted, so the entry point calls this. */
export function listenForNotificationPresses(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

function toPermission({authorizationStatus}: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android renders a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export const localNotifications: LocalNotifications = {
  async getPermission() {
    const permission = toPermission(await notifee.getNotificationSettings());
    // Android reports a permission that was never requested as denied.
    const wasRequested = keyValueStorage.openStore(PERMISSION_STORE_ID).getItem(WAS_REQUESTED_KEY) !== null;
    return Platform.OS === 'android' && permission === 'denied' && !wasRequested ? 'undetermined' : permission;
  },

  async requestPermission() {
    const settings = await notifee.requestPermission();
    keyValueStorage.openStore(PERMISSION_STORE_ID).setItem(WAS_REQUESTED_KEY, 'true');
    return toPermission(settings);
  },

  openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),

  async displayNotification({id, title, body, url}) {
    await notifee.createChannel(ANDROID_CHANNEL);
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: {url},
      ios: {sound: 'default'},
      android: {
        channelId: ANDROID_CHANNEL.id,
        smallIcon: 'ic_notification',
        color: THEME_COLORS.light.brand,
        pressAction: {id: 'default'},
      },
    });
  },

  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },

  async getInitialUrl() {
    const initialNotification = await notifee.getInitialNotification();
    const url = undeliveredUrl ?? getNotificationUrl(initialNotification?.notification);
    undeliveredUrl = null;
    return url;
  },
};
