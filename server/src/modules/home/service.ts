import type {RequestContext} from '../../context.ts';
import {countUnreadMessages} from '../chat/channelQueries.ts';
import {listPinnedWidgets} from '../dashboards/queries.ts';
import {findNextEvent} from '../events/listOccurrences.ts';
import {summariseUnreadNotifications} from '../notifications/feed.ts';
import {countOrdersToApprove} from '../purchaseOrders/queries.ts';
import {listDueTasks} from '../tasks/queries.ts';
import {getFirstSteps} from './firstSteps.ts';
import {MAX_DUE_TASK_COUNT, type Home} from './schemas.ts';

export async function getHome(context: RequestContext): Promise<Home> {
  const [unreadMessageCount, notificationSummary, approvalCount, pinnedWidgets, dueTaskPage, nextEvent, firstSteps] =
    await Promise.all([
      countUnreadMessages(context),
      summariseUnreadNotifications(context),
      countOrdersToApprove(context),
      listPinnedWidgets(context),
      listDueTasks(context, MAX_DUE_TASK_COUNT),
      findNextEvent(context),
      context.user.role === 'admin' ? getFirstSteps(context) : null,
    ]);
  return {
    unreadMessageCount,
    unreadNotificationCount: notificationSummary.unreadCount,
    approvalCount,
    pinnedWidgets,
    dueTasks: dueTaskPage.items,
    hasMoreDueTasks: dueTaskPage.nextCursor !== null,
    nextEvent: nextEvent ?? null,
    firstSteps,
  };
}
