import type {RequestContext} from '../../context.ts';
import {dashboardLayouts} from '../../db/schema/dashboards.ts';
import {runTransaction} from '../../db/transaction.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {getDashboardSummary, restrictLayout} from './queries.ts';
import type {Layout, LayoutChanges} from './schemas.ts';
import {lockDashboard} from './service.ts';

export function saveLayout(context: RequestContext, dashboardId: string, changes: LayoutChanges): Promise<Layout> {
  return runTransaction(context, async transaction => {
    const {db, user} = transaction;
    await lockDashboard(transaction, dashboardId, 'key share');
    const {widgetIds} = await getDashboardSummary(transaction, 'audience', dashboardId);
    const layout = {userId: user.id, dashboardId, ...restrictLayout(changes, widgetIds)};
    await db
      .insert(dashboardLayouts)
      .values(layout)
      .onConflictDoUpdate({target: [dashboardLayouts.userId, dashboardLayouts.dashboardId], set: layout});
    publishEntityChange(transaction, [user.id], {entityType: 'dashboard', entityId: dashboardId});
    return layout;
  });
}
