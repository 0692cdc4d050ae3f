import {createTestTeam, sendControlRequest} from '../test/backend';
import {expect, fillField, pickFile, pressButton, pressTab, test} from './fixtures';

async function openAdminScreen(page, rowName) {
  await pressTab(page, 'More');
  await pressButton(page, 'Admin');
  await pressButton(page, rowName);
}

/** The preview's files, and its keychain and storage keys apart from the installation's preferences. */
function readDeviceContents(page) {
  return page.evaluate(async () => ({
    fileCount: (await (await caches.open('files')).keys()).length,
    storedKeys: Object.keys(localStorage).filter(key => !key.startsWith('preferences/')),
  }));
}

test('an excluded network is refused until the operator clears the allow list', async ({openDevice}) => {
  const {admin, manager, member, organisation, workspace} = await createTestTeam();
  await manager.upload('/documents', {folderId: workspace.rootFolderId});
  const {page: memberPage} = await openDevice(member);
  const {page: adminPage} = await openDevice(admin);

  await openAdminScreen(adminPage, /^IP allow list/);
  await pressButton(adminPage, 'Add a network');
  await fillField(adminPage, 'Address or range', '203.0.113.0/24');
  await pressButton(adminPage, 'Add');
  await pressButton(adminPage, 'Save list');
  await pressButton(adminPage, 'Save anyway');
  await pressTab(memberPage, 'Documents');
  await expect(
    memberPage.getByRole('heading', {name: 'Your network is not allowed by your organisation'}),
  ).toBeVisible();

  await sendControlRequest('/cli', {args: ['clear-ip-allow-list', '--domain', organisation.domain]});
  await pressButton(memberPage, 'Retry');
  await expect(memberPage.getByRole('button', {name: /^notes\.txt/})).toBeVisible();
});

test('a revoked device is wiped at its next sync', async ({openDevice}) => {
  const {admin, manager, member, workspace} = await createTestTeam();
  await manager.upload('/documents', {folderId: workspace.rootFolderId});
  const [apiClientDevice] = (await member.get('/me/devices')).items;
  await member.post(`/me/devices/${apiClientDevice.id}/revoke`);
  const {page: memberPage, setAirplaneMode} = await openDevice(member);
  await pressTab(memberPage, 'Documents');
  await pressButton(memberPage, /^notes\.txt/);
  await memberPage.getByRole('switch', {name: /^Keep offline/}).click();
  await expect(memberPage.getByText('Version 1 is on this device')).toBeVisible();
  expect((await readDeviceContents(memberPage)).fileCount).toBeGreaterThan(0);
  await setAirplaneMode(true);

  const {page: adminPage} = await openDevice(admin);
  await openAdminScreen(adminPage, /^Devices/);
  await adminPage.getByRole('searchbox').fill('Jonas');
  await expect(adminPage.getByRole('button', {name: 'Revoke'})).toHaveCount(1);
  await pressButton(adminPage, /^Revoke .* of Jonas Weber$/);
  await pressButton(adminPage, 'Revoke device');
  await expect(adminPage.getByText('No devices found')).toBeVisible();
  await setAirplaneMode(false);

  await expect(memberPage.getByRole('textbox', {name: 'Organisation domain'})).toBeVisible();
  expect(await readDeviceContents(memberPage)).toEqual({fileCount: 0, storedKeys: []});
});

test('an administrator imports 500 people into a workspace', async ({openDevice}) => {
  const {admin} = await createTestTeam();
  const rows = Array.from({length: 500}, (_value, index) => `Person ${index};person${index}@acme.example`);
  const {page} = await openDevice(admin);

  await openAdminScreen(page, /^Users and roles/);
  await pressButton(page, 'Add people');
  await pressButton(page, /^Import a CSV file/);
  await pickFile(page, 'Choose a CSV file', {name: 'staff.csv', content: ['Name;E-mail', ...rows].join('\r\n')});
  await pressButton(page, 'Workspace: None');
  await page.getByRole('radio', {name: 'Operations'}).click();
  await pressButton(page, 'Add 500 people');

  await expect(page.getByText('500 people added')).toBeVisible();
  expect((await admin.get('/workspaces')).items[0].memberIds).toHaveLength(503);
});
