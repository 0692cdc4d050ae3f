export async function createTestDashboard(admin, fields = {}) {
  const response = await admin
    .post('/admin/dashboards', {title: 'Finance', minimumRole: 'member', ...fields})
    .expect(201);
  return response.body;
}

/** A line chart of the metric `revenue`. Without `dashboardId` it gets a dashboard for everyone. */
export async function createTestWidget(admin, {dashboardId, ...fields} = {}) {
  const path = `/admin/dashboards/${dashboardId ?? (await createTestDashboard(admin)).id}/widgets`;
  const widget = {metricKey: 'revenue', type: 'line', title: 'Revenue', unit: '€', aggregation: 'sum', ...fields};
  return (await admin.post(path, widget).expect(201)).body;
}

/** Posts `[ts, value, label]` tuples. */
export function postPoints(client, tuples, metricKey = 'revenue') {
  return client.post('/metrics/points', {points: tuples.map(([ts, value, label]) => ({metricKey, ts, value, label}))});
}

export async function fetchSeries(user, widget, query) {
  return (await user.get(`/widgets/${widget.id}/points`, query).expect(200)).body;
}

/** Returns the widget's values by date, or by label for a pie. */
export async function fetchValues(user, widget, query) {
  const {points} = await fetchSeries(user, widget, query);
  return Object.fromEntries(points.map(point => [widget.type === 'pie' ? point.label : point.date, point.value]));
}

export async function fetchFirstMetric(admin) {
  return (await admin.get('/admin/metrics').expect(200)).body.items[0];
}
