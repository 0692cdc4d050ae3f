import type {DashboardSummary, Metric, RangeName, Widget} from '../../api/generated';

export type DashboardStackParams = {
  Dashboard: {dashboardId: string};
  CustomiseDashboard: {dashboardId: string};
  Widget: {dashboardId: string; widgetId: string; range?: RangeName};
  AdminDashboards: undefined;
  AdminDashboard: {dashboardId: string};
  DashboardEditor: {dashboard?: DashboardSummary};
  WidgetEditor: {dashboardId: string; widget?: Widget};
  AdminMetrics: undefined;
  AdminMetric: {metric: Metric};
  NewMetricPoint: {metricKey?: string};
  MetricImport: {metricKey?: string};
  ApiKeys: undefined;
};
