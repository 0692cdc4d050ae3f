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
  /** Added to the OpenAPI components under these names. */
  socketPayloadSchemas?: Record<string, z.ZodType>;
  onStart?(dependencies: Dependencies): Promise<void>;
}
