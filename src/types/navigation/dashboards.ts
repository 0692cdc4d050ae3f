export type DashboardStackParams = {
  Dashboard: {dashboardId: string};
  Widget: {dashboardId: string; widgetId: string};
  AdminDashboards: undefined;
  AdminMetrics: undefined;
  ApiKeys: undefined;
};
