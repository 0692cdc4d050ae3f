import {DateTime} from 'luxon';
import {saveLayout} from '../../src/modules/dashboards/saveLayout.ts';
import type {NewDashboard, NewWidget} from '../../src/modules/dashboards/schemas.ts';
import {createDashboard} from '../../src/modules/dashboards/service.ts';
import {createWidget} from '../../src/modules/dashboards/widgets.ts';
import {createApiKey} from '../../src/modules/metrics/apiKeys.ts';
import {
  COMPLETED_TASKS_KEY,
  getSpendKey,
  OPEN_TASKS_KEY,
  OVERDUE_TASKS_KEY,
} from '../../src/modules/metrics/builtInKeys.ts';
import {refreshBuiltInMetrics} from '../../src/modules/metrics/builtInMetrics.ts';
import {writePoints, type Point} from '../../src/modules/metrics/writePoints.ts';
import {createDailyPoints, listPastDays} from './metrics.ts';
import type {DemoOrganisation, DemoUsername} from './organisations.ts';

const HISTORY_DAY_COUNT = 730;

type DemoWidget = Pick<NewWidget, 'title' | 'type' | 'metricKey'> & Partial<NewWidget> & {pinnedBy?: DemoUsername[]};

const REVENUE = {metricKey: 'Revenue', unit: '€'};
const PALLETS = {metricKey: 'Pallets', unit: 'pallets'};
const ON_TIME_DELIVERY = {metricKey: 'On-time delivery', unit: '%', aggregation: 'average'} as const;
const LATEST_VALUE = {type: 'kpi', aggregation: 'last'} as const;

const FINANCE_WIDGETS: DemoWidget[] = [
  {title: 'Revenue', type: 'kpi', ...REVENUE, pinnedBy: ['priya', 'amara']},
  {title: 'Gross margin', type: 'kpi', metricKey: 'Gross margin', unit: '%', aggregation: 'average'},
  {title: 'Revenue trend', type: 'line', ...REVENUE},
  {title: 'Spend by category', type: 'pie', metricKey: 'Spend', unit: '€', isLowerBetter: true},
  {title: 'Net cash flow', type: 'bar', metricKey: 'Net cash flow', unit: '€'},
  {title: 'Approved orders', type: 'bar', metricKey: getSpendKey('EUR'), unit: '€'},
];

const OPERATIONS_WIDGETS: DemoWidget[] = [
  {title: 'Pallets shipped', type: 'kpi', ...PALLETS, pinnedBy: ['jonas']},
  {title: 'On-time delivery', type: 'kpi', ...ON_TIME_DELIVERY, pinnedBy: ['priya', 'amara', 'jonas']},
  {title: 'Shipments', type: 'bar', ...PALLETS},
  {title: 'Shipments by depot', type: 'pie', ...PALLETS},
  {title: 'Punctuality', type: 'line', ...ON_TIME_DELIVERY},
  {
    title: 'Wait at the dock',
    type: 'line',
    metricKey: 'Dock wait',
    unit: 'minutes',
    aggregation: 'average',
    isLowerBetter: true,
  },
];

const PROJECT_WIDGETS: DemoWidget[] = [
  {title: 'Open tasks', ...LATEST_VALUE, metricKey: OPEN_TASKS_KEY, isLowerBetter: true},
  {title: 'Overdue tasks', ...LATEST_VALUE, metricKey: OVERDUE_TASKS_KEY, isLowerBetter: true},
  {
    title: 'Depot roll-out',
    ...LATEST_VALUE,
    metricKey: 'Depot milestones',
    unit: 'milestones',
    targetValue: 10,
    pinnedBy: ['priya', 'jonas'],
  },
  {title: 'Electric fleet', ...LATEST_VALUE, metricKey: 'Electric vans', unit: 'vans', targetValue: 40},
  {title: 'Safety training', ...LATEST_VALUE, metricKey: 'People trained', unit: 'people', targetValue: 86},
  {title: 'Tasks completed', type: 'bar', metricKey: COMPLETED_TASKS_KEY},
];

/** A project's values, a week apart. The last is `ageDays` old. */
const PROJECT_PROGRESS = [
  {metricKey: 'Depot milestones', ageDays: 1, values: [1, 2, 2, 3, 4, 5, 5, 6, 7]},
  {metricKey: 'Electric vans', ageDays: 3, values: [2, 4, 7, 9, 12, 14, 17]},
  {metricKey: 'People trained', ageDays: 5, values: [12, 31, 48, 63, 79, 86]},
  {metricKey: OPEN_TASKS_KEY, ageDays: 4, values: [15, 17, 16, 19, 17, 16]},
  {metricKey: OVERDUE_TASKS_KEY, ageDays: 4, values: [2, 4, 5, 3, 4, 3]},
];

function createProjectPoints(now: DateTime): Point[] {
  return PROJECT_PROGRESS.flatMap(({metricKey, ageDays, values}) =>
    values.map((value, index) => {
      const ts = now.minus({days: ageDays, weeks: values.length - 1 - index}).toJSDate();
      return {metricKey, ts, value, label: ''};
    }),
  );
}

async function seedDashboard(
  {createContext}: DemoOrganisation,
  newDashboard: NewDashboard,
  demoWidgets: DemoWidget[],
): Promise<void> {
  const context = createContext('priya', {days: 40});
  const dashboard = await createDashboard(context, newDashboard);
  const pinnedIdsByUser = new Map<DemoUsername, string[]>();
  for (const {pinnedBy = [], ...fields} of demoWidgets) {
    const widget = await createWidget(context, dashboard.id, {unit: '', aggregation: 'sum', ...fields});
    pinnedBy.forEach(username => pinnedIdsByUser.set(username, [...(pinnedIdsByUser.get(username) ?? []), widget.id]));
  }
  for (const [username, pinnedWidgetIds] of pinnedIdsByUser) {
    await saveLayout(createContext(username), dashboard.id, {widgetOrder: [], hidden: [], pinnedWidgetIds});
  }
}

export async function seedDashboards(demo: DemoOrganisation): Promise<void> {
  const workspaceId = demo.workspaces.operations.id;
  await seedDashboard(demo, {title: 'Financial summary', minimumRole: 'manager'}, FINANCE_WIDGETS);
  await seedDashboard(demo, {title: 'Operations overview', minimumRole: 'member', workspaceId}, OPERATIONS_WIDGETS);
  await seedDashboard(demo, {title: 'Project milestones', minimumRole: 'member'}, PROJECT_WIDGETS);
  await createApiKey(demo.createContext('priya', {days: 3}), 'Fleet tracker');

  const context = demo.createContext('priya');
  const now = DateTime.fromJSDate(context.clock.now(), {zone: context.organisation.timeZone});
  const dailyPoints = listPastDays(now, HISTORY_DAY_COUNT).flatMap(day => createDailyPoints(day));
  await writePoints(context, demo.orgId, [...dailyPoints, ...createProjectPoints(now)]);
  await refreshBuiltInMetrics(context, demo.orgId);
}
