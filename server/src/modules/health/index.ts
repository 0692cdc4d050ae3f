import {sql} from 'drizzle-orm';
import {z} from 'zod';
import {ApiError} from '../../http/ApiError.ts';
import {definePublicRoute} from '../../http/route.ts';
import type {ServerModule} from '../serverModule.ts';

const healthRoute = definePublicRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Report whether the server can reach its database',
  response: z.object({status: z.string()}).meta({id: 'Health'}),
  async handle({db}) {
    try {
      await db.execute(sql`select 1`);
    } catch (cause) {
      throw new ApiError('service_unavailable', 'database is unavailable', {cause});
    }
    return {status: 'ok'};
  },
});

export const healthModule: ServerModule = {routes: [healthRoute]};
