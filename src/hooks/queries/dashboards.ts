import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import type {Dashboard, DashboardSummary, RangeName, Widget, WidgetSeries} from '../../api/generated';
import {
  createDashboardQueryOptions,
  createSeriesQueryOptions,
  dashboardsQueryOptions,
  DEFAULT_RANGE,
  pinnedWidgetsQueryOptions,
} from '../../services/dashboards/dashboardQueries';
import {LAYOUT_KIND, type LayoutPayload} from '../../services/dashboards/dashboardsService';
import type {OutboxEntry} from '../../stores/useOutboxStore';
import {applyLayout, replacePinnedWidgets} from '../../utils/dashboardLayout';
import {formatDayAndTime} from '../../utils/dates';
import {useIsOnline} from '../useIsOnline';
import {useOutboxEntries} from '../useOutboxEntries';

export function useDashboards(): UseQueryResult<DashboardSummary[]> {
  return useQuery(dashboardsQueryOptions);
}

export function useUnsentLayout(dashboardId: string): OutboxEntry<LayoutPayload> | undefined {
  return useOutboxEntries(LAYOUT_KIND, payload => payload.dashboardId === dashboardId).at(-1);
}

/** The layout includes unsent changes. Without `dashboardId` nothing is fetched. */
export function useDashboard(dashboardId = ''): UseQueryResult<Dashboard> {
  const unsentLayout = useUnsentLayout(dashboardId)?.payload.layout;
  return useQuery({
    ...createDashboardQueryOptions(dashboardId),
    enabled: dashboardId !== '',
    select: dashboard => applyLayout(dashboard, unsentLayout ?? {}),
  });
}

/** Includes unsent changes. */
export function usePinnedWidgets(): UseQueryResult<Widget[]> {
  const unsentPayloads = useOutboxEntries(LAYOUT_KIND).map(entry => entry.payload);
  return useQuery({
    ...pinnedWidgetsQueryOptions,
    select: widgets => unsentPayloads.reduce(replacePinnedWidgets, widgets),
  });
}

export function useWidgetSeries(widget: Widget, range: RangeName): UseQueryResult<WidgetSeries> {
  return useQuery(createSeriesQueryOptions(widget, range));
}

/** While offline, returns the `offlineNote` that says when the oldest of the widgets' values was fetched. */
export function useLastUpdatedNote(widgets: Widget[] = [], range = DEFAULT_RANGE): string | undefined {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const fetchTimes = widgets
    .map(widget => queryClient.getQueryState(createSeriesQueryOptions(widget, range).queryKey)?.dataUpdatedAt ?? 0)
    .filter(fetchTime => fetchTime > 0);
  if (isOnline || fetchTimes.length === 0) {
    return undefined;
  }
  const timeLabel = formatDayAndTime(new Date(Math.min(...fetchTimes)));
  return `Last updated ${timeLabel.charAt(0).toLowerCase()}${timeLabel.slice(1)}`;
}
