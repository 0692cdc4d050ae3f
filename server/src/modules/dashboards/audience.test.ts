import {describe, expect, test} from 'vitest';
import {createTestDashboard, createTestWidget, fetchValues, postPoints} from '../../../test/dashboardFactories.ts';
import {createTestAdmin, createTestTeam} from '../../../test/factories.ts';

const POINTS = [['2026-03-01', 5]];

/** Only `manager` is in the audience. */
async function createRestrictedWidget() {
  const team = await createTestTeam();
  const dashboard = await createTestDashboard(team.admin, {minimumRole: 'manager', workspaceId: team.workspace.id});
  const widget = await createTestWidget(team.admin, {dashboardId: dashboard.id});
  return {...team, dashboard, widget, foreignAdmin: await createTestAdmin()};
}

/** Events arrive in order, so those before the update of a public metric are all that the socket will get. */
async function collectUpdatedKeys(socket, admin) {
  await createTestWidget(admin, {metricKey: 'public'});
  await postPoints(admin, POINTS, 'public').expect(204);
  await expect.poll(() => socket.getEvents('metric:update')).toContainEqual({metricKey: 'public'});
  return socket
    .getEvents('metric:update')
    .map(event => event.metricKey)
    .slice(0, -1);
}

describe.each([
  ['a user below the minimum role', 'member', 'admin'],
  ['an administrator outside the workspace', 'admin', 'admin'],
  ["another organisation's administrator", 'foreignAdmin', 'foreignAdmin'],
])('%s', (_description, userKey, adminKey) => {
  test('does not find the dashboard in the list', async () => {
    const fixture = await createRestrictedWidget();

    expect((await fixture[userKey].get('/dashboards')).body.items).toEqual([]);
  });

  test('cannot get the dashboard', async () => {
    const fixture = await createRestrictedWidget();

    expect((await fixture[userKey].get(`/dashboards/${fixture.dashboard.id}`)).status).toBe(404);
  });

  test('cannot get the points', async () => {
    const fixture = await createRestrictedWidget();

    expect((await fixture[userKey].get(`/widgets/${fixture.widget.id}/points`)).status).toBe(404);
  });

  test('gets no metric:update', async () => {
    const fixture = await createRestrictedWidget();
    const socket = await fixture[userKey].connectSocket();

    await postPoints(fixture.admin, POINTS).expect(204);

    expect(await collectUpdatedKeys(socket, fixture[adminKey])).toEqual([]);
  });
});

test('a user in the audience gets one metric:update per request', async () => {
  const {admin, manager} = await createRestrictedWidget();
  const socket = await manager.connectSocket();

  await postPoints(admin, [...POINTS, ['2026-03-02', 6]]).expect(204);

  expect(await collectUpdatedKeys(socket, admin)).toEqual(['revenue']);
});

test.each([
  ['a minimum role', 'member', () => ({minimumRole: 'manager'})],
  ['a workspace', 'admin', team => ({minimumRole: 'member', workspaceId: team.workspace.id})],
])('%s alone withholds metric:update from the excluded %s', async (_description, userKey, getRestriction) => {
  const team = await createTestTeam();
  const dashboard = await createTestDashboard(team.admin, getRestriction(team));
  await createTestWidget(team.admin, {dashboardId: dashboard.id});
  const socket = await team[userKey].connectSocket();

  await postPoints(team.admin, POINTS).expect(204);

  expect(await collectUpdatedKeys(socket, team.admin)).toEqual([]);
});

test('the metric:update of an unrestricted dashboard stays in its organisation', async () => {
  const [admin, foreignAdmin] = await Promise.all([createTestAdmin(), createTestAdmin()]);
  await createTestWidget(admin);
  const socket = await foreignAdmin.connectSocket();

  await postPoints(admin, POINTS).expect(204);

  expect(await collectUpdatedKeys(socket, foreignAdmin)).toEqual([]);
});

test('removal from the workspace ends the updates on an open socket', async () => {
  const {admin, manager, workspace} = await createRestrictedWidget();
  const socket = await manager.connectSocket();

  await admin.delete(`/workspaces/${workspace.id}/members/${manager.id}`).expect(204);
  await postPoints(admin, POINTS).expect(204);

  expect(await collectUpdatedKeys(socket, admin)).toEqual([]);
});

test('a user who loses access is told that the dashboard changed', async () => {
  const {admin, member} = await createTestTeam();
  const dashboard = await createTestDashboard(admin);
  const socket = await member.connectSocket();

  await admin.patch(`/admin/dashboards/${dashboard.id}`, {minimumRole: 'manager'}).expect(200);

  await expect
    .poll(() => socket.getEvents('entity:change'))
    .toContainEqual({entityType: 'dashboard', entityId: dashboard.id});
});

test('metric keys are per organisation', async () => {
  const {manager, foreignAdmin, widget} = await createRestrictedWidget();

  await postPoints(foreignAdmin, POINTS).expect(204);

  expect(await fetchValues(manager, widget)).toEqual({});
});
