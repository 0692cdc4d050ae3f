import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createTestTeam} from '../../../../test/backend';
import {addTestWidget, createTestDashboard, postTestPoint} from '../../../../test/dashboards';
import {waitForPrefetch, waitForSettledFailure} from '../../../../test/offline';
import {createDevice, pressButton, pressTab, renderApp} from '../../../../test/renderApp';

async function createFixture() {
  const team = await createTestTeam();
  return {...team, ...(await createTestDashboard(team.admin)), device: await createDevice(team.member)};
}

async function openDashboard(device, expectedText = '€45') {
  await device.launchApp();
  await pressTab('Dashboards');
  await pressButton('Finance');
  await screen.findByText(expectedText);
}

async function renderDashboard() {
  const fixture = await createFixture();
  await openDashboard(fixture.device);
  await screen.findByText('€120');
  return fixture;
}

async function customiseDashboard(...buttonNames) {
  for (const buttonName of ['Customise', ...buttonNames, 'Back']) {
    await pressButton(buttonName);
  }
}

function listWidgetTitles() {
  return screen.queryAllByText(/^(Revenue|Costs|Margin)$/).map(element => element.props.children);
}

function waitForSavedLayout({member, dashboard}, expected) {
  return waitFor(async () => expect((await member.get(`/dashboards/${dashboard.id}`)).layout).toMatchObject(expected));
}

test('an administrator without dashboards is offered the first one', async () => {
  await renderApp((await createTestTeam()).admin);

  await pressTab('Dashboards');

  expect(await screen.findByRole('button', {name: 'Create your first dashboard'})).toBeVisible();
});

test('a widget whose feed stopped three days ago shows that age', async () => {
  await renderDashboard();

  expect(screen.getByRole('button', {name: /^Revenue/})).toHaveTextContent(/Updated 3 days ago/);
});

test('a value dated today is not called hours old', async () => {
  const {admin} = await renderDashboard();
  const today = new Date().toISOString().slice(0, 10);

  await admin.post('/metrics/points', {points: [{metricKey: 'revenue', ts: today, value: 30}]});

  expect(await screen.findByText('Updated today')).toBeVisible();
});

test('a longer range includes older points', async () => {
  const {admin} = await renderDashboard();
  await postTestPoint(admin, 'revenue', 80, 70);

  await pressTab('90 days');

  expect(await screen.findByText('€200')).toBeVisible();
});

test('a new point refetches only the widgets on its metric', async () => {
  const {admin, device, revenueWidget} = await renderDashboard();
  // The first update may arrive through the refetch that follows the socket's connection.
  await postTestPoint(admin, 'costs', 5);
  await screen.findByText('€50');
  device.network.requestLines.length = 0;

  await postTestPoint(admin, 'revenue', 30);
  await screen.findByText('€150');

  expect(new Set(device.network.requestLines.filter(line => line.includes('/points')))).toEqual(
    new Set([`GET /widgets/${revenueWidget.id}/points?range=30d`]),
  );
});

test('a widget that failed to load recovers on Retry', async () => {
  const {device, revenueWidget} = await createFixture();
  const stopFailing = device.network.failRequests(new RegExp(revenueWidget.id));
  await openDashboard(device);
  await waitForSettledFailure(device);
  stopFailing();

  await pressButton('Retry');

  expect(await screen.findByText('€120')).toBeVisible();
});

test("a widget's screen lists its data as a table", async () => {
  const {admin} = await renderDashboard();
  await admin.post('/metrics/points', {points: [{metricKey: 'revenue', ts: '1980-01-01', value: 1234.5}]});

  await pressButton('Revenue');
  await pressTab('All');

  expect(await screen.findByRole('row', {name: /1980/})).toHaveTextContent(/€1,234\.50/);
});

test('the table of a pie of averages names the sum of the labels past the 200th as a total', async () => {
  const {admin, dashboard, device} = await createFixture();
  const widget = await addTestWidget(admin, dashboard, {
    title: 'Prices',
    metricKey: 'prices',
    type: 'pie',
    aggregation: 'average',
  });
  await postTestPoint(admin, 'prices', 10);
  // The list renders only its first rows, so the response is given an omitted value without 200 labels before it.
  const series = {...(await admin.get(`/widgets/${widget.id}/points?range=30d`)), omittedValue: 30};
  device.network.interceptRequests(new RegExp(widget.id), ({respond}) => respond(200, series), Infinity);
  await openDashboard(device);

  await pressButton('Prices');

  expect(await screen.findByRole('row', {name: /^Total of other averages/})).toHaveTextContent(/€30$/);
});

test('an open dashboard is withdrawn when the user leaves its audience', async () => {
  const {admin, dashboard} = await renderDashboard();

  await admin.patch(`/admin/dashboards/${dashboard.id}`, {minimumRole: 'manager'});

  expect(await screen.findByText('No longer available')).toBeVisible();
});

test('a removed widget stays hidden on another device', async () => {
  const fixture = await renderDashboard();
  await customiseDashboard('Remove Revenue');
  await waitForSavedLayout(fixture, {hidden: [fixture.revenueWidget.id]});

  await openDashboard(await createDevice(fixture.member));

  expect(listWidgetTitles()).toEqual(['Costs']);
});

test('a removed widget can be added again', async () => {
  await renderDashboard();

  await customiseDashboard('Remove Revenue', 'Remove Costs', 'Add Revenue');

  expect(listWidgetTitles()).toEqual(['Revenue']);
});

test.each([
  [['Move Costs up'], 'Costs, position 1 of 2'],
  [['Remove Costs'], 'Costs removed'],
  [['Remove Costs', 'Add Costs'], 'Costs added'],
  [['Remove Costs', 'Restore the original layout'], 'Original layout restored'],
])('after %j a screen reader announces "%s"', async (buttonNames, expected) => {
  await renderDashboard();

  await customiseDashboard(...buttonNames);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected);
});

test('the original layout can be restored', async () => {
  await renderDashboard();

  await customiseDashboard('Move Costs up', 'Remove Revenue', 'Restore the original layout');

  expect(listWidgetTitles()).toEqual(['Revenue', 'Costs']);
});

test('a widget that an administrator adds follows the reordered ones', async () => {
  const {admin, dashboard} = await renderDashboard();
  await customiseDashboard('Move Costs up');

  await addTestWidget(admin, dashboard, {title: 'Margin', metricKey: 'margin'});

  await waitFor(() => expect(listWidgetTitles()).toEqual(['Costs', 'Revenue', 'Margin']));
});

test('a layout changed offline shows at once', async () => {
  const {device} = await renderDashboard();
  await device.setAirplaneMode(true);

  await customiseDashboard('Move Revenue down');

  expect(listWidgetTitles()).toEqual(['Costs', 'Revenue']);
});

test('changes made offline are sent as one layout after reconnecting', async () => {
  const fixture = await renderDashboard();
  const {device, revenueWidget, costsWidget} = fixture;
  await device.setAirplaneMode(true);
  await customiseDashboard('Remove Revenue', 'Pin Costs to Home');

  await device.setAirplaneMode(false);
  await waitForSavedLayout(fixture, {hidden: [revenueWidget.id], pinnedWidgetIds: [costsWidget.id]});

  expect(device.network.requestLines.filter(line => line.endsWith('/layout'))).toHaveLength(1);
});

test('discarding a refused layout restores the saved one', async () => {
  const {device} = await renderDashboard();
  device.network.interceptRequests(/layout$/, ({respond}) => respond(409, {code: 'conflict', message: 'refused'}));
  await customiseDashboard('Remove Revenue');

  await pressButton('Discard');

  expect(listWidgetTitles()).toEqual(['Revenue', 'Costs']);
});

describe('offline', () => {
  afterEach(() => jest.useRealTimers());

  test('cached values say when they were last updated', async () => {
    const {device} = await renderDashboard();

    await device.setAirplaneMode(true);

    expect(screen.getByText(/^Offline · Last updated \w+ \d\d:\d\d$/)).toBeVisible();
  });

  test('cached values still show after a restart on a later day', async () => {
    const {device} = await renderDashboard();
    await device.setAirplaneMode(true);

    jest.useFakeTimers({
      now: Date.now() + 3 * 86_400_000,
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate'],
    });
    await openDashboard(device, '€120');

    expect(screen.getByText(/^Offline · Last updated \d+ \w+/)).toBeVisible();
  });

  test('a pinned widget is available although its dashboard was never opened', async () => {
    const {member, dashboard, revenueWidget, device} = await createFixture();
    await member.put(`/dashboards/${dashboard.id}/layout`, {
      widgetOrder: [],
      hidden: [],
      pinnedWidgetIds: [revenueWidget.id],
    });
    await device.launchApp();
    await waitForPrefetch(device);

    await device.setAirplaneMode(true);
    await openDashboard(device);

    expect(screen.getByText('€120')).toBeVisible();
  });
});
