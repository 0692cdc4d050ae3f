import {QueriesObserver, QueryObserver, type QueryClient} from '@tanstack/react-query';
import type {Widget} from '../../api/generated';
import type {Unsubscribe} from '../../types/nativeServices';
import {
  createDashboardQueryOptions,
  createSeriesQueryOptions,
  DEFAULT_RANGE,
  pinnedWidgetsQueryOptions,
} from './dashboardQueries';

/** Keeps the queries of pinned widgets active without a screen, so that they are refetched, stored and never evicted. */
export function observePinnedWidgets(queryClient: QueryClient): Unsubscribe {
  const listObserver = new QueryObserver(queryClient, pinnedWidgetsQueryOptions);
  const widgetsObserver = new QueriesObserver(queryClient, []);

  function observeWidgets(widgets: Widget[] = []): void {
    const dashboardIds = [...new Set(widgets.map(widget => widget.dashboardId))];
    widgetsObserver.setQueries([
      ...dashboardIds.map(createDashboardQueryOptions),
      ...widgets.map(widget => createSeriesQueryOptions(widget, DEFAULT_RANGE)),
    ]);
  }

  const subscriptions = [widgetsObserver.subscribe(() => {}), listObserver.subscribe(({data}) => observeWidgets(data))];
  observeWidgets(listObserver.getCurrentResult().data);
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
