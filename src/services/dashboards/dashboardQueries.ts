import {queryOptions, type QueryKey} from '@tanstack/react-query';
import {
  getDashboard,
  getWidgetSeries,
  listDashboards,
  listPinnedWidgets,
  type Dashboard,
  type RangeName,
  type Widget,
  type WidgetSeries,
} from '../../api/generated';
import {fetchAllPages} from '../cache/paging';

/** Dashboards open on this range, and it is the one kept offline for pinned widgets. */
export const DEFAULT_RANGE: RangeName = '30d';

interface FetchOptions<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

export const pinnedWidgetsQueryOptions: FetchOptions<Widget[]> = {
  queryKey: ['dashboard', 'pinnedWidgets'],
  queryFn: async () => (await listPinnedWidgets()).items,
};

export function createDashboardQueryOptions(dashboardId: string): FetchOptions<Dashboard> {
  return {queryKey: ['dashboard', dashboardId], queryFn: () => getDashboard(dashboardId)};
}

/** The key holds the range's name instead of its dates, so that the cached series is found on a later day. */
export function createSeriesQueryOptions(
  {id, metricKey, type, aggregation}: Widget,
  range: RangeName,
): FetchOptions<WidgetSeries> {
  return {queryKey: ['metric', metricKey, id, type, aggregation, range], queryFn: () => getWidgetSeries(id, {range})};
}

export const dashboardsQueryOptions = queryOptions({
  queryKey: ['dashboard', 'list'],
  queryFn: () => fetchAllPages(listDashboards),
});
