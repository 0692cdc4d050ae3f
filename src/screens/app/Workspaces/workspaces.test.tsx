import {act, screen, waitFor} from '@testing-library/react-native';
import {createTestTeam, createTestUser} from '../../../../test/backend';
import {getQueryClient, waitForPrefetch, waitForSettledFailure} from '../../../../test/offline';
import {openFeature} from '../../../../test/planningScreens';
import {fillField, pressButton, pressControl, pressHardwareBack, renderApp} from '../../../../test/renderApp';

async function openWorkspaces(user) {
  const device = await renderApp(user);
  await openFeature('Workspaces');
  await screen.findByRole('button', {name: /^Operations/});
  return device;
}

test('a created workspace becomes the current one', async () => {
  await openWorkspaces((await createTestTeam()).manager);

  await pressButton('New workspace');
  await fillField('Name', 'Sales');
  await pressButton('Create workspace');

  expect(await screen.findByRole('button', {name: /^Sales/})).toHaveTextContent(/Current/);
});

describe('after the response to a new workspace is lost', () => {
  async function submitWithLostResponse(manager) {
    const device = await openWorkspaces(manager);
    await pressButton('New workspace');
    await fillField('Name', 'Sales');
    device.network.interceptRequests(/^POST \/workspaces/, ({dropResponse}) => dropResponse());
    await pressButton('Create workspace');
    await screen.findByText(/^Portico cannot be reached/);
    return device;
  }

  async function listNewWorkspaces(user) {
    return (await user.get('/workspaces')).items.filter(({name}) => name !== 'Operations');
  }

  test('creating again makes no second workspace', async () => {
    const {manager} = await createTestTeam();
    const device = await submitWithLostResponse(manager);

    await pressButton('Create workspace');

    await waitFor(() => expect(device.toastMessages).toContain('Workspace created'));
    expect(await listNewWorkspaces(manager)).toHaveLength(1);
  });

  test('an edited name is applied', async () => {
    const {manager} = await createTestTeam();
    const device = await submitWithLostResponse(manager);
    await fillField('Name', 'Export');

    await pressButton('Create workspace');

    await waitFor(() => expect(device.toastMessages).toContain('Workspace created'));
    expect(await listNewWorkspaces(manager)).toMatchObject([{name: 'Export'}]);
  });

  test('a newly selected member is added', async () => {
    const {manager, member} = await createTestTeam();
    const device = await submitWithLostResponse(manager);
    await pressButton('Members');
    await pressControl('checkbox', 'Jonas Weber');
    await pressButton('Done (1)');

    await pressButton('Create workspace');

    await waitFor(() => expect(device.toastMessages).toContain('Workspace created'));
    expect(await listNewWorkspaces(member)).toMatchObject([{name: 'Sales'}]);
  });
});

test('being added to a workspace does not change the current one', async () => {
  const {manager, member} = await createTestTeam();
  await openWorkspaces(member);

  await manager.post('/workspaces', {name: 'Accounts', memberIds: [member.id]});

  await screen.findByRole('button', {name: /^Accounts/});
  expect(screen.getByRole('button', {name: /^Operations/})).toHaveTextContent(/Current/);
});

test('leaving the form with a typed name asks first', async () => {
  await openWorkspaces((await createTestTeam()).manager);
  await pressButton('New workspace');
  await fillField('Name', 'Sales');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a member is not offered a new workspace', async () => {
  await openWorkspaces((await createTestTeam()).member);

  expect(screen.queryByRole('button', {name: 'New workspace'})).toBeNull();
});

test('one Retry loads the members when the workspaces failed too', async () => {
  const device = await openWorkspaces((await createTestTeam()).manager);
  await pressButton('Operations');
  await waitForPrefetch(device);
  const stopFailing = device.network.failRequests(/^GET \/(workspaces|users)/);
  await act(() => getQueryClient().resetQueries());
  await screen.findByText('This could not be loaded');
  await waitForSettledFailure(device);
  stopFailing();

  await pressButton('Retry');

  expect(await screen.findByRole('button', {name: 'Remove Jonas Weber'})).toBeVisible();
});

test('a manager renames a workspace', async () => {
  await openWorkspaces((await createTestTeam()).manager);
  await pressButton('Operations');

  await pressButton('Rename workspace');
  await fillField('Name', 'Logistics');
  await pressButton('Rename');

  expect(await screen.findByText('Logistics')).toBeVisible();
});

test('a manager adds a member', async () => {
  const {organisation, manager} = await createTestTeam();
  await createTestUser(organisation, 'member', 'Mei Tanaka');
  await openWorkspaces(manager);
  await pressButton('Operations');

  await pressButton('Add members');
  await pressControl('checkbox', 'Mei Tanaka');
  await pressButton('Add (1)');

  expect(await screen.findByText('4 members')).toBeVisible();
});

test('a failed addition keeps the chosen people', async () => {
  const {organisation, manager} = await createTestTeam();
  await createTestUser(organisation, 'member', 'Mei Tanaka');
  const {network} = await openWorkspaces(manager);
  network.interceptRequests(/^PUT \/workspaces/, ({respond}) => respond(500, {code: 'internal_error'}));
  await pressButton('Operations');
  await pressButton('Add members');
  await pressControl('checkbox', 'Mei Tanaka');

  await pressButton('Add (1)');

  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByRole('checkbox', {name: /Mei Tanaka/})).toBeChecked();
});

test('a manager removes a member', async () => {
  await openWorkspaces((await createTestTeam()).manager);
  await pressButton('Operations');

  await pressButton('Remove Jonas Weber');
  await pressButton('Remove');

  expect(await screen.findByText('2 members')).toBeVisible();
});

test('a manager who leaves a workspace returns to the list', async () => {
  await openWorkspaces((await createTestTeam()).manager);
  await pressButton('Operations');

  await pressButton('Leave workspace');
  await pressButton('Leave');

  expect(await screen.findByText('No workspaces yet')).toBeVisible();
});

test('a rename on another device appears live', async () => {
  const {manager, member, workspace} = await createTestTeam();
  await openWorkspaces(member);

  await manager.patch(`/workspaces/${workspace.id}`, {name: 'Logistics'});

  expect(await screen.findByText('Logistics')).toBeVisible();
});

test('creating a workspace needs a connection', async () => {
  const device = await openWorkspaces((await createTestTeam()).manager);

  await device.setAirplaneMode(true);

  expect(screen.getByRole('button', {name: 'New workspace'})).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeVisible();
});

test("Android's back button closes a sheet without leaving the screen", async () => {
  await openWorkspaces((await createTestTeam()).manager);
  await pressButton('Operations');
  await pressButton('Rename workspace');

  await pressHardwareBack();

  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
  expect(await screen.findByText('3 members')).toBeVisible();
});
