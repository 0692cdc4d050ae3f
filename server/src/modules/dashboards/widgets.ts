import {and, count, eq, max} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {insertRow} from '../../db/insertRow.ts';
import {getFirstRow} from '../../db/queries.ts';
import {dashboards, widgets} from '../../db/schema/dashboards.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import type {AuditAction} from '../audit/actions.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {isBuiltInKey} from '../metrics/builtInKeys.ts';
import {refreshBuiltInMetrics} from '../metrics/builtInMetrics.ts';
import {publishDashboardChange} from './audience.ts';
import type {NewWidget, Widget, WidgetChanges} from './schemas.ts';
import {lockDashboard} from './service.ts';

const MAX_WIDGET_COUNT = 60;

async function lockWidget({db, user}: RequestContext, widgetId: string): Promise<Widget> {
  const [row] = await db
    .select({widget: widgets})
    .from(dashboards)
    .innerJoin(widgets, eq(widgets.dashboardId, dashboards.id))
    .where(and(eq(widgets.id, widgetId), eq(dashboards.orgId, user.orgId)))
    .for('update');
  if (!row) {
    throw createNotFoundError('widget', widgetId);
  }
  return row.widget;
}

async function recordWidgetChange(transaction: RequestContext, widget: Widget, action: AuditAction): Promise<void> {
  const {id, dashboardId, metricKey} = widget;
  // A built-in metric has no points until its first refresh.
  if (action !== 'deletion' && isBuiltInKey(metricKey)) {
    await refreshBuiltInMetrics(transaction, transaction.user.orgId);
  }
  await recordAuditEntry(transaction, {action, targetType: 'widget', targetId: id, details: {dashboardId}});
  await publishDashboardChange(transaction, dashboardId);
}

export function createWidget(context: RequestContext, dashboardId: string, newWidget: NewWidget): Promise<Widget> {
  return runTransaction(context, async transaction => {
    const {db} = transaction;
    await lockDashboard(transaction, dashboardId);
    const {widgetCount, maxSortIndex} = getFirstRow(
      await db
        .select({widgetCount: count(), maxSortIndex: max(widgets.sortIndex)})
        .from(widgets)
        .where(eq(widgets.dashboardId, dashboardId)),
    );
    if (widgetCount >= MAX_WIDGET_COUNT) {
      throw new ApiError('conflict', `dashboard ${dashboardId} has reached the limit of ${MAX_WIDGET_COUNT} widgets`);
    }
    const values = {...newWidget, dashboardId, sortIndex: (maxSortIndex ?? -1) + 1};
    const widget = await insertRow(db, widgets, values);
    await recordWidgetChange(transaction, widget, 'creation');
    return widget;
  });
}

export function updateWidget(context: RequestContext, widgetId: string, changes: WidgetChanges): Promise<Widget> {
  return runTransaction(context, async transaction => {
    const widget = {...(await lockWidget(transaction, widgetId)), ...changes};
    await transaction.db.update(widgets).set(widget).where(eq(widgets.id, widgetId));
    await recordWidgetChange(transaction, widget, 'update');
    return widget;
  });
}

export function deleteWidget(context: RequestContext, widgetId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const widget = await lockWidget(transaction, widgetId);
    await transaction.db.delete(widgets).where(eq(widgets.id, widgetId));
    await recordWidgetChange(transaction, widget, 'deletion');
  });
}
