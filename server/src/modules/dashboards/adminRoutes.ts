import {pageQuerySchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {getDashboard, listDashboards} from './queries.ts';
import {
  dashboardChangesSchema,
  dashboardPageSchema,
  dashboardSchema,
  newDashboardSchema,
  newWidgetSchema,
  widgetChangesSchema,
  widgetSchema,
} from './schemas.ts';
import {previewQuerySchema, seriesSchema} from './series/schemas.ts';
import {previewWidgetSeries} from './series/service.ts';
import {createDashboard, deleteDashboard, updateDashboard} from './service.ts';
import {createWidget, deleteWidget, updateWidget} from './widgets.ts';

export const adminDashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/dashboards',
    operationId: 'listAdminDashboards',
    summary: 'List all dashboards, whatever their audience',
    minimumRole: 'admin',
    query: pageQuerySchema,
    response: dashboardPageSchema,
    handle: (context, {query}) => listDashboards(context, 'organisation', query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/dashboards',
    operationId: 'createDashboard',
    summary: 'Create a dashboard',
    minimumRole: 'admin',
    body: newDashboardSchema,
    status: 201,
    response: dashboardSchema,
    handle: (context, {body}) => createDashboard(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/dashboards/:id',
    operationId: 'getAdminDashboard',
    summary: 'Get a dashboard, whatever its audience',
    minimumRole: 'admin',
    params: idParamsSchema,
    response: dashboardSchema,
    handle: (context, {params}) => getDashboard(context, 'organisation', params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/dashboards/:id',
    operationId: 'updateDashboard',
    summary: "Change a dashboard's title, audience or default widget order",
    minimumRole: 'admin',
    params: idParamsSchema,
    body: dashboardChangesSchema,
    response: dashboardSchema,
    handle: (context, {params, body}) => updateDashboard(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/dashboards/:id',
    operationId: 'deleteDashboard',
    summary: 'Delete a dashboard with its widgets. The points stay',
    minimumRole: 'admin',
    params: idParamsSchema,
    handle: (context, {params}) => deleteDashboard(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/dashboards/:id/widgets',
    operationId: 'createWidget',
    summary: 'Add a widget to the end of a dashboard',
    minimumRole: 'admin',
    params: idParamsSchema,
    body: newWidgetSchema,
    status: 201,
    response: widgetSchema,
    handle: (context, {params, body}) => createWidget(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/widgets/preview',
    operationId: 'previewWidgetSeries',
    summary: 'Get the points that a widget with these settings would show',
    minimumRole: 'admin',
    query: previewQuerySchema,
    response: seriesSchema,
    handle: (context, {query}) => previewWidgetSeries(context, query),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/widgets/:id',
    operationId: 'updateWidget',
    summary: 'Change a widget',
    minimumRole: 'admin',
    params: idParamsSchema,
    body: widgetChangesSchema,
    response: widgetSchema,
    handle: (context, {params, body}) => updateWidget(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/widgets/:id',
    operationId: 'deleteWidget',
    summary: 'Delete a widget. The points stay',
    minimumRole: 'admin',
    params: idParamsSchema,
    handle: (context, {params}) => deleteWidget(context, params.id),
  }),
];
