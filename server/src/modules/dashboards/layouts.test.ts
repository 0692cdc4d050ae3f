import {expect, test} from 'vitest';
import {createTestWidget} from '../../../test/dashboardFactories.ts';
import {createTestTeam, signInTestUser} from '../../../test/factories.ts';

async function createCustomisableDashboard() {
  const team = await createTestTeam();
  const widget = await createTestWidget(team.admin);
  const path = `/dashboards/${widget.dashboardId}`;
  return {
    ...team,
    widget,
    saveLayout: (user, layout) =>
      user.put(`${path}/layout`, {widgetOrder: [], hidden: [], pinnedWidgetIds: [], ...layout}),
    fetchLayout: async user => (await user.get(path).expect(200)).body.layout,
  };
}

test("a hidden widget stays hidden on the user's other device", async () => {
  const {member, widget, saveLayout, fetchLayout} = await createCustomisableDashboard();

  await saveLayout(member, {hidden: [widget.id]}).expect(200);

  expect((await fetchLayout(await signInTestUser(member))).hidden).toEqual([widget.id]);
});

test('a layout does not affect other users', async () => {
  const {member, manager, widget, saveLayout, fetchLayout} = await createCustomisableDashboard();

  await saveLayout(member, {hidden: [widget.id]}).expect(200);

  expect((await fetchLayout(manager)).hidden).toEqual([]);
});

test("a layout drops the id of another dashboard's widget", async () => {
  const {admin, member, widget, saveLayout} = await createCustomisableDashboard();
  const otherWidget = await createTestWidget(admin);

  const response = await saveLayout(member, {pinnedWidgetIds: [otherWidget.id, widget.id]});

  expect(response.body.pinnedWidgetIds).toEqual([widget.id]);
});

test("pinned widgets are listed in the user's order", async () => {
  const {admin, member, widget, saveLayout} = await createCustomisableDashboard();
  const secondWidget = await createTestWidget(admin, {dashboardId: widget.dashboardId});
  await createTestWidget(admin, {dashboardId: widget.dashboardId});

  await saveLayout(member, {widgetOrder: [secondWidget.id], pinnedWidgetIds: [widget.id, secondWidget.id]});

  expect((await member.get('/widgets/pinned')).body.items).toEqual([secondWidget, widget]);
});

test('a pinned widget leaves the list when the user leaves its audience', async () => {
  const {admin, member, widget, saveLayout} = await createCustomisableDashboard();
  await saveLayout(member, {pinnedWidgetIds: [widget.id]}).expect(200);

  await admin.patch(`/admin/dashboards/${widget.dashboardId}`, {minimumRole: 'manager'}).expect(200);

  expect((await member.get('/widgets/pinned')).body.items).toEqual([]);
});

test('a user outside the audience cannot save a layout', async () => {
  const {admin, member, widget, saveLayout} = await createCustomisableDashboard();
  await admin.patch(`/admin/dashboards/${widget.dashboardId}`, {minimumRole: 'manager'}).expect(200);

  expect((await saveLayout(member, {})).status).toBe(404);
});
