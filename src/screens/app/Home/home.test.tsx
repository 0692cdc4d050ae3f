import {act, screen} from '@testing-library/react-native';
import {addHours} from 'date-fns/addHours';
import {RefreshControl} from 'react-native';
import {createTestOrganisation, createTestTeam, createTestUser} from '../../../../test/backend';
import {disableSocket} from '../../../../test/chatApp';
import {createChatTeam, postMessages} from '../../../../test/chatBackend';
import {waitForPrefetch} from '../../../../test/offline';
import {createTestEvent, createTestOrder, createTestTask, getRelativeDate} from '../../../../test/planning';
import {fillField, pressButton, renderApp} from '../../../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

async function renderNewOrganisation(role = 'admin') {
  const user = await createTestUser(await createTestOrganisation(), role, 'Noor Haddad');
  return {user, device: await renderApp(user)};
}

test('the count of unread messages follows new messages', async () => {
  const {manager, member, channel} = await createChatTeam();
  await renderApp(member);
  await screen.findByRole('button', {name: '0 unread messages'});

  await postMessages(manager, channel, 2);

  expect(await screen.findByRole('button', {name: '2 unread messages'})).toBeVisible();
});

test('the count of orders to approve opens them', async () => {
  const team = await createTestTeam();
  await renderApp(team.manager);
  await createTestOrder(team);

  await pressButton('1 to approve');

  expect(await screen.findByText(/Norrland Racking/)).toBeVisible();
});

test('only open tasks that are due within 7 days are listed', async () => {
  const team = await createTestTeam();
  await createTestTask(team, {title: 'Task in 7 days', dueDate: getRelativeDate(7)});
  await createTestTask(team, {title: 'Task in 8 days', dueDate: getRelativeDate(8)});
  await createTestTask(team, {title: 'Task that is done', dueDate: getRelativeDate(1), status: 'done'});
  await createTestTask(team, {title: 'Task without a date'});

  await waitForPrefetch(await renderApp(team.member));

  expect(await screen.findByText(/^Task /)).toHaveTextContent('Task in 7 days');
});

test('a due task opens its detail', async () => {
  const team = await createTestTeam();
  await renderApp(team.member);
  await createTestTask(team, {description: 'Aisles 1 to 12', dueDate: getRelativeDate(1)});

  await pressButton('Count stock');

  expect(await screen.findByText('Aisles 1 to 12')).toBeVisible();
});

test('a new invitation opens from the next event', async () => {
  const team = await createTestTeam();
  await renderApp(team.member);
  await screen.findByText('No upcoming events');
  await createTestEvent(team, {start: addHours(new Date(), 1), end: addHours(new Date(), 2)});

  await pressButton('Stand-up');

  expect(await screen.findByText(/^\d attendees?$/)).toBeVisible();
});

test('pulling down refreshes Home', async () => {
  const team = await createTestTeam();
  disableSocket();
  await waitForPrefetch(await renderApp(team.member));
  await screen.findByText('Nothing is due');
  await createTestTask(team, {dueDate: getRelativeDate(1)});

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Count stock')).toBeVisible();
});

test.each([
  ['manager', 'Create your first workspace'],
  ['member', "Ask a manager to add you to your team's workspace."],
])('a %s without a workspace reads "%s"', async (role, expectedText) => {
  await renderNewOrganisation(role);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

describe('the first steps', () => {
  test('lead to creating a workspace', async () => {
    await renderNewOrganisation();

    await pressButton('Create a workspace');
    await fillField('Name', 'Studio');
    await pressButton('Create workspace');

    expect(await screen.findByText('1 of 5 steps done')).toBeVisible();
  });

  test('lead to a dashboard form without an empty workspace picker', async () => {
    await renderNewOrganisation();

    await pressButton('Build a dashboard');
    await screen.findByRole('button', {name: 'Create dashboard'});

    expect(screen.queryByRole('button', {name: /^Limit to a workspace/})).toBeNull();
  });

  test('disable a step that needs a workspace', async () => {
    await renderNewOrganisation();

    expect(await screen.findByRole('button', {name: /^Start a channel/})).toBeDisabled();
  });

  test('are marked as done while Home is open', async () => {
    const {user} = await renderNewOrganisation();
    const workspace = await user.post('/workspaces', {name: 'Studio', memberIds: []});
    await screen.findByText('1 of 5 steps done');

    await user.upload('/documents', {folderId: workspace.rootFolderId});

    expect(await screen.findByText('2 of 5 steps done')).toBeVisible();
  });

  test('stay hidden after a restart', async () => {
    const {device} = await renderNewOrganisation();
    await pressButton('Hide the first steps');

    await device.launchApp();

    await screen.findByRole('button', {name: '0 notifications'});
    expect(screen.queryByText('Set up Acme')).toBeNull();
  });
});
