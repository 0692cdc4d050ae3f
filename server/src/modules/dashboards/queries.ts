import {and, eq, getTableColumns, sql, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery, type Database} from '../../db/database.ts';
import {dashboardLayouts, dashboards, widgets} from '../../db/schema/dashboards.ts';
import {workspaces} from '../../db/schema/workspaces.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, nameCursorSchema, toPage, type Page, type PageQuery} from '../../http/pagination.ts';
import {isInAudience, VIEWER_PLACEHOLDERS} from './audience.ts';
import type {Dashboard, DashboardSummary, LayoutChanges, Widget} from './schemas.ts';

/** `organisation` is for administrators, who also edit dashboards whose audience they are not in. */
type DashboardScope = 'audience' | 'organisation';

type SummaryQuery = (db: Database) => {execute(values: Record<string, unknown>): Promise<DashboardSummary[]>};

// Sorts before every dashboard, because a title is never empty.
const FIRST_SORT_KEY = ['', '00000000-0000-0000-0000-000000000000'];
const DEFAULT_LAYOUT: LayoutChanges = {widgetOrder: [], hidden: [], pinnedWidgetIds: []};

function defineSummaryQueries(name: string, condition: SQL): Record<DashboardScope, SummaryQuery> {
  const widgetIds = sql<string[]>`
    to_json(array(select id from ${widgets} where dashboard_id = ${dashboards.id} order by sort_index))`;
  const defineQuery = (scope: DashboardScope, isInScope: SQL): SummaryQuery =>
    definePreparedQuery(db =>
      db
        .select({...getTableColumns(dashboards), workspaceName: workspaces.name, widgetIds})
        .from(dashboards)
        .leftJoin(workspaces, eq(workspaces.id, dashboards.workspaceId))
        .where(and(isInScope, condition))
        .orderBy(dashboards.title, dashboards.id)
        .limit(sql.placeholder('limit'))
        .prepare(`${name}_in_${scope}`),
    );
  return {
    audience: defineQuery('audience', isInAudience(VIEWER_PLACEHOLDERS)),
    organisation: defineQuery('organisation', eq(dashboards.orgId, VIEWER_PLACEHOLDERS.orgId)),
  };
}

const pageQueries = defineSummaryQueries(
  'list_dashboards',
  sql`(${dashboards.title}, ${dashboards.id}) > (${sql.placeholder('cursorTitle')}, ${sql.placeholder('cursorId')})`,
);
const summaryQueries = defineSummaryQueries('get_dashboard', eq(dashboards.id, sql.placeholder('dashboardId')));

export async function listDashboards(
  {db, user}: RequestContext,
  scope: DashboardScope,
  {cursor, limit}: PageQuery,
): Promise<Page<DashboardSummary>> {
  const [cursorTitle, cursorId] = decodeCursor(nameCursorSchema, cursor) ?? FIRST_SORT_KEY;
  const rows = await pageQueries[scope](db).execute({...user, cursorTitle, cursorId, limit: limit + 1});
  return toPage(rows, limit, row => [row.title, row.id]);
}

export async function getDashboardSummary(
  {db, user}: RequestContext,
  scope: DashboardScope,
  dashboardId: string,
): Promise<DashboardSummary> {
  const [summary] = await summaryQueries[scope](db).execute({...user, dashboardId, limit: 1});
  if (!summary) {
    throw createNotFoundError('dashboard', dashboardId);
  }
  return summary;
}

/** Drops repeated ids and those outside `widgetIds`. A layout that was queued offline may name a deleted widget. */
export function restrictLayout(layout: LayoutChanges, widgetIds: string[]): LayoutChanges {
  const restrictIds = (ids: string[]): string[] => [...new Set(ids)].filter(id => widgetIds.includes(id));
  return {
    widgetOrder: restrictIds(layout.widgetOrder),
    hidden: restrictIds(layout.hidden),
    pinnedWidgetIds: restrictIds(layout.pinnedWidgetIds),
  };
}

const getLayoutQuery = definePreparedQuery(db =>
  db
    .select()
    .from(dashboardLayouts)
    .where(
      and(
        eq(dashboardLayouts.userId, sql.placeholder('userId')),
        eq(dashboardLayouts.dashboardId, sql.placeholder('dashboardId')),
      ),
    )
    .prepare('get_dashboard_layout'),
);

const getWidgetsQuery = definePreparedQuery(db =>
  db
    .select()
    .from(widgets)
    .where(eq(widgets.dashboardId, sql.placeholder('dashboardId')))
    .orderBy(widgets.sortIndex)
    .prepare('list_dashboard_widgets'),
);

export async function getDashboard(
  context: RequestContext,
  scope: DashboardScope,
  dashboardId: string,
): Promise<Dashboard> {
  const {db, user} = context;
  const summary = await getDashboardSummary(context, scope, dashboardId);
  const [layout = DEFAULT_LAYOUT] = await getLayoutQuery(db).execute({userId: user.id, dashboardId});
  return {
    ...summary,
    widgets: await getWidgetsQuery(db).execute({dashboardId}),
    layout: {userId: user.id, dashboardId, ...restrictLayout(layout, summary.widgetIds)},
  };
}

const getPinnedWidgetsQuery = definePreparedQuery(db =>
  db
    .select(getTableColumns(widgets))
    .from(dashboardLayouts)
    .innerJoin(dashboards, eq(dashboards.id, dashboardLayouts.dashboardId))
    .innerJoin(widgets, eq(widgets.dashboardId, dashboards.id))
    .where(
      and(
        eq(dashboardLayouts.userId, VIEWER_PLACEHOLDERS.id),
        isInAudience(VIEWER_PLACEHOLDERS),
        sql`${widgets.id} = any(${dashboardLayouts.pinnedWidgetIds})`,
      ),
    )
    .orderBy(
      dashboards.title,
      dashboards.id,
      sql`array_position(${dashboardLayouts.widgetOrder}, ${widgets.id})`,
      widgets.sortIndex,
    )
    .prepare('list_pinned_widgets'),
);

/** Lists the widgets that the caller pinned and may still read, by dashboard and then in the caller's order. */
export function listPinnedWidgets({db, user}: RequestContext): Promise<Widget[]> {
  return getPinnedWidgetsQuery(db).execute({...user});
}
