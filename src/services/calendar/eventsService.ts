import type {CoreServices} from '../coreServices';
import type {SessionService} from '../sessionService';

export type EventsService = SessionService;

export function createEventsService(_coreServices: CoreServices): EventsService {
  return {};
}
