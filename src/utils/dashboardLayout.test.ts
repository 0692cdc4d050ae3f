import {listVisibleWidgets, replacePinnedWidgets} from './dashboardLayout';

const revenue = {id: 'revenue', dashboardId: 'finance'};
const costs = {id: 'costs', dashboardId: 'finance'};
const pallets = {id: 'pallets', dashboardId: 'operations'};

test('the order ignores a widget that was deleted', () => {
  const layout = {widgetOrder: ['deleted', 'costs', 'revenue'], hidden: []};

  expect(listVisibleWidgets({widgets: [revenue, costs], layout})).toEqual([costs, revenue]);
});

test.each([
  ['keeps the index of a dashboard that has pins', [revenue, pallets], [revenue, costs], [revenue, costs, pallets]],
  ["appends a dashboard's first pin", [pallets], [costs], [pallets, costs]],
  ["removes a dashboard's last pin", [revenue, pallets], [], [pallets]],
])('replacing pinned widgets %s', (_description, allWidgets, pinnedWidgets, expected) => {
  expect(replacePinnedWidgets(allWidgets, {dashboardId: 'finance', pinnedWidgets})).toEqual(expected);
});
