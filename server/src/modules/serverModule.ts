import type {z} from 'zod';
import type {Command} from '../command.ts';
import type {Dependencies} from '../context.ts';
import type {Route} from '../http/route.ts';
import type {Job} from '../jobs/job.ts';
import type {SocketHandler} from '../realtime/connections.ts';

/** What a feature contributes to the server. */
export interface ServerModule {
  routes?: Route[];
  jobs?: Job[];
  commands?: Command[];
  socketHandlers?: SocketHandler[];
  /** OpenAPI components that no route declares, such as socket payloads, by name. */
  componentSchemas?: Record<string, z.ZodType>;
  onStart?(dependencies: Dependencies): Promise<void>;
}
