import {and, eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {AuthenticatedUser, Dependencies} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {isAnyId} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {dashboards, widgets} from '../../db/schema/dashboards.ts';
import {metrics} from '../../db/schema/metrics.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';

type Viewer = Pick<AuthenticatedUser, 'id' | 'orgId' | 'role'> | Record<'id' | 'orgId' | 'role', SQLWrapper>;

/** For a prepared query, which then takes the properties of an `AuthenticatedUser`. */
export const VIEWER_PLACEHOLDERS = {
  id: sql.placeholder('id'),
  orgId: sql.placeholder('orgId'),
  role: sql.placeholder('role'),
};

/** Matches the dashboards that `viewer` may read. An administrator outside the workspace is no exception. */
export function isInAudience(viewer: Viewer): SQL {
  return sql`(
    ${dashboards.orgId} = ${viewer.orgId} and ${dashboards.minimumRole} <= ${viewer.role} and (
      ${dashboards.workspaceId} is null or exists (
        select from ${workspaceMembers} where workspace_id = ${dashboards.workspaceId} and user_id = ${viewer.id}
      )
    )
  )`;
}

// `exists` stops at a user's first dashboard. A join would list the user once for each widget on the metric.
function isMetricShownTo(viewer: Viewer): SQL {
  return sql`exists (
    select from ${widgets} join ${dashboards} on ${dashboards.id} = ${widgets.dashboardId}
    where ${widgets.metricKey} = ${metrics.key} and ${isInAudience(viewer)})`;
}

/** Has the lowest role and no workspace, so every user of the metric's organisation may read what this viewer may. */
const LEAST_PRIVILEGED_VIEWER = {id: sql`null`, orgId: metrics.orgId, role: sql`'member'`};

/** Null when the audience is the whole organisation. */
const METRIC_AUDIENCE_IDS = sql`
  case when not ${isMetricShownTo(LEAST_PRIVILEGED_VIEWER)} then array(
    select ${users.id} from ${users}
    where ${users.orgId} = ${metrics.orgId} and ${users.active} and ${isMetricShownTo(users)})
  end`;

const getMetricAudiencesQuery = definePreparedQuery(db =>
  db
    .select({
      metricKey: metrics.key,
      orgId: metrics.orgId,
      userIds: sql<string[] | null>`to_json(${METRIC_AUDIENCE_IDS})`,
    })
    .from(metrics)
    .where(isAnyId(metrics.id, sql.placeholder('metricIds')))
    .prepare('list_metric_audiences'),
);

const getChangeRecipientsQuery = definePreparedQuery(db =>
  db
    .select({id: users.id})
    .from(dashboards)
    .innerJoin(users, eq(users.orgId, dashboards.orgId))
    .where(
      and(eq(dashboards.id, sql.placeholder('dashboardId')), sql`(${users.role} = 'admin' or ${isInAudience(users)})`),
    )
    .prepare('list_dashboard_recipients'),
);

/** Sends `metric:update` to the audiences of the dashboards that show each metric. */
export async function publishMetricUpdates({db, eventPublisher}: Dependencies, metricIds: string[]): Promise<void> {
  const audiences = await getMetricAudiencesQuery(db).execute({metricIds});
  for (const {metricKey, orgId, userIds} of audiences) {
    eventPublisher.publish(userIds ?? {orgId}, 'metric:update', {metricKey});
  }
}

/** Tells the dashboard's present audience and the administrators that it changed. */
export async function publishDashboardChange(dependencies: Dependencies, dashboardId: string): Promise<void> {
  const recipients = await getChangeRecipientsQuery(dependencies.db).execute({dashboardId});
  const userIds = recipients.map(recipient => recipient.id);
  publishEntityChange(dependencies, userIds, {entityType: 'dashboard', entityId: dashboardId});
}
