import {useFirstStepsStore} from '../stores/useFirstStepsStore';
import type {CoreServices} from './coreServices';
import {createUploads, type Uploads} from './documents/uploads';
import {createChatService, type ChatService} from './chat/chatService';
import {createCommentsService, type CommentsService} from './documents/commentsService';
import {createDashboardsService, type DashboardsService} from './dashboards/dashboardsService';
import {createEventsService, type EventsService} from './calendar/eventsService';
import {createNotificationsService, type NotificationsService} from './notifications/notificationsService';
import {createOfflineFilesService, type OfflineFilesService} from './offline/offlineFilesService';
import {createPrefetchService} from './prefetch/prefetchService';
import type {SessionService} from './sessionService';
import {persistStore} from './storage/persistStore';
import {createTasksService, type TasksService} from './tasks/tasksService';

/** Each of these is a `SessionService`. */
export interface FeatureServices {
  chat: ChatService;
  comments: CommentsService;
  dashboards: DashboardsService;
  events: EventsService;
  firstSteps: SessionService;
  notifications: NotificationsService;
  offlineFiles: OfflineFilesService;
  prefetch: SessionService;
  tasks: TasksService;
  uploads: Uploads;
}

export function createFeatureServices(coreServices: CoreServices): FeatureServices {
  return {
    chat: createChatService(coreServices),
    comments: createCommentsService(coreServices),
    dashboards: createDashboardsService(coreServices),
    events: createEventsService(coreServices),
    firstSteps: persistStore(coreServices.nativeServices, 'first-steps', useFirstStepsStore),
    notifications: createNotificationsService(coreServices),
    offlineFiles: createOfflineFilesService(coreServices),
    prefetch: createPrefetchService(coreServices),
    tasks: createTasksService(coreServices),
    // Starts after `chat` has loaded the drafts, because it removes the files that nothing refers to.
    uploads: createUploads(coreServices),
  };
}
