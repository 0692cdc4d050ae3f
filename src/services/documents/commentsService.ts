import type {CoreServices} from '../coreServices';
import type {SessionService} from '../sessionService';

export type CommentsService = SessionService;

export function createCommentsService(_coreServices: CoreServices): CommentsService {
  return {};
}
