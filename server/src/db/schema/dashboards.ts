import {boolean, index, integer, numeric, pgEnum, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {organisations, roleEnum, users} from './accounts.ts';
import {workspaces} from './workspaces.ts';

export const widgetTypeEnum = pgEnum('widget_type', ['kpi', 'line', 'bar', 'pie']);
export const aggregationEnum = pgEnum('widget_aggregation', ['sum', 'average', 'last']);

export const dashboards = pgTable(
  'dashboards',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    title: text().notNull(),
    minimumRole: roleEnum().notNull(),
    workspaceId: uuid().references(() => workspaces.id),
  },
  table => [index('dashboards_title_index').on(table.orgId, table.title, table.id)],
);

export const widgets = pgTable(
  'widgets',
  {
    id: uuid().primaryKey().defaultRandom(),
    dashboardId: uuid()
      .notNull()
      .references(() => dashboards.id, {onDelete: 'cascade'}),
    sortIndex: integer().notNull(),
    metricKey: text().notNull(),
    type: widgetTypeEnum().notNull(),
    title: text().notNull(),
    unit: text().notNull(),
    aggregation: aggregationEnum().notNull(),
    targetValue: numeric({mode: 'number'}),
    isLowerBetter: boolean().notNull().default(false),
  },
  table => [
    index('widgets_dashboard_index').on(table.dashboardId, table.sortIndex),
    index('widgets_metric_index').on(table.metricKey),
  ],
);

/** The arrays may hold the ids of deleted widgets, which reads leave out. */
export const dashboardLayouts = pgTable(
  'dashboard_layouts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    dashboardId: uuid()
      .notNull()
      .references(() => dashboards.id, {onDelete: 'cascade'}),
    widgetOrder: uuid().array().notNull(),
    hidden: uuid().array().notNull(),
    pinnedWidgetIds: uuid().array().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.dashboardId]})],
);
