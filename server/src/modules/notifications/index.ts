import type {ServerModule} from '../serverModule.ts';
import {notificationRoutes} from './routes.ts';
import {scheduleUnreadEmailsJob, sendUnreadEmailJob} from './unreadEmail.ts';

export const notificationsModule: ServerModule = {
  routes: notificationRoutes,
  jobs: [scheduleUnreadEmailsJob, sendUnreadEmailJob],
};
