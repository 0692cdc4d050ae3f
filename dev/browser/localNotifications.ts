import type {LocalNotifications, NotificationPermission} from '../../src/types/nativeServices';

const pressListeners = new Set<(url: string) => void>();
const displayedNotifications: Notification[] = [];

async function getPermission(): Promise<NotificationPermission> {
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const browserLocalNotifications: LocalNotifications = {
  getPermission,
  requestPermission: () => Notification.requestPermission().then(getPermission),
  openSettings: async () => window.alert("In the preview, allow notifications in the browser's site settings."),
  async displayNotification({id, title, body, url}) {
    const notification = new Notification(title, {body, tag: id});
    notification.addEventListener('click', () => {
      window.focus();
      pressListeners.forEach(listener => listener(url));
    });
    displayedNotifications.push(notification);
  },
  cancelAllNotifications: async () => displayedNotifications.splice(0).forEach(notification => notification.close()),
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
  // Opening the preview with ?link=portico://… stands for a press that launches the app.
  getInitialUrl: async () => new URLSearchParams(window.location.search).get('link'),
};
