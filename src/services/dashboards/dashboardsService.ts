import type {CoreServices} from '../coreServices';
import type {SessionService} from '../sessionService';

export type DashboardsService = SessionService;

export function createDashboardsService(_coreServices: CoreServices): DashboardsService {
  return {};
}
