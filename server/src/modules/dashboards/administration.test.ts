import {expect, test} from 'vitest';
import {createTestDashboard, createTestWidget, fetchFirstMetric} from '../../../test/dashboardFactories.ts';
import {createTestAdmin, createTestTeam, findAuditEntries} from '../../../test/factories.ts';

test('a manager cannot create a dashboard', async () => {
  const {manager} = await createTestTeam();

  expect((await manager.post('/admin/dashboards', {title: 'Sales', minimumRole: 'member'})).status).toBe(403);
});

test("refuses another organisation's workspace as the audience", async () => {
  const [admin, {workspace}] = await Promise.all([createTestAdmin(), createTestTeam()]);

  const response = await admin.post('/admin/dashboards', {
    title: 'Sales',
    minimumRole: 'member',
    workspaceId: workspace.id,
  });

  expect(response.body.fieldErrors).toHaveProperty('workspaceId');
});

test('an administrator lists a dashboard whose audience they are not in', async () => {
  const {admin, workspace} = await createTestTeam();

  await createTestDashboard(admin, {workspaceId: workspace.id});

  expect((await admin.get('/admin/dashboards')).body.items).toMatchObject([{workspaceName: 'Operations'}]);
});

test('dashboards are paged by title', async () => {
  const admin = await createTestAdmin();
  await Promise.all(['Sales', 'Finance', 'Operations'].map(title => createTestDashboard(admin, {title})));

  const {nextCursor} = (await admin.get('/dashboards', {limit: 2})).body;

  expect((await admin.get('/dashboards', {cursor: nextCursor})).body).toMatchObject({
    items: [{title: 'Sales'}],
    nextCursor: null,
  });
});

test('a null workspaceId opens the dashboard to all workspaces', async () => {
  const {admin, nonMember, workspace} = await createTestTeam();
  const dashboard = await createTestDashboard(admin, {workspaceId: workspace.id});

  await admin.patch(`/admin/dashboards/${dashboard.id}`, {workspaceId: null}).expect(200);

  expect((await nonMember.get(`/dashboards/${dashboard.id}`)).status).toBe(200);
});

test('widgetIds sets the default order', async () => {
  const admin = await createTestAdmin();
  const {id: firstId, dashboardId} = await createTestWidget(admin);
  const {id: secondId} = await createTestWidget(admin, {dashboardId});

  const response = await admin.patch(`/admin/dashboards/${dashboardId}`, {widgetIds: [secondId]});

  expect(response.body.widgetIds).toEqual([secondId, firstId]);
});

test('a change to a widget keeps its other fields', async () => {
  const admin = await createTestAdmin();
  const widget = await createTestWidget(admin, {type: 'kpi', targetValue: 10, isLowerBetter: true});

  await admin.patch(`/admin/widgets/${widget.id}`, {title: 'Costs'}).expect(200);

  expect((await admin.get(`/dashboards/${widget.dashboardId}`)).body.widgets).toEqual([{...widget, title: 'Costs'}]);
});

const CHANGES = [
  ['patch', 'dashboards', {title: 'Sales'}, 'rename'],
  ['patch', 'dashboards', {minimumRole: 'admin'}, 'permission_change'],
  ['delete', 'dashboards', {}, 'deletion'],
  ['patch', 'widgets', {unit: '$'}, 'update'],
  ['delete', 'widgets', {}, 'deletion'],
];

async function createTargetId(admin, collection) {
  const widget = await createTestWidget(admin);
  return collection === 'widgets' ? widget.id : widget.dashboardId;
}

test.each(['dashboards', 'widgets'])('audits the creation of %s', async collection => {
  const admin = await createTestAdmin();

  const targetId = await createTargetId(admin, collection);

  expect(await findAuditEntries(targetId, 'creation')).toMatchObject([{actorId: admin.id}]);
});

test.each(CHANGES)('audits %s on %s with %j as %s', async (method, collection, body, action) => {
  const admin = await createTestAdmin();
  const targetId = await createTargetId(admin, collection);

  await admin[method](`/admin/${collection}/${targetId}`, body);

  expect(await findAuditEntries(targetId, action)).toHaveLength(1);
});

test.each(CHANGES)("refuses %s on another organisation's %s with %j", async (method, collection, body) => {
  const targetId = await createTargetId(await createTestAdmin(), collection);
  const foreignAdmin = await createTestAdmin();

  expect((await foreignAdmin[method](`/admin/${collection}/${targetId}`, body)).status).toBe(404);
});

test("a widget's metric is listed before its first point", async () => {
  const admin = await createTestAdmin();

  await createTestWidget(admin, {metricKey: 'orders'});

  expect(await fetchFirstMetric(admin)).toMatchObject({key: 'orders', lastDay: null});
});
