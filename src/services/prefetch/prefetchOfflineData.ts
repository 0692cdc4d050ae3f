import {addMonths} from 'date-fns/addMonths';
import type {CurrentUser, Widget} from '../../api/generated';
import {useWorkspaceStore} from '../../stores/useWorkspaceStore';
import {listVisibleWidgets} from '../../utils/dashboardLayout';
import {MAX_STORED_PAGE_COUNT} from '../cache/storedQuery';
import {getMonthEventsQueryOptions} from '../calendar/eventQueries';
import {channelsQueryOptions, getChannelMembersQueryOptions, getThreadQueryOptions} from '../chat/chatQueries';
import type {Thread} from '../chat/thread';
import {getThreadKey} from '../chat/threadCache';
import {
  createDashboardQueryOptions,
  createSeriesQueryOptions,
  dashboardsQueryOptions,
  DEFAULT_RANGE,
} from '../dashboards/dashboardQueries';
import {
  getUsersQueryOptions,
  getWorkspaceMembersQueryOptions,
  workspacesQueryOptions,
} from '../directory/directoryQueries';
import {getFolderDocumentsQueryOptions, getFolderTreeQueryOptions} from '../documents/documentQueries';
import {getNotificationsQueryOptions} from '../notifications/notificationQueries';
import {getOrdersQueryOptions} from '../purchaseOrders/orderQueries';
import {getTasksQueryOptions} from '../tasks/taskQueries';
import type {QueryLoader} from './queryLoader';

export const MAX_CHANNEL_COUNT = 20;
const MAX_WORKSPACE_COUNT = 10;
const MAX_DASHBOARD_COUNT = 10;
const MAX_WIDGET_COUNT = 24;

async function prefetchPersonalLists(loader: QueryLoader, {id, capabilities}: CurrentUser): Promise<void> {
  await loader.loadPages(getTasksQueryOptions({assigneeId: id}));
  await loader.loadPages(getMonthEventsQueryOptions(new Date()));
  await loader.loadPages(getNotificationsQueryOptions());
  await loader.loadPages(getOrdersQueryOptions(capabilities.canDecideOrders ? 'to_approve' : 'requested', id));
  await loader.loadPages(getTasksQueryOptions({creatorId: id}));
  await loader.loadPages(getMonthEventsQueryOptions(addMonths(new Date(), 1)));
}

async function prefetchChannels(loader: QueryLoader): Promise<void> {
  const channels = (await loader.loadQuery(channelsQueryOptions))?.slice(0, MAX_CHANNEL_COUNT) ?? [];
  for (const channel of channels) {
    const thread = loader.getCachedData<Thread>(getThreadKey(channel.id));
    if (!thread || thread.changeSequence < channel.lastChangeSequence) {
      await loader.loadQuery({...getThreadQueryOptions(channel), staleTime: 0});
    }
  }
  for (const channel of channels) {
    await loader.loadPages(getChannelMembersQueryOptions(channel.id));
  }
}

async function prefetchWorkspaces(loader: QueryLoader): Promise<void> {
  const {selectedWorkspaceId} = useWorkspaceStore.getState();
  const workspaces = ((await loader.loadQuery(workspacesQueryOptions)) ?? [])
    .filter(workspace => workspace.isMember)
    .filter((workspace, index) => index < MAX_WORKSPACE_COUNT || workspace.id === selectedWorkspaceId);
  await loader.loadPages(getUsersQueryOptions({}), MAX_STORED_PAGE_COUNT);
  for (const {id, rootFolderId} of workspaces) {
    await loader.loadQuery(getFolderTreeQueryOptions(id));
    await loader.loadPages(getFolderDocumentsQueryOptions(rootFolderId));
    await loader.loadPages(getWorkspaceMembersQueryOptions(id));
  }
}

/** Pinned widgets are not subject to the limits here: `observePinnedWidgets` keeps all of them current. */
async function prefetchDashboards(loader: QueryLoader): Promise<void> {
  const summaries = (await loader.loadQuery(dashboardsQueryOptions)) ?? [];
  const widgets: Widget[] = [];
  for (const {id} of summaries.slice(0, MAX_DASHBOARD_COUNT)) {
    const dashboard = await loader.loadQuery(createDashboardQueryOptions(id));
    widgets.push(...(dashboard ? listVisibleWidgets(dashboard) : []));
  }
  for (const widget of widgets.slice(0, MAX_WIDGET_COUNT)) {
    await loader.loadQuery(createSeriesQueryOptions(widget, DEFAULT_RANGE));
  }
}

/** Each of the four groups sends one request at a time, which leaves a connection free for the screen in use. */
export async function prefetchOfflineData(loader: QueryLoader, user: CurrentUser): Promise<void> {
  await Promise.all([
    prefetchPersonalLists(loader, user),
    prefetchChannels(loader),
    prefetchWorkspaces(loader),
    prefetchDashboards(loader),
  ]);
}
