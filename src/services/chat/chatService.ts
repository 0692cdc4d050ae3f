import type {CoreServices} from '../coreServices';
import type {SessionService} from '../sessionService';

export type ChatService = SessionService;

export function createChatService(_coreServices: CoreServices): ChatService {
  return {};
}
