import {screen, waitFor} from '@testing-library/react-native';
import {openAdminScreen} from '../../../../../test/admin';
import {createTestTeam} from '../../../../../test/backend';
import {fillField, pressButton, pressControl, pressTab, renderApp} from '../../../../../test/renderApp';

const REVOCATION_MESSAGE = 'Access on this device was revoked, and its data was removed.';

test('an administrator revokes a device found by its user', async () => {
  const {member} = await openAdminScreen('Devices');
  await screen.findByText(/^Amara Diallo/);
  await fillField('Search devices', 'jonas');
  await waitFor(() => expect(screen.queryByText(/^Amara Diallo/)).not.toBeOnTheScreen());

  await pressButton(/^Revoke .* of Jonas Weber$/);
  await pressButton('Revoke device');

  await screen.findByText('No devices found');
  await expect(member.get('/me')).rejects.toThrow('device_revoked');
});

test('a connected device is signed out as soon as it is revoked', async () => {
  const {admin, member} = await createTestTeam();
  const device = await renderApp(member);
  await screen.findByText(/^Member · Operations/);

  await admin.post(`/admin/devices/${device.deviceId}/revoke`);

  expect(await screen.findByText(REVOCATION_MESSAGE)).toBeVisible();
});

test('a device that is revoked while offline keeps no file, record, queued change or key once it syncs', async () => {
  const {admin, manager, member, workspace} = await createTestTeam();
  await manager.upload('/documents', {folderId: workspace.rootFolderId});
  const device = await renderApp(member);
  await pressTab('Documents');
  await pressButton('notes.txt');
  await pressControl('switch', 'Keep offline');
  await screen.findByText('Version 1 is on this device');
  await pressButton('Back');
  await device.setAirplaneMode(true);
  device.setPickedFile('unsent.txt', 'Written on the train');
  await pressButton('Add a document or folder');
  await pressButton('File');
  await pressButton('Upload');
  await screen.findByText('Waiting for a connection');
  await admin.post(`/admin/devices/${device.deviceId}/revoke`);

  await device.setAirplaneMode(false);

  await screen.findByText(REVOCATION_MESSAGE);
  const remainingKeys = [...device.keychain.keys(), ...device.storedValues.keys(), ...device.files.keys()];
  expect(remainingKeys.filter(key => key !== 'preferences/installationId')).toEqual([]);
});
