import type {LocalNotifications} from '../../src/types/nativeServices';

export const browserLocalNotifications: LocalNotifications = {
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
  openSettings: async () => {},
  displayNotification: async () => {},
  cancelAllNotifications: async () => {},
  onPress: () => () => {},
  getInitialUrl: async () => null,
};
