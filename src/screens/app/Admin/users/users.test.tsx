import {screen, waitFor} from '@testing-library/react-native';
import {openAdminScreen} from '../../../../../test/admin';
import {fillField, pressButton, pressControl} from '../../../../../test/renderApp';

const openUsers = () => openAdminScreen('Users and roles');

async function submitNewUser(email) {
  await pressButton('Add people');
  await pressButton('Add one person');
  await fillField('Name', 'Ada Okafor');
  await fillField('E-mail address', email);
  await pressButton('Send invitation');
}

async function saveRole(userName, roleLabel) {
  await pressButton(userName);
  await pressButton('Change role');
  await pressControl('radio', roleLabel);
  await pressButton('Save role');
}

test('an added person is listed as invited', async () => {
  await openUsers();

  await submitNewUser('ada@acme.example');

  expect(await screen.findByRole('button', {name: /^Ada Okafor/})).toHaveTextContent(/Invited/);
});

test('a taken address is refused beside its field', async () => {
  const {member} = await openUsers();

  await submitNewUser(member.email);

  expect(await screen.findByRole('alert')).toHaveTextContent(/already has this address/);
});

test('the search narrows the list', async () => {
  await openUsers();
  await screen.findByText('Amara Diallo');

  await fillField('Search people', 'weber');

  await waitFor(() => expect(screen.queryByText('Amara Diallo')).not.toBeOnTheScreen());
  expect(screen.getByText('Jonas Weber')).toBeVisible();
});

test('offline, a search does not show the previous results as its matches', async () => {
  const {device} = await openUsers();
  await screen.findByText('Amara Diallo');
  await device.setAirplaneMode(true);

  await fillField('Search people', 'weber');

  expect(await screen.findByText('Not available offline')).toBeVisible();
});

test('a filter without matches can be cleared', async () => {
  await openUsers();
  await pressButton('Filter');
  await pressControl('tab', 'Status');
  await pressControl('radio', 'Deactivated');
  await pressButton('Apply');

  await pressButton('Clear filter');

  expect(await screen.findByText('Amara Diallo')).toBeVisible();
});

test('an edited name shows on the profile', async () => {
  await openUsers();
  await pressButton('Jonas Weber');

  await pressButton('Edit name and e-mail');
  await fillField('Name', 'Jonas Berg');
  await pressButton('Save changes');

  expect(await screen.findByRole('heading', {name: 'Jonas Berg'})).toBeVisible();
});

test('saving a name keeps an address that was changed meanwhile', async () => {
  const {admin, member} = await openUsers();
  await pressButton('Jonas Weber');
  await pressButton('Edit name and e-mail');
  await fillField('Name', 'Jonas Berg');
  await admin.patch(`/admin/users/${member.id}`, {email: 'berg@acme.example'});

  await pressButton('Save changes');

  await screen.findByRole('heading', {name: 'Jonas Berg'});
  expect((await admin.get(`/admin/users/${member.id}`)).email).toBe('berg@acme.example');
});

test('a new role shows on the profile', async () => {
  await openUsers();

  await saveRole('Jonas Weber', 'Manager');

  expect(await screen.findByRole('button', {name: /^Change role/})).toHaveTextContent(/Manager/);
});

test('the last administrator is told why they cannot be demoted', async () => {
  await openUsers();

  await saveRole('Priya Raman', 'Member');

  expect(await screen.findByText('Your organisation needs at least one active administrator.')).toBeOnTheScreen();
});

test('a deactivated user is offered reactivation', async () => {
  await openUsers();
  await pressButton('Jonas Weber');

  await pressButton('Deactivate');
  await screen.findByText('Deactivate Jonas Weber?');
  await pressButton('Deactivate');

  expect(await screen.findByRole('button', {name: /^Reactivate/})).toBeVisible();
});

test('an administrator is warned before deactivating their own account', async () => {
  await openUsers();
  await pressButton('Priya Raman');

  await pressButton('Deactivate');

  expect(await screen.findByText(/^This is your own account/)).toBeOnTheScreen();
});

test('approving a deletion request erases the user', async () => {
  const {admin, member} = await openAdminScreen();
  await member.put('/me/deletion-request');
  await pressButton('Deletion requests');

  await pressButton('Erase data');
  await pressButton('Erase for good');

  await screen.findByText('Nothing to review');
  expect((await admin.get(`/admin/users/${member.id}`)).deletionStatus).toBe('erased');
});
