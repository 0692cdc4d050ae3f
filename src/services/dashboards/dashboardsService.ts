import {saveDashboardLayout, type Dashboard, type LayoutChanges, type Widget} from '../../api/generated';
import {useConnectionStore} from '../../stores/useConnectionStore';
import {useOutboxStore} from '../../stores/useOutboxStore';
import type {Unsubscribe} from '../../types/nativeServices';
import {applyLayout, listVisibleWidgets, replacePinnedWidgets} from '../../utils/dashboardLayout';
import type {CoreServices} from '../coreServices';
import {defineOutboxKind} from '../outbox/types';
import type {SessionService} from '../sessionService';
import {createDashboardQueryOptions, pinnedWidgetsQueryOptions} from './dashboardQueries';
import {observePinnedWidgets} from './observePinnedWidgets';
import {subscribeToMetricUpdates} from './subscribeToMetricUpdates';

export interface LayoutPayload {
  dashboardId: string;
  layout: LayoutChanges;
  /** Lets Home show the change before it is sent. */
  pinnedWidgets: Widget[];
}

export const LAYOUT_KIND = defineOutboxKind<LayoutPayload>('dashboard_layout');

export interface DashboardsService extends SessionService {
  /** Queues the layout of `dashboard` with `changes` applied. */
  changeLayout(dashboard: Dashboard, changes: Partial<LayoutChanges>): void;
}

export function createDashboardsService(coreServices: CoreServices): DashboardsService {
  const {outbox, queryClient} = coreServices;
  let subscriptions: Unsubscribe[] = [];

  outbox.registerHandler(LAYOUT_KIND, {
    async sendEntry({payload}, signal) {
      const layout = await saveDashboardLayout(payload.dashboardId, payload.layout);
      if (signal.aborted) {
        return;
      }
      queryClient.setQueryData<Dashboard>(
        createDashboardQueryOptions(payload.dashboardId).queryKey,
        dashboard => dashboard && {...dashboard, layout},
      );
      queryClient.setQueryData<Widget[]>(
        pinnedWidgetsQueryOptions.queryKey,
        widgets => widgets && replacePinnedWidgets(widgets, payload),
      );
      // Replaces any fetch in progress, which may predate the save.
      void queryClient.invalidateQueries({queryKey: ['dashboard']});
    },
  });

  /** Each entry holds the whole layout. One that may be in transit stays, so that it cannot overtake its successor. */
  function discardSupersededEntries(queueKey: string): void {
    const earlierEntries = useOutboxStore
      .getState()
      .entries.filter(entry => entry.queueKey === queueKey)
      .slice(0, -1);
    const entryInTransit =
      useConnectionStore.getState().isOnline && earlierEntries.find(({status}) => status === 'pending');
    earlierEntries.filter(entry => entry !== entryInTransit).forEach(entry => outbox.discardEntry(entry.clientId));
  }

  return {
    changeLayout(dashboard, changes) {
      const changedDashboard = applyLayout(dashboard, changes);
      const {id: dashboardId, title, layout} = changedDashboard;
      const pinnedWidgets = listVisibleWidgets(changedDashboard).filter(({id}) => layout.pinnedWidgetIds.includes(id));
      const queueKey = `layout:${dashboardId}`;
      outbox.enqueueEntry(LAYOUT_KIND, {
        queueKey,
        title: `Customise ${title}`,
        payload: {dashboardId, layout, pinnedWidgets},
      });
      discardSupersededEntries(queueKey);
    },
    start() {
      subscriptions = [subscribeToMetricUpdates(coreServices), observePinnedWidgets(queryClient)];
    },
    stop() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    },
  };
}
