import {screen} from '@testing-library/react-native';
import {addHours} from 'date-fns/addHours';
import {createTestTeam} from '../../../../test/backend';
import {navigateToThread} from '../../../../test/chatApp';
import {createChatTeam, postMessages} from '../../../../test/chatBackend';
import {createTestDashboard} from '../../../../test/dashboards';
import {renderAppOffline} from '../../../../test/offline';
import {createTestEvent, createTestTask, getRelativeDate} from '../../../../test/planning';
import {createDevice, fillField, pressButton, pressControl} from '../../../../test/renderApp';

const DAY_MS = 86_400_000;
const TIMER_NAMES = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

afterEach(() => jest.useRealTimers());

/** By then the access token has expired. */
async function launchNextDay(device) {
  jest.useFakeTimers({now: Date.now() + DAY_MS, doNotFake: TIMER_NAMES});
  await device.launchApp();
}

function createEventInHours(team, title, hourCount) {
  const start = addHours(new Date(), hourCount);
  return createTestEvent(team, {title, start, end: addHours(start, 1)});
}

async function renderPinnedWidgetOffline() {
  const {admin, member} = await createTestTeam();
  const {dashboard, revenueWidget} = await createTestDashboard(admin);
  const layout = {widgetOrder: [], hidden: [], pinnedWidgetIds: [revenueWidget.id]};
  await member.put(`/dashboards/${dashboard.id}/layout`, layout);
  return renderAppOffline(member);
}

describe('a cold start with an expired access token', () => {
  test('shows the pinned widgets in airplane mode', async () => {
    await launchNextDay(await renderPinnedWidgetOffline());

    expect(await screen.findByText('€120')).toBeVisible();
  });

  test('shows the pinned widgets while no request is answered', async () => {
    const device = await renderPinnedWidgetOffline();
    device.network.interceptRequests(/./, () => {}, Infinity);
    await device.setAirplaneMode(false);

    await launchNextDay(device);

    expect(await screen.findByText('€120')).toBeVisible();
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test('lists a task that has come within 7 days overnight', async () => {
    const team = await createTestTeam();
    await createTestTask(team, {dueDate: getRelativeDate(8)});

    await launchNextDay(await renderAppOffline(team.member));

    expect(await screen.findByText('Count stock')).toBeVisible();
  });

  test('replaces an event that has ended with the following one', async () => {
    const team = await createTestTeam();
    await createEventInHours(team, 'Stand-up', 1);
    await createEventInHours(team, 'Supplier review', 48);

    await launchNextDay(await renderAppOffline(team.member));

    expect(await screen.findByText('Supplier review')).toBeVisible();
  });
});

test('Home says so when nothing is cached', async () => {
  const device = await createDevice((await createTestTeam()).member);
  await device.setAirplaneMode(true);

  await device.launchApp();

  expect(await screen.findByText('Not available offline')).toBeVisible();
});

test('a task that is done offline leaves Home at once', async () => {
  const team = await createTestTeam();
  await createTestTask(team, {dueDate: getRelativeDate(1)});
  await renderAppOffline(team.member);

  await pressControl('checkbox', 'Done: Count stock');

  expect(await screen.findByText('Nothing is due')).toBeVisible();
});

test('an event that was created offline is the next event after a restart', async () => {
  const device = await renderAppOffline((await createTestTeam()).member);
  await pressButton('No upcoming events');
  await fillField('Title', 'Site visit');
  await pressButton('Create event');
  await screen.findByText('1 unsent');

  await device.launchApp();

  expect(await screen.findByRole('button', {name: /^Site visit/})).toHaveTextContent(/Waiting to send/);
});

test('a thread that was read offline stays read after a restart', async () => {
  const {manager, member, channel} = await createChatTeam();
  await postMessages(manager, channel, 2);
  const device = await renderAppOffline(member);
  await screen.findByRole('button', {name: '2 unread messages'});
  await navigateToThread();
  await screen.findByText('Message 1');

  await device.launchApp();

  expect(await screen.findByRole('button', {name: '0 unread messages'})).toBeVisible();
});
