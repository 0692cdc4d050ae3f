import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {openAdminScreen} from '../../../../test/admin';
import {addTestWidget, createTestDashboard} from '../../../../test/dashboards';
import {fillField, pressButton, pressControl, pressTab} from '../../../../test/renderApp';

afterEach(() => jest.clearAllMocks());

async function openWithDashboard(rowTitle) {
  const fixture = await openAdminScreen();
  const dashboardFixture = await createTestDashboard(fixture.admin);
  await pressButton(rowTitle);
  return {...fixture, ...dashboardFixture};
}

async function pickOption(fieldLabel, optionName) {
  await pressButton(`${fieldLabel}:`);
  await pressControl('radio', optionName);
}

async function pickNewMetric(metricKey) {
  await pressButton('Metric:');
  await fillField('Search, or name a new metric', metricKey);
  await pressControl('radio', metricKey);
}

async function pickCsvFile(content, fileName = 'sales.csv') {
  const {admin, device} = await openAdminScreen('Metrics');
  device.setPickedFile(fileName, content);
  await pressButton('Import CSV');
  await pressButton('Choose a CSV file');
  return admin;
}

async function fetchStoredPoints(admin) {
  await screen.findByText(/^Newest value:/);
  const [metric] = (await admin.get('/admin/metrics')).items;
  return (await admin.get(`/admin/metrics/${metric.id}/points`)).items;
}

test('a new dashboard gets the chosen audience', async () => {
  await openAdminScreen('Dashboards');

  await pressButton('New dashboard');
  await fillField('Title', 'Sales');
  await pickOption('Who can see it', 'Managers');
  await pickOption('Limit to a workspace', 'Operations');
  await pressButton('Create dashboard');

  expect(await screen.findByText('Managers and administrators in Operations')).toBeVisible();
});

test('renaming a dashboard keeps an audience that was narrowed meanwhile', async () => {
  const {admin, dashboard} = await openWithDashboard('Dashboards');
  await pressButton('Finance');
  await screen.findByText('Title and audience');
  await pressButton('Finance');
  await fillField('Title', 'Treasury');
  await admin.patch(`/admin/dashboards/${dashboard.id}`, {minimumRole: 'admin'});

  await pressButton('Save changes');

  expect(await screen.findByRole('button', {name: /^Treasury/})).toHaveTextContent(/Administrators/);
});

test('renaming a widget keeps a metric that was changed meanwhile', async () => {
  const {admin, revenueWidget} = await openWithDashboard('Dashboards');
  await pressButton('Finance');
  await pressButton('Revenue');
  await fillField('Title', 'Turnover');
  await admin.patch(`/admin/widgets/${revenueWidget.id}`, {metricKey: 'sales'});

  await pressButton('Save changes');

  expect(await screen.findByRole('button', {name: /^Turnover/})).toHaveTextContent(/Number · sales/);
});

test('the preview follows the widget form', async () => {
  await openWithDashboard('Dashboards');
  await pressButton('Finance');
  await pressButton('Add a widget');

  await pickOption('Metric', 'costs');
  await pressTab('Number');
  await fillField('Unit', 'USD');

  expect(await screen.findByText('$45')).toBeVisible();
});

test('the preview of a new metric says where its values come from', async () => {
  await openWithDashboard('Dashboards');
  await pressButton('Finance');
  await pressButton('Add a widget');

  await pickNewMetric('sales');

  expect(await screen.findByText(/^Enter or import its values/)).toBeVisible();
});

test('a built-in metric brings its own widget settings', async () => {
  const {admin, dashboard} = await openWithDashboard('Dashboards');
  await pressButton('Finance');
  await pressButton('Add a widget');

  await pickOption('Metric', 'Overdue tasks');
  await pressButton('Add widget');
  await screen.findByRole('button', {name: 'Move Overdue tasks up'});

  const {widgets} = await admin.get(`/dashboards/${dashboard.id}`);
  expect(widgets.at(-1)).toMatchObject({metricKey: 'builtin.tasks.overdue', aggregation: 'last', isLowerBetter: true});
});

test('a target must be above zero', async () => {
  await openWithDashboard('Dashboards');
  await pressButton('Finance');
  await pressButton('Revenue');

  await fillField('Target', '0');
  await pressButton('Save changes');

  expect(await screen.findByText('Enter a number above 0.')).toBeVisible();
});

test("a moved widget's position is announced", async () => {
  await openWithDashboard('Dashboards');
  await pressButton('Finance');

  await pressButton('Move Costs up');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Costs, position 1 of 2'),
  );
});

test('a move that the server refuses is not announced', async () => {
  const {device} = await openWithDashboard('Dashboards');
  await pressButton('Finance');
  device.network.interceptRequests(/^PATCH/, ({respond}) => respond(409, {code: 'conflict', message: 'refused'}));

  await pressButton('Move Costs up');
  await waitFor(() => expect(device.toastMessages).toHaveLength(1));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('deleting a dashboard returns to the list', async () => {
  await openWithDashboard('Dashboards');
  await pressButton('Finance');

  await pressButton('Delete dashboard');
  await pressButton('Delete');

  expect(await screen.findByText('No dashboards yet')).toBeVisible();
});

test('a typed value creates its metric', async () => {
  const {admin} = await openAdminScreen('Metrics');

  await pressButton('Add a value');
  await pickNewMetric('sales');
  await fillField('Value', '-12,5');
  await pressButton('Save value');

  expect(await fetchStoredPoints(admin)).toMatchObject([{value: -12.5, time: null}]);
});

async function openAdminWithBuiltInMetric() {
  const {admin, device} = await openAdminScreen();
  const {dashboard} = await createTestDashboard(admin);
  await addTestWidget(admin, dashboard, {title: 'Backlog', metricKey: 'builtin.tasks.open'});
  return device;
}

test('Retry also loads the built-in metrics', async () => {
  const device = await openAdminWithBuiltInMetric();
  const refusal = {code: 'conflict', message: 'refused'};
  device.network.interceptRequests(/\/admin\/metrics/, ({respond}) => respond(409, refusal), 2);
  await pressButton('Metrics');

  await pressButton('Retry');

  expect(await screen.findByText('Open tasks')).toBeVisible();
});

test('a built-in metric is found by its name', async () => {
  await openAdminWithBuiltInMetric();
  await pressButton('Metrics');
  await screen.findByText('revenue');

  await fillField('Search metrics', 'open tasks');
  await waitFor(() => expect(screen.queryByText('revenue')).not.toBeOnTheScreen());

  expect(await screen.findByText('Open tasks')).toBeVisible();
});

test('the picker lists matching metrics before a new one', async () => {
  await openWithDashboard('Metrics');
  await pressButton('Add a value');
  await pressButton('Metric:');

  await fillField('Search, or name a new metric', 'rev');
  await screen.findByText('New metric');

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^revenue/);
});

test('a wrong value can be deleted', async () => {
  await openWithDashboard('Metrics');
  await pressButton('revenue');

  await pressButton('Delete the value of');
  await pressButton('Delete');

  expect(await screen.findByRole('heading', {name: 'No values'})).toBeVisible();
});

test('an import reports skipped rows before it saves', async () => {
  await pickCsvFile('Day;Sales\n15.03.2026;1.234,5\n16.03.2026;\n');

  expect(await screen.findByText(/^1 row will be skipped/)).toBeVisible();
});

test('an ambiguous file is imported as the user says', async () => {
  const admin = await pickCsvFile('Day;Net;Gross\n02/03/2026;1.234;1.500\n');

  await pressButton('Gross');
  await pressButton('Month first');
  await pressButton('With a decimal comma');
  await pressButton('Import 1 value');

  expect(await fetchStoredPoints(admin)).toMatchObject([{date: '2026-02-03', value: 1500}]);
});

test('the values are imported from the column that the user picks', async () => {
  const admin = await pickCsvFile('date,value,Gross\n2026-03-15,5,7\n');

  await pressButton('Values');
  await pressControl('radio', 'Gross');
  await pressButton('Import 1 value');

  expect(await fetchStoredPoints(admin)).toMatchObject([{value: 7}]);
});

test("the column picker gives each column's position", async () => {
  await pickCsvFile('date,value,Gross\n2026-03-15,5,7\n');

  await pressButton('Values');

  expect(await screen.findByRole('radio', {name: /^Gross/})).toHaveTextContent(/Column 3/);
});

test('an import explains a faulty row', async () => {
  await pickCsvFile('date,value\n2026-03-15,5\n2026-03-16,five\n');

  expect(await screen.findByText(/"five" is not a number/)).toBeVisible();
});

test('the question about the decimal mark does not round its example', async () => {
  await pickCsvFile('date;value\n2026-03-15;1.500\n');

  expect(await screen.findByText('It is between 1 and 2')).toBeVisible();
});

test('an import says when its column has no values', async () => {
  await pickCsvFile('date,value\n2026-03-15,\n');

  expect(await screen.findByText('The column “value” has no values.')).toBeVisible();
});

test('a file with a reserved name suggests no metric', async () => {
  await pickCsvFile('date,value\n2026-03-15,5\n', 'builtin.sales.csv');

  expect(await screen.findByText('Choose or name a metric')).toBeVisible();
});

test('adding values needs a connection', async () => {
  const {device} = await openAdminScreen('Metrics');

  await device.setAirplaneMode(true);

  await waitFor(() => expect(screen.getByRole('button', {name: 'Add a value'})).toBeDisabled());
});
