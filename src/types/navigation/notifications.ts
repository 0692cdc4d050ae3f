export type NotificationStackParams = {
  Notifications: undefined;
};
