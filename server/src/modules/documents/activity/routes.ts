import {createPageSchema, pageQuerySchema} from '../../../http/pagination.ts';
import {defineRoute} from '../../../http/route.ts';
import {idParamsSchema} from '../../../http/schemas.ts';
import {activitySchema} from './schemas.ts';
import {listActivity} from './service.ts';

export const activityRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents/:id/activity',
    operationId: 'listDocumentActivity',
    summary: "List a document's audit entries, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema('DocumentActivityPage', activitySchema),
    handle: (context, {params, query}) => listActivity(context, params.id, query),
  }),
];
