import type {CoreServices} from '../coreServices';
import type {SessionService} from '../sessionService';

export type TasksService = SessionService;

export function createTasksService(_coreServices: CoreServices): TasksService {
  return {};
}
