import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {listNotifications, markNotificationsRead, summariseUnreadNotifications} from './feed.ts';
import {registerPushToken} from './pushToken.ts';
import {
  notificationQuerySchema,
  notificationSchema,
  notificationSelectionSchema,
  pushRegistrationSchema,
  unreadSummarySchema,
} from './schemas.ts';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    query: notificationQuerySchema,
    response: createPageSchema('NotificationPage', notificationSchema),
    handle: (context, {query}) => listNotifications(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread',
    operationId: 'summariseUnreadNotifications',
    summary: "Count the caller's unread notifications",
    response: unreadSummarySchema,
    handle: context => summariseUnreadNotifications(context),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: "Mark the selected notifications as read, or all of the caller's with an empty body",
    body: notificationSelectionSchema,
    handle: (context, {body}) => markNotificationsRead(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/notifications/push-token',
    operationId: 'registerPushToken',
    summary: "Store the push token of the caller's device",
    body: pushRegistrationSchema,
    handle: (context, {body}) => registerPushToken(context, body.pushToken),
  }),
];
