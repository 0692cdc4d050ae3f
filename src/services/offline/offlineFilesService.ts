import type {CoreServices} from '../coreServices';
import type {SessionService} from '../sessionService';

export type OfflineFilesService = SessionService;

export function createOfflineFilesService(_coreServices: CoreServices): OfflineFilesService {
  return {};
}
