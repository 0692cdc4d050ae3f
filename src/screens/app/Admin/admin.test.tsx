import {screen, waitFor} from '@testing-library/react-native';
import {openAdminScreen} from '../../../../test/admin';
import {createTestTeam, createTestUser} from '../../../../test/backend';
import {waitForSettledFailure} from '../../../../test/offline';
import {fillField, pressButton, pressControl, pressTab, renderApp} from '../../../../test/renderApp';

test('a manager is not offered Admin', async () => {
  await renderApp((await createTestTeam()).manager);

  await pressTab('More');

  await screen.findByRole('button', {name: 'Workspaces'});
  expect(screen.queryByRole('button', {name: 'Admin'})).toBeNull();
});

test.each(['Users and roles', 'Single sign-on'])('"%s" closes when the role is lost', async rowTitle => {
  const {admin, organisation} = await openAdminScreen(rowTitle);
  const otherAdmin = await createTestUser(organisation, 'admin', 'Noor Haddad');

  await otherAdmin.patch(`/admin/users/${admin.id}`, {role: 'member'});

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
});

test('administration needs a connection', async () => {
  const {device} = await openAdminScreen();

  await device.setAirplaneMode(true);

  expect(screen.getByRole('button', {name: /^Devices/, disabled: true})).toHaveTextContent(/Needs connection/);
});

test("the organisation's settings are saved together", async () => {
  const {admin} = await openAdminScreen('Organisation settings');

  await fillField('Name', 'Larch');
  await pressControl('switch', 'Require a verification code');
  await pressButton('Time zone');
  await fillField('Search', 'new york');
  await pressControl('radio', 'New York');
  await pressButton('Save changes');

  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
  expect(await admin.get('/admin/organisation')).toMatchObject({
    name: 'Larch',
    timeZone: 'America/New_York',
    mfaRequired: true,
  });
});

test('renaming the organisation keeps a setting that was changed meanwhile', async () => {
  const {admin} = await openAdminScreen('Organisation settings');
  await fillField('Name', 'Larch');
  await admin.patch('/admin/organisation', {mfaRequired: true});

  await pressButton('Save changes');

  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
  expect(await admin.get('/admin/organisation')).toMatchObject({name: 'Larch', mfaRequired: true});
});

test('counts that failed to load can be retried', async () => {
  const device = await renderApp((await createTestTeam()).admin);
  const stopFailing = device.network.failRequests(/^GET \/admin\/organisation\/counts/);
  await pressTab('More');
  await pressButton('Admin');
  await waitForSettledFailure(device);
  stopFailing();

  await pressButton('Retry');

  expect(await screen.findByText('Have signed in')).toBeVisible();
});

test("one Retry loads both the organisation's settings and the time zones", async () => {
  const device = await renderApp((await createTestTeam()).admin);
  const stopFailing = device.network.failRequests(/^GET \/admin\//);
  await pressTab('More');
  await pressButton('Admin');
  await pressButton('Organisation settings');
  await waitForSettledFailure(device);
  stopFailing();

  await pressButton('Retry');

  expect(await screen.findByLabelText('Name')).toBeVisible();
});
