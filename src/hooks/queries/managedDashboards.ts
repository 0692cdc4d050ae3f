import {useInfiniteQuery, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  createDashboard,
  createWidget,
  deleteDashboard,
  deleteWidget,
  getAdminDashboard,
  listAdminDashboards,
  previewWidgetSeries,
  updateDashboard,
  updateWidget,
  type Dashboard,
  type DashboardSummary,
  type NewDashboard,
  type NewWidget,
  type PreviewWidgetSeriesParams,
  type Widget,
  type WidgetSeries,
} from '../../api/generated';
import {createPagedQueryOptions, type PagedQuery} from '../../services/cache/paging';
import {pickChangedFields} from '../../utils/changes';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export function useManagedDashboards(): PagedQuery<DashboardSummary> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['dashboard', 'managed'], cursor => listAdminDashboards({cursor})),
    ...ADMIN_QUERY_OPTIONS,
  });
}

export function useManagedDashboard(dashboardId: string): UseQueryResult<Dashboard> {
  return useQuery({
    ...ADMIN_QUERY_OPTIONS,
    queryKey: ['dashboard', 'managed', dashboardId],
    queryFn: () => getAdminDashboard(dashboardId),
  });
}

/** Sends the fields that differ from `dashboard`, or creates one when it is undefined. */
export function useSaveDashboard(dashboard: DashboardSummary | undefined): ServerMutation<Dashboard, NewDashboard> {
  return useServerMutation(
    'dashboard',
    fields =>
      dashboard
        ? updateDashboard(dashboard.id, pickChangedFields<NewDashboard>(dashboard, fields))
        : createDashboard(fields),
    {successMessage: dashboard ? 'Dashboard saved' : 'Dashboard created', isErrorHandled: true},
  );
}

export function useReorderWidgets(dashboardId: string): ServerMutation<Dashboard, string[]> {
  return useServerMutation('dashboard', widgetIds => updateDashboard(dashboardId, {widgetIds}));
}

export function useDeleteDashboard(dashboardId: string): ServerMutation<void> {
  return useServerMutation('dashboard', () => deleteDashboard(dashboardId), {
    successMessage: 'Dashboard deleted',
    isErrorHandled: true,
  });
}

/** Sends the fields that differ from `widget`, or creates one when it is undefined. */
export function useSaveWidget(dashboardId: string, widget: Widget | undefined): ServerMutation<Widget, NewWidget> {
  return useServerMutation(
    'dashboard',
    fields =>
      widget
        ? updateWidget(widget.id, pickChangedFields<NewWidget>(widget, fields))
        : createWidget(dashboardId, fields),
    {successMessage: widget ? 'Widget saved' : 'Widget added', isErrorHandled: true},
  );
}

export function useDeleteWidget(): ServerMutation<void, string> {
  return useServerMutation('dashboard', deleteWidget, {successMessage: 'Widget deleted', isErrorHandled: true});
}

export function useWidgetPreview(params: PreviewWidgetSeriesParams): UseQueryResult<WidgetSeries> {
  return useQuery({
    ...ADMIN_QUERY_OPTIONS,
    queryKey: ['metric', params.metricKey, 'preview', params],
    queryFn: () => previewWidgetSeries(params),
  });
}
