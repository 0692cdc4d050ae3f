import {createTestTeam} from '../test/backend';
import {addTestWidget, createTestDashboard} from '../test/dashboards';
import {BACKEND_PORT} from '../test/ports';
import {expect, pressButton, pressTab, test} from './fixtures';

async function openDashboard(openDevice, user, contextOptions) {
  const {page} = await openDevice(user, contextOptions);
  await pressTab(page, 'Dashboards');
  await pressButton(page, /^Finance/);
  await expect(page.getByText('€45', {exact: true})).toBeVisible();
  return page;
}

test('a widget hidden on one device stays hidden on another', async ({openDevice}) => {
  const {admin, member} = await createTestTeam();
  await createTestDashboard(admin);
  const firstPage = await openDashboard(openDevice, member);

  await pressButton(firstPage, 'Customise');
  await Promise.all([firstPage.waitForResponse(/\/layout$/), pressButton(firstPage, 'Remove Revenue')]);
  const secondPage = await openDashboard(openDevice, member);

  await expect(secondPage.getByText('Revenue')).toHaveCount(0);
});

test('a point posted with an API key appears on an open dashboard', async ({openDevice, request}) => {
  const {admin, member} = await createTestTeam();
  await createTestDashboard(admin);
  const {secret} = await admin.post('/admin/api-keys', {name: 'Accounting'});
  const page = await openDashboard(openDevice, member);
  await expect(page.getByText('€120')).toBeVisible();

  await request.post(`http://127.0.0.1:${BACKEND_PORT}/metrics/points`, {
    headers: {Authorization: `Bearer ${secret}`},
    data: {points: [{metricKey: 'revenue', ts: new Date().toISOString(), value: 480}]},
    failOnStatusCode: true,
  });

  await expect(page.getByText('€600')).toBeVisible();
});

test('a vertical swipe over a chart scrolls the page', async ({openDevice}) => {
  const {admin, member} = await createTestTeam();
  const {dashboard} = await createTestDashboard(admin);
  for (const title of ['Daily', 'Weekly', 'Monthly']) {
    await addTestWidget(admin, dashboard, {title, type: 'line', metricKey: 'revenue'});
  }
  const page = await openDashboard(openDevice, member, {hasTouch: true, viewport: {width: 390, height: 640}});
  const chartBox = await page.getByRole('slider', {name: /^Daily/}).boundingBox();
  const session = await page.context().newCDPSession(page);

  for (let offset = 0; offset <= 240; offset += 20) {
    const touchPoints = [{x: chartBox.x + 150, y: chartBox.y + 100 - offset}];
    await session.send('Input.dispatchTouchEvent', {type: offset === 0 ? 'touchStart' : 'touchMove', touchPoints});
  }

  await expect(page.getByRole('tab', {name: '30 days'})).not.toBeInViewport();
});
