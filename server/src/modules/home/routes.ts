import {defineRoute} from '../../http/route.ts';
import {homeSchema} from './schemas.ts';
import {getHome} from './service.ts';

export const homeRoutes = [
  defineRoute({
    method: 'get',
    path: '/home',
    operationId: 'getHome',
    summary: "Get the caller's counts, pinned widgets, due tasks and next event",
    response: homeSchema,
    handle: context => getHome(context),
  }),
];
