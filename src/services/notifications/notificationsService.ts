import type {CoreServices} from '../coreServices';
import type {SessionService} from '../sessionService';

export type NotificationsService = SessionService;

export function createNotificationsService(_coreServices: CoreServices): NotificationsService {
  return {};
}
