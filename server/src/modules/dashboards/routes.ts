import {createPageSchema, pageQuerySchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {getDashboard, listDashboards, listPinnedWidgets} from './queries.ts';
import {saveLayout} from './saveLayout.ts';
import {dashboardPageSchema, dashboardSchema, layoutChangesSchema, layoutSchema, widgetSchema} from './schemas.ts';
import {periodQuerySchema, seriesSchema} from './series/schemas.ts';
import {getWidgetSeries} from './series/service.ts';

export const dashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/dashboards',
    operationId: 'listDashboards',
    summary: 'List the dashboards whose audience the caller is in',
    query: pageQuerySchema,
    response: dashboardPageSchema,
    handle: (context, {query}) => listDashboards(context, 'audience', query),
  }),
  defineRoute({
    method: 'get',
    path: '/dashboards/:id',
    operationId: 'getDashboard',
    summary: "Get a dashboard with its widgets and the caller's layout",
    params: idParamsSchema,
    response: dashboardSchema,
    handle: (context, {params}) => getDashboard(context, 'audience', params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/dashboards/:id/layout',
    operationId: 'saveDashboardLayout',
    summary: "Replace the caller's layout. Ids that are not widgets of the dashboard are dropped",
    params: idParamsSchema,
    body: layoutChangesSchema,
    response: layoutSchema,
    handle: (context, {params, body}) => saveLayout(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/widgets/pinned',
    operationId: 'listPinnedWidgets',
    summary: "List all of the caller's pinned widgets, in one page",
    response: createPageSchema('WidgetPage', widgetSchema),
    handle: async context => ({items: await listPinnedWidgets(context), nextCursor: null}),
  }),
  defineRoute({
    method: 'get',
    path: '/widgets/:id/points',
    operationId: 'getWidgetSeries',
    summary: "Get a widget's points, aggregated over whole days of the organisation's time zone",
    params: idParamsSchema,
    query: periodQuerySchema,
    response: seriesSchema,
    handle: (context, {params, query}) => getWidgetSeries(context, params.id, query),
  }),
];
