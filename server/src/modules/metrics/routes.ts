import {receiveMultipart} from '../../http/multipart.ts';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {MAX_CSV_SIZE_BYTES} from '../../limits.ts';
import {createApiKey, listApiKeys, revokeApiKey} from './apiKeys.ts';
import {importPoints} from './import/importPoints.ts';
import {importFieldsSchema, importResultSchema} from './import/schemas.ts';
import {ingestionRoute} from './ingestionRoute.ts';
import {
  apiKeySchema,
  createdApiKeySchema,
  metricPointSchema,
  metricQuerySchema,
  metricSchema,
  newApiKeySchema,
  pointReferenceSchema,
} from './schemas.ts';
import {deleteMetric, deleteMetricPoint, listMetricPoints, listMetrics} from './service.ts';

export const metricRoutes = [
  ingestionRoute,
  defineRoute({
    method: 'get',
    path: '/admin/metrics',
    operationId: 'listMetrics',
    summary: "List the organisation's metrics by key",
    minimumRole: 'admin',
    query: metricQuerySchema,
    response: createPageSchema('MetricPage', metricSchema),
    handle: (context, {query}) => listMetrics(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/metrics/import',
    operationId: 'importMetricPoints',
    summary: 'Import the points of one metric from a CSV file',
    minimumRole: 'admin',
    multipartFields: importFieldsSchema,
    response: importResultSchema,
    handle: (context, {request}) =>
      receiveMultipart(request, {fieldsSchema: importFieldsSchema, maxSizeBytes: MAX_CSV_SIZE_BYTES}, upload =>
        importPoints(context, upload),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/metrics/:id',
    operationId: 'deleteMetric',
    summary: 'Delete a metric with all its points',
    minimumRole: 'admin',
    params: idParamsSchema,
    handle: (context, {params}) => deleteMetric(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/metrics/:id/points',
    operationId: 'listMetricPoints',
    summary: "List a metric's stored points, newest first",
    minimumRole: 'admin',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema('MetricPointPage', metricPointSchema),
    handle: (context, {params, query}) => listMetricPoints(context, params.id, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/metrics/:id/points',
    operationId: 'deleteMetricPoint',
    summary: 'Delete the point with this time and label',
    minimumRole: 'admin',
    params: idParamsSchema,
    query: pointReferenceSchema,
    handle: (context, {params, query}) => deleteMetricPoint(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/api-keys',
    operationId: 'listApiKeys',
    summary: 'List API keys, newest first',
    minimumRole: 'admin',
    query: pageQuerySchema,
    response: createPageSchema('ApiKeyPage', apiKeySchema),
    handle: (context, {query}) => listApiKeys(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api-keys',
    operationId: 'createApiKey',
    summary: 'Create an API key. Only this response holds its secret',
    minimumRole: 'admin',
    body: newApiKeySchema,
    status: 201,
    response: createdApiKeySchema,
    handle: (context, {body}) => createApiKey(context, body.name),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api-keys/:id/revoke',
    operationId: 'revokeApiKey',
    summary: 'Revoke an API key',
    minimumRole: 'admin',
    params: idParamsSchema,
    response: apiKeySchema,
    handle: (context, {params}) => revokeApiKey(context, params.id),
  }),
];
