import {screen, waitFor} from '@testing-library/react-native';
import {createTeamDocument, openDocumentDetail, openDocumentsTab, uploadTestDocument} from '../../../../test/documents';
import {keepDocumentOffline, listDeviceFiles, readDeviceFile} from '../../../../test/previews';
import {createDevice, pressButton, pressControl, pressDrawerItem, pressTab} from '../../../../test/renderApp';

async function restartIntoOfflineList(device) {
  await device.launchApp();
  await pressTab('Documents');
  await pressButton('Offline');
}

function listOfflineRecords(device) {
  return [...device.storedValues.keys(), ...device.keychain.keys()].filter(key => key.includes('offline'));
}

async function keepOutdatedCopy() {
  const team = await keepDocumentOffline();
  await uploadTestDocument(team.manager, team.workspace, {content: 'Final wording'});
  await screen.findByText('Newer version available');
  await screen.findByText('Final wording', {includeHiddenElements: true});
  return team;
}

test('a document that is kept offline opens in airplane mode', async () => {
  const {device} = await keepDocumentOffline();
  await pressButton('Back');

  await device.setAirplaneMode(true);
  await pressButton('Plan.txt');
  await pressButton('Open preview');

  expect(await screen.findByText('First draft')).toBeOnTheScreen();
});

test('an offline copy is stored encrypted', async () => {
  const {device} = await keepDocumentOffline();

  const [path] = listDeviceFiles(device, 'persistentDirectory');

  expect(readDeviceFile(device, path)).not.toContain('First draft');
});

test('an offline document opens at a cold start without a cache while the server does not respond', async () => {
  const {device} = await keepDocumentOffline();
  device.network.interceptRequests(/./, () => {}, Infinity);
  await device.nativeServices.secureStore.removeItem('store-key.cache');

  await restartIntoOfflineList(device);
  await pressButton('Actions for Plan.txt');
  await pressButton('Details');
  await pressButton('Open preview');

  expect(await screen.findByText('First draft')).toBeOnTheScreen();
});

test("an offline copy opens after the app's directory has moved", async () => {
  const {device} = await keepDocumentOffline();
  const {fileStore} = device.nativeServices;
  await device.setAirplaneMode(true);
  for (const path of listDeviceFiles(device, 'persistentDirectory')) {
    await fileStore.moveFile(path, `/updated${path}`);
  }
  fileStore.persistentDirectory = `/updated${fileStore.persistentDirectory}`;

  await restartIntoOfflineList(device);
  await pressButton('Plan.txt');

  expect(await screen.findByText('First draft')).toBeOnTheScreen();
});

test('a view of an offline copy is audited after reconnecting', async () => {
  const {device, admin, member} = await keepDocumentOffline();
  const countViews = async () =>
    (await admin.get(`/admin/audit-entries?action=view&actorId=${member.id}`)).items.length;
  const onlineViewCount = await countViews();
  await device.setAirplaneMode(true);
  await restartIntoOfflineList(device);
  await pressButton('Plan.txt');
  await screen.findByText('First draft');

  await device.setAirplaneMode(false);

  await waitFor(async () => expect(await countViews()).toBe(onlineViewCount + 1));
});

test('the Offline list flags a document that changed while the device was offline', async () => {
  const {device, manager, workspace} = await keepDocumentOffline();
  await device.setAirplaneMode(true);
  await restartIntoOfflineList(device);
  await uploadTestDocument(manager, workspace, {content: 'Final wording'});

  await device.setAirplaneMode(false);

  expect(await screen.findByText('Newer version available')).toBeOnTheScreen();
});

test('updating replaces the offline copy', async () => {
  const {device} = await keepOutdatedCopy();

  await pressButton('Newer version available');

  expect(await screen.findByText('Version 2 is on this device')).toBeOnTheScreen();
  expect(listDeviceFiles(device, 'persistentDirectory')).toHaveLength(1);
});

test('an update that does not match its hash leaves the older copy', async () => {
  const {device} = await keepOutdatedCopy();
  device.network.interceptRequests(/\/preview$/, ({response}) => response.end('Final'));

  await pressButton('Newer version available');

  await waitFor(() => expect(device.toastMessages.at(-1)).toMatch(/cannot be reached/));
  expect(await screen.findByText('Version 1 is on this device')).toBeOnTheScreen();
});

test('in airplane mode, the preview falls back to an outdated copy', async () => {
  const {device} = await keepOutdatedCopy();
  await pressButton('Back');

  await device.setAirplaneMode(true);
  await pressButton('Plan.txt');
  await pressButton('Open preview');

  expect(await screen.findByText('First draft')).toBeOnTheScreen();
  expect(screen.getByText('This is version 1. The current version is 2.')).toBeVisible();
});

test('the copy of a document that was deleted meanwhile is removed on reconnecting', async () => {
  const {device, manager, document} = await keepDocumentOffline();
  await device.setAirplaneMode(true);
  await restartIntoOfflineList(device);
  await manager.delete(`/documents/${document.id}`);

  await device.setAirplaneMode(false);

  expect(await screen.findByText('Nothing kept offline')).toBeOnTheScreen();
  expect(listDeviceFiles(device, 'persistentDirectory')).toEqual([]);
});

test('a copy is removed when access to it is withdrawn', async () => {
  const {device, manager, document} = await keepDocumentOffline();
  await pressButton('Back');

  await manager.put(`/documents/${document.id}/permissions`, {
    items: [{principalType: 'user', principalId: manager.id, level: 'manage'}],
  });

  await waitFor(() => expect(device.files.size).toBe(0));
});

test('a server error during a sync removes no copy', async () => {
  const {device, document} = await keepDocumentOffline();
  const respondWithError = jest.fn(({respond}) => respond(500, {code: 'internal_error'}));
  device.network.interceptRequests(new RegExp(`^GET /documents/${document.id}$`), respondWithError, Infinity);

  await restartIntoOfflineList(device);
  await waitFor(() => expect(respondWithError).toHaveBeenCalled());
  await pressButton('Plan.txt');

  expect(await screen.findByText('First draft')).toBeOnTheScreen();
});

test('turning Keep offline off removes the copy', async () => {
  const {device} = await keepDocumentOffline();

  await pressControl('switch', 'Keep offline');

  await waitFor(() => expect(listDeviceFiles(device, 'persistentDirectory')).toEqual([]));
});

test('removing a copy in airplane mode asks first', async () => {
  const {device} = await keepDocumentOffline();
  await device.setAirplaneMode(true);

  await pressControl('switch', 'Keep offline');

  expect(await screen.findByText('Remove from this device?')).toBeOnTheScreen();
  expect(listDeviceFiles(device, 'persistentDirectory')).toHaveLength(1);
});

test('keeping a document offline needs a connection', async () => {
  const device = await openDocumentDetail((await createTeamDocument()).member);

  await device.setAirplaneMode(true);

  expect(screen.getByRole('switch', {name: /^Keep offline/, disabled: true})).toHaveTextContent(/Needs connection/);
});

test('revocation leaves no trace of an offline copy', async () => {
  const {device, admin} = await keepDocumentOffline();

  await admin.post(`/admin/devices/${device.deviceId}/revoke`);

  await screen.findByLabelText('Organisation domain');
  expect([...device.files.keys(), ...listOfflineRecords(device)]).toEqual([]);
});

test('signing out leaves no trace of an offline copy', async () => {
  const {device} = await keepDocumentOffline();
  await pressButton('Back');

  await pressDrawerItem('Sign out');
  await pressButton('Sign out');

  await screen.findByLabelText('Organisation domain');
  expect([...device.files.keys(), ...listOfflineRecords(device)]).toEqual([]);
});

test('files that a crash left behind are removed at start', async () => {
  const device = await createDevice((await createTeamDocument()).member);
  const {fileStore} = device.nativeServices;
  await fileStore.appendBytes(`${fileStore.temporaryDirectory}/preview.pdf`, Buffer.from('plaintext'));
  await fileStore.appendBytes(`${fileStore.persistentDirectory}/offline/partial`, Buffer.from('ciphertext'));

  await device.launchApp();

  await screen.findByRole('tab', {name: /^Home/});
  expect(device.files.size).toBe(0);
});

test('the empty Offline list leads back to the documents', async () => {
  await openDocumentsTab((await createTeamDocument()).member);
  await pressButton('Offline');

  await pressButton('Browse documents');

  expect(await screen.findByLabelText('Search documents')).toBeOnTheScreen();
});
