import {and, eq, sql} from 'drizzle-orm';
import type {LockStrength} from 'drizzle-orm/pg-core';
import type {RequestContext} from '../../context.ts';
import {insertRow} from '../../db/insertRow.ts';
import {dashboards, widgets} from '../../db/schema/dashboards.ts';
import {workspaces} from '../../db/schema/workspaces.ts';
import {getStatement} from '../../db/statements.ts';
import {runTransaction} from '../../db/transaction.ts';
import {createFieldError, createNotFoundError} from '../../http/ApiError.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {publishDashboardChange} from './audience.ts';
import {getDashboard} from './queries.ts';
import type {Dashboard, DashboardChanges, NewDashboard} from './schemas.ts';

export async function lockDashboard(
  {db, user}: RequestContext,
  dashboardId: string,
  lockStrength: LockStrength = 'update',
): Promise<typeof dashboards.$inferSelect> {
  const statementName = `lock_dashboard ${lockStrength}`;
  const statement = getStatement(db, statementName, () =>
    db
      .select()
      .from(dashboards)
      .where(and(eq(dashboards.id, sql.placeholder('dashboardId')), eq(dashboards.orgId, sql.placeholder('orgId'))))
      .for(lockStrength)
      .prepare(statementName),
  );
  const [dashboard] = await statement.execute({dashboardId, orgId: user.orgId});
  if (!dashboard) {
    throw createNotFoundError('dashboard', dashboardId);
  }
  return dashboard;
}

async function assertOwnWorkspace({db, user}: RequestContext, workspaceId: string | null | undefined): Promise<void> {
  if (!workspaceId) {
    return;
  }
  if ((await db.$count(workspaces, and(eq(workspaces.id, workspaceId), eq(workspaces.orgId, user.orgId)))) === 0) {
    throw createFieldError('workspaceId', `${workspaceId} is not a workspace of the organisation`);
  }
}

async function reorderWidgets({db}: RequestContext, dashboardId: string, widgetIds: string[]): Promise<void> {
  await db.execute(sql`
    update ${widgets} set sort_index = ordered.row_number - 1
    from (
      select id, row_number() over (order by array_position(${sql.param(widgetIds)}::uuid[], id), sort_index)
      from ${widgets} where dashboard_id = ${dashboardId}
    ) as ordered
    where ${widgets.id} = ordered.id`);
}

export function createDashboard(context: RequestContext, newDashboard: NewDashboard): Promise<Dashboard> {
  return runTransaction(context, async transaction => {
    await assertOwnWorkspace(transaction, newDashboard.workspaceId);
    const values = {...newDashboard, orgId: context.user.orgId};
    const {id} = await insertRow(transaction.db, dashboards, values);
    await recordAuditEntry(transaction, {action: 'creation', targetType: 'dashboard', targetId: id});
    await publishDashboardChange(transaction, id);
    return getDashboard(transaction, 'organisation', id);
  });
}

export function updateDashboard(
  context: RequestContext,
  dashboardId: string,
  changes: DashboardChanges,
): Promise<Dashboard> {
  return runTransaction(context, async transaction => {
    const dashboard = await lockDashboard(transaction, dashboardId);
    const {title = dashboard.title, minimumRole = dashboard.minimumRole, workspaceId = dashboard.workspaceId} = changes;
    const target = {targetType: 'dashboard', targetId: dashboardId} as const;
    await assertOwnWorkspace(transaction, changes.workspaceId);
    if (minimumRole !== dashboard.minimumRole || workspaceId !== dashboard.workspaceId) {
      // Reaches the users who are about to lose access.
      await publishDashboardChange(transaction, dashboardId);
      const details = {minimumRole, ...(workspaceId && {workspaceId})};
      await recordAuditEntry(transaction, {...target, action: 'permission_change', details});
    }
    if (title !== dashboard.title) {
      await recordAuditEntry(transaction, {...target, action: 'rename'});
    }
    if (changes.widgetIds) {
      await reorderWidgets(transaction, dashboardId, changes.widgetIds);
      await recordAuditEntry(transaction, {...target, action: 'update'});
    }
    await transaction.db
      .update(dashboards)
      .set({title, minimumRole, workspaceId})
      .where(eq(dashboards.id, dashboardId));
    await publishDashboardChange(transaction, dashboardId);
    return getDashboard(transaction, 'organisation', dashboardId);
  });
}

/** Also deletes its widgets and layouts. The points stay. */
export function deleteDashboard(context: RequestContext, dashboardId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    await lockDashboard(transaction, dashboardId);
    await publishDashboardChange(transaction, dashboardId);
    await transaction.db.delete(dashboards).where(eq(dashboards.id, dashboardId));
    await recordAuditEntry(transaction, {action: 'deletion', targetType: 'dashboard', targetId: dashboardId});
  });
}
