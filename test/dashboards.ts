// Arranges dashboards on the test server, for Jest and Playwright alike.

export function addTestWidget(admin, dashboard, fields) {
  return admin.post(`/admin/dashboards/${dashboard.id}/widgets`, {
    type: 'kpi',
    unit: '€',
    aggregation: 'sum',
    ...fields,
  });
}

export function postTestPoint(admin, metricKey, value, ageDays = 0) {
  const ts = new Date(Date.now() - ageDays * 86_400_000).toISOString();
  return admin.post('/metrics/points', {points: [{metricKey, ts, value}]});
}

/** "Finance", for everyone: the KPIs "Revenue" at €120, three days old, and "Costs" at €45, one day old. */
export async function createTestDashboard(admin) {
  const dashboard = await admin.post('/admin/dashboards', {title: 'Finance', minimumRole: 'member'});
  const revenueWidget = await addTestWidget(admin, dashboard, {title: 'Revenue', metricKey: 'revenue'});
  const costsWidget = await addTestWidget(admin, dashboard, {title: 'Costs', metricKey: 'costs'});
  await postTestPoint(admin, 'revenue', 120, 3.25);
  await postTestPoint(admin, 'costs', 45, 1.25);
  return {dashboard, revenueWidget, costsWidget};
}
