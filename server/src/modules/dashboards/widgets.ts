import {and, count, eq, max, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {insertRow, insertRowIfAbsent} from '../../db/insertRow.ts';
import {getFirstRow} from '../../db/queries.ts';
import {dashboards, widgets} from '../../db/schema/dashboards.ts';
import {metrics} from '../../db/schema/metrics.ts';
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

/** A built-in metric has no points until its first refresh. Any other is listed, so that values can be added to it. */
async function registerMetric(transaction: RequestContext, metricKey: string): Promise<void> {
  const {db, user} = transaction;
  if (isBuiltInKey(metricKey)) {
    await refreshBuiltInMetrics(transaction, user.orgId);
  } else {
    await insertRowIfAbsent(db, metrics, {orgId: user.orgId, key: metricKey});
  }
}

async function recordWidgetChange(transaction: RequestContext, widget: Widget, action: AuditAction): Promise<void> {
  const {id, dashboardId, metricKey} = widget;
  if (action !== 'deletion') {
    await registerMetric(transaction, metricKey);
  }
  await recordAuditEntry(transaction, {action, targetType: 'widget', targetId: id, details: {dashboardId}});
  await publishDashboardChange(transaction, dashboardId);
}

const getWidgetCountQuery = definePreparedQuery(db =>
  db
    .select({widgetCount: count(), maxSortIndex: max(widgets.sortIndex)})
    .from(widgets)
    .where(eq(widgets.dashboardId, sql.placeholder('dashboardId')))
    .prepare('count_widgets'),
);

export function createWidget(context: RequestContext, dashboardId: string, newWidget: NewWidget): Promise<Widget> {
  return runTransaction(context, async transaction => {
    const {db} = transaction;
    await lockDashboard(transaction, dashboardId);
    const {widgetCount, maxSortIndex} = getFirstRow(await getWidgetCountQuery(db).execute({dashboardId}));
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
