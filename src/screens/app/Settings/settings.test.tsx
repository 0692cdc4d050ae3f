import {screen, waitFor} from '@testing-library/react-native';
import {createTestTeam} from '../../../../test/backend';
import {createTeamDocument, openDocumentDetail, openDocumentsTab} from '../../../../test/documents';
import {waitForSettledFailure} from '../../../../test/offline';
import {
  createDevice,
  fillField,
  pressButton,
  pressControl,
  pressDrawerItem,
  renderApp,
} from '../../../../test/renderApp';
import {enrolFingerprint, findHomeTab} from '../../../../test/signIn';
import {listOfflineItems} from '../../../stores/useOfflineStore';

async function openSettings() {
  const {member} = await createTestTeam();
  const device = await renderApp(member);
  await pressDrawerItem('Settings');
  return {member, device};
}

describe('biometric unlock', () => {
  async function toggleBiometricUnlock(isEnabled) {
    await pressControl('switch', 'Biometric unlock');
    await screen.findByRole('switch', {name: /^Biometric unlock/, checked: isEnabled});
  }

  async function enableBiometricUnlock() {
    const device = await createDevice((await createTestTeam()).member);
    enrolFingerprint(device);
    await device.launchApp();
    await pressDrawerItem('Settings');
    await toggleBiometricUnlock(true);
    return device;
  }

  test('is disabled with an explanation when nothing is enrolled', async () => {
    await openSettings();

    expect(await screen.findByRole('switch', {name: /Set up a fingerprint or face/})).toBeDisabled();
  });

  test('locks the next launch once it is turned on', async () => {
    const device = await enableBiometricUnlock();

    await device.launchApp();

    expect(await screen.findByText('Portico is locked')).toBeVisible();
  });

  test('no longer locks a launch once it is turned off', async () => {
    const device = await enableBiometricUnlock();

    await toggleBiometricUnlock(false);
    await device.launchApp();

    expect(await findHomeTab()).toBeVisible();
  });
});

describe('changing the password', () => {
  async function submitPasswordChange(currentPassword) {
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'a much longer password');
    await pressButton('Save password');
  }

  test('is confirmed', async () => {
    const {member, device} = await openSettings();

    await submitPasswordChange(member.password);

    await waitFor(() => expect(device.toastMessages).toContain('Password changed'));
  });

  test('explains a wrong current password beside its field', async () => {
    await openSettings();

    await submitPasswordChange('not the password');

    expect(await screen.findByRole('alert')).toHaveTextContent('This is not your current password.');
  });
});

describe('"Clear offline data"', () => {
  async function clearOfflineData(device) {
    await pressDrawerItem('Settings');
    await pressButton('Clear offline data');
    await pressButton('Clear data');
    await waitFor(() => expect(device.toastMessages).toContain('Offline data cleared'));
  }

  test('leaves no file or record of a document', async () => {
    const device = await openDocumentDetail((await createTeamDocument()).member);
    await pressControl('switch', 'Keep offline');
    await waitFor(() => expect(listOfflineItems()).toHaveLength(1));
    await pressButton('Back');
    await device.setAirplaneMode(true);

    await clearOfflineData(device);

    await waitFor(() => expect([...device.files.keys()]).toEqual([]));
    expect([...device.storedValues.values()].join()).not.toContain('Plan.txt');
  });

  test('keeps an unsent upload', async () => {
    const device = await openDocumentsTab((await createTeamDocument()).member);
    await screen.findByText('Plan.txt');
    await device.setAirplaneMode(true);
    device.setPickedFile('minutes.txt', 'Minutes');
    await pressButton('Add a document or folder');
    await pressButton('File');
    await pressButton('Upload');
    await clearOfflineData(device);

    await pressButton('Sign out');

    expect(await screen.findByText('1 unsent change will be lost.')).toBeOnTheScreen();
  });
});

test('the theme survives a restart', async () => {
  const {device} = await openSettings();
  await pressButton('Theme');
  await pressControl('radio', 'Dark');

  await device.launchApp();
  await pressDrawerItem('Settings');

  expect(await screen.findByText('Dark')).toBeVisible();
});

test('turning e-mail notifications off reaches the server', async () => {
  const {member} = await openSettings();

  await pressControl('switch', 'E-mail notifications');

  await waitFor(async () => expect((await member.get('/me/account')).emailNotificationsEnabled).toBe(false));
});

test('an e-mail notification setting that failed to load can be retried', async () => {
  const device = await createDevice((await createTestTeam()).member);
  const stopFailing = device.network.failRequests(/^GET \/me\/account/);
  await device.launchApp();
  await pressDrawerItem('Settings');
  await waitForSettledFailure(device);
  stopFailing();

  await pressButton('Retry');

  expect(await screen.findByRole('switch', {name: /^E-mail notifications/})).toBeChecked();
});

test('a user can revoke their other device', async () => {
  const {member} = await openSettings();
  await pressButton('My devices');

  await pressButton(/^Revoke .* of Jonas Weber$/);
  await pressButton('Revoke device');

  await waitFor(() => expect(member.get('/me')).rejects.toThrow('device_revoked'));
});

test('a data deletion request shows as pending', async () => {
  await openSettings();

  await pressButton('Request data deletion');
  await pressButton('Send request');

  expect(await screen.findByText('An administrator will review it')).toBeVisible();
});

test('settings that need the server are disabled offline', async () => {
  const {device} = await openSettings();
  await screen.findByRole('switch', {name: /^E-mail notifications/});

  await device.setAirplaneMode(true);

  expect(await screen.findAllByRole(/button|switch/, {name: /Needs connection/, disabled: true})).toHaveLength(3);
});
