import {sendControlRequest} from '../test/backend';
import {createChatTeam} from '../test/chatBackend';
import {createTestDashboard} from '../test/dashboards';
import {createTestTask, getRelativeDate} from '../test/planning';
import {expect, fillField, pickFile, pressButton, pressTab, test} from './fixtures';

const CONVERSION_TIMEOUT_MS = 120_000;
const PHOTO = {
  name: 'Pallet.png',
  content: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
};

/** Resolves once the conversion has ended, with its `previewStatus`. */
async function uploadDocx({manager, workspace}) {
  const {base64} = await sendControlRequest('/docx-files', {text: 'Site handbook\nWear a helmet in the yard.'});
  const {id} = await manager.upload('/documents', {
    folderId: workspace.rootFolderId,
    filename: 'Handbook.docx',
    content: Buffer.from(base64, 'base64'),
  });
  const fetchPreviewStatus = async () => (await manager.get(`/documents/${id}/versions`)).items[0].previewStatus;
  await expect.poll(fetchPreviewStatus, {timeout: CONVERSION_TIMEOUT_MS}).not.toBe('pending');
  return fetchPreviewStatus();
}

async function openHandbook(page) {
  await pressTab(page, 'Documents');
  await pressButton(page, /^Handbook\.docx/);
}

async function sendMessage(page, text) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
  await expect(page.getByTestId('message-list').getByText(text)).toBeVisible();
}

test('a day of offline work reaches a colleague once', async ({openDevice}) => {
  test.slow();
  const team = await createChatTeam();
  const {admin, manager, member} = team;
  const previewStatus = await uploadDocx(team);
  test.skip(previewStatus !== 'ready' && !process.env.CI, 'the DOCX preview needs LibreOffice');
  await createTestDashboard(admin);
  await createTestTask(team, {dueDate: getRelativeDate(1)});
  const countViews = async () =>
    (await admin.get(`/admin/audit-entries?action=view&actorId=${member.id}`)).items.length;
  const {page, setAirplaneMode} = await openDevice(member);

  await test.step('keep the DOCX offline, then restart in airplane mode', async () => {
    await openHandbook(page);
    await page.getByRole('switch', {name: /^Keep offline/}).click();
    await expect(page.getByText('Version 1 is on this device')).toBeVisible();
    await setAirplaneMode(true);
    await page.reload();
    await expect(page.getByText(/^Offline ·/)).toBeVisible();
  });
  const onlineViewCount = await countViews();

  await test.step('read the DOCX', async () => {
    await pressTab(page, 'Documents');
    await pressButton(page, /^Offline/);
    await pressButton(page, /^Handbook\.docx/);
    await expect(page.getByRole('img', {name: /Wear a helmet/})).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  });

  await test.step('read a dashboard', async () => {
    await pressTab(page, 'Dashboards');
    await pressButton(page, /^Finance/);
    await expect(page.getByText('€120', {exact: true})).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('send messages, one with a photo', async () => {
    await pressTab(page, 'Chat');
    await pressButton(page, /^depot/);
    await sendMessage(page, 'Report 1: on site');
    await pressButton(page, 'Attach');
    await pickFile(page, 'Photo', PHOTO);
    await expect(page.getByText(PHOTO.name, {exact: true})).toBeVisible();
    await sendMessage(page, 'Report 2: damaged pallet');
    await sendMessage(page, 'Report 3: leaving');
    await pressButton(page, 'Back');
  });

  await test.step('finish a task', async () => {
    await pressTab(page, 'Home');
    await page.getByRole('checkbox', {name: 'Done: Count stock'}).click();
    await expect(page.getByText('Nothing is due')).toBeVisible();
  });

  await test.step('upload a file', async () => {
    await pressTab(page, 'Documents');
    await pressButton(page, 'Add a document or folder');
    await pickFile(page, 'File', {name: 'Stock count.txt', content: 'Aisle 4: 120 units'});
    await pressButton(page, 'Upload');
    await expect(page.getByText('Waiting for a connection')).toBeVisible();
  });

  await test.step('reconnect after another restart', async () => {
    await page.reload();
    await pressButton(page, /^Unsent changes 5 waiting/);
    await setAirplaneMode(false);
    await expect(page.getByRole('heading', {name: 'Everything has been sent'})).toBeVisible();
  });

  await test.step('the colleague sees each change once', async () => {
    const {page: managerPage} = await openDevice(manager);
    await pressButton(managerPage, 'View all tasks');
    await pressTab(managerPage, 'Assigned by me');
    await expect(managerPage.getByRole('button', {name: /^Count stock/})).toHaveText([/Done/]);
    await pressButton(managerPage, 'Back');
    await pressTab(managerPage, 'Documents');
    await expect(managerPage.getByRole('button', {name: /^Stock count\.txt/})).toHaveText([/v1|Version 1/]);
    await pressTab(managerPage, 'Chat');
    await pressButton(managerPage, /^depot/);
    const messageList = managerPage.getByTestId('message-list');
    await expect(messageList.getByText(/^Report \d/)).toHaveCount(3);
    await expect(managerPage.getByTestId('message-2').getByLabel(`Open ${PHOTO.name}`).locator('img')).toBeAttached();
    await expect(managerPage.getByTestId('message-3')).toContainText('Report 3');
  });

  await test.step('the audit log has the offline view', async () => {
    await expect.poll(countViews).toBe(onlineViewCount + 1);
  });
});
