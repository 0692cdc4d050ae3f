import {screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {createReportPdf, createTestTeam} from '../../../../../test/backend';
import {
  createTeamDocument,
  openDocumentsTab,
  pickUploadFile,
  uploadTestDocument,
  waitUntilSheetsClose,
} from '../../../../../test/documents';
import {fillField, pressButton, pressControl, pressTab} from '../../../../../test/renderApp';

async function queueUploadOffline(user) {
  const device = await openDocumentsTab(user);
  await screen.findByText('No documents yet');
  await device.setAirplaneMode(true);
  await pickUploadFile(device);
  await pressButton('Upload');
  await screen.findByText('Waiting for a connection');
  return device;
}

async function listDocuments(user, workspace) {
  return (await user.get(`/documents?workspaceId=${workspace.id}`)).items;
}

test('a 2 MB PDF in an empty workspace lists as version 1 with a preview', async () => {
  const device = await openDocumentsTab((await createTestTeam()).manager);
  await pickUploadFile(device, 'Report.pdf', await createReportPdf({title: 'Report', paddingSizeBytes: 2_097_152}));

  await pressButton('Upload');

  expect(await screen.findByRole('button', {name: /^Report\.pdf/})).toHaveTextContent(/Version 1 · 2\.0 MB/);
  await pressButton('Report.pdf');
  expect(await screen.findByTestId('pdf-view', {includeHiddenElements: true})).toBeOnTheScreen();
});

test('the same name becomes version 2, above version 1', async () => {
  const device = await openDocumentsTab((await createTeamDocument()).manager);
  await pickUploadFile(device, 'PLAN.txt');
  await screen.findByText(/This will become version 2 of Plan\.txt/);

  await pressButton('Upload version 2');

  await screen.findByText(/^Version 2/);
  await pressButton('Plan.txt');
  expect(await screen.findByRole('button', {name: 'v2'})).toHaveTextContent(/Current/);
  expect(screen.getByText('v1')).toBeVisible();
});

test('the sheet says who will be able to read the document', async () => {
  await pickUploadFile(await openDocumentsTab((await createTestTeam()).member));

  expect(screen.getByText('Everyone in Operations will be able to read it.')).toBeOnTheScreen();
});

test('a member is not offered a private upload', async () => {
  await pickUploadFile(await openDocumentsTab((await createTestTeam()).member));

  expect(screen.queryByRole('switch', {name: /^Private/})).toBeNull();
});

test('an upload takes the name and folder from the sheet', async () => {
  const {manager, workspace} = await createTestTeam();
  const folder = await manager.post('/folders', {parentId: workspace.rootFolderId, name: 'Reports'});
  await pickUploadFile(await openDocumentsTab(manager));

  await fillField('Name', 'Roadmap');
  await pressButton('Folder');
  await pressButton('Reports');
  await pressButton('Choose this folder');
  await pressButton('Upload');

  await screen.findByText(/^Version 1/);
  expect(await listDocuments(manager, workspace)).toMatchObject([{name: 'Roadmap.txt', folderId: folder.id}]);
});

test("a manager's private upload is hidden from the workspace", async () => {
  const {manager, member, workspace} = await createTestTeam();
  await pickUploadFile(await openDocumentsTab(manager));

  await pressControl('switch', 'Private');
  await pressButton('Upload');

  await screen.findByText(/^Version 1/);
  expect(await listDocuments(member, workspace)).toEqual([]);
});

test("without edit, a document's name cannot be used", async () => {
  await pickUploadFile(await openDocumentsTab((await createTeamDocument()).member));

  expect(await screen.findByText(/Choose another name/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Upload'})).toBeDisabled();
});

test("an upload that meets a hidden document's name is delivered under another", async () => {
  await pickUploadFile(await openDocumentsTab((await createTeamDocument({isPrivate: true})).member));
  await pressButton('Upload');
  await screen.findByText(/Choose another name/);

  await pressButton('Change name or folder');
  await fillField('Name', 'My plan.txt');
  await pressButton('Upload');

  expect(await screen.findByRole('button', {name: /^My plan\.txt/})).toHaveTextContent(/Version 1/);
});

describe('a conflict that surfaces from the outbox', () => {
  async function openConflict() {
    const {manager, member, workspace} = await createTestTeam();
    const device = await queueUploadOffline(manager);
    await uploadTestDocument(member, workspace);
    await device.setAirplaneMode(false);
    await pressButton('Choose what to do');
  }

  test('can become a new version', async () => {
    await openConflict();

    await pressButton('Upload as version 2');

    expect(await screen.findByText(/^Version 2 · 8 B/)).toBeVisible();
  });

  test('can keep both documents', async () => {
    await openConflict();

    await pressButton('Keep both');
    await pressButton('Upload');

    expect(await screen.findByRole('button', {name: /^Plan \(2\)\.txt/})).toHaveTextContent(/Version 1 · 8 B/);
    expect(screen.getByRole('button', {name: /^Plan\.txt/})).toHaveTextContent(/Version 1/);
  });
});

test('an upload whose response is lost is applied once', async () => {
  const {admin, manager} = await createTestTeam();
  const device = await openDocumentsTab(manager);
  device.network.interceptRequests(/^POST \/documents$/, ({dropResponse}) => dropResponse());
  await pickUploadFile(device);

  await pressButton('Upload');

  await waitFor(() => expect(device.files.size).toBe(0));
  expect(device.network.requestLines.filter(line => line === 'POST /documents')).toHaveLength(2);
  expect((await admin.get('/admin/audit-entries?action=upload')).items).toMatchObject([{details: {versionNumber: 1}}]);
});

test("a queued upload is delivered after a restart has removed the picker's file", async () => {
  const device = await queueUploadOffline((await createTestTeam()).manager);

  await device.launchApp();
  await pressTab('Documents');
  await device.setAirplaneMode(false);

  expect(await screen.findByText(/^Version 1 · 8 B/)).toBeVisible();
});

test('the discard confirmation closes when the upload is delivered', async () => {
  const device = await queueUploadOffline((await createTestTeam()).manager);
  await pressButton('Cancel upload of Plan.txt');
  await screen.findByText('Discard this upload?');

  await device.setAirplaneMode(false);

  await waitFor(() => expect(screen.queryByText('Discard this upload?')).not.toBeOnTheScreen());
});

test('a queued upload shows its size and time, which distinguish two of one name', async () => {
  await queueUploadOffline((await createTestTeam()).manager);

  expect(screen.getByText(/^8 B · Today/)).toBeOnTheScreen();
});

test('the list scrolls to a queued upload', async () => {
  ScrollView.prototype.scrollTo.mockClear();

  await queueUploadOffline((await createTestTeam()).manager);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({y: 0}));
});

describe('an upload in progress', () => {
  async function startUpload() {
    const device = await openDocumentsTab((await createTestTeam()).manager);
    const transferSpy = jest
      .spyOn(device.nativeServices.fileTransfer, 'uploadFromPath')
      .mockImplementation(({onProgress, signal}) => {
        onProgress(62, 100);
        return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
      });
    await pickUploadFile(device);
    await pressButton('Upload');
    return {device, transferSpy};
  }

  test('shows its percentage', async () => {
    await startUpload();

    expect(await screen.findByText('Uploading 62%')).toBeVisible();
  });

  async function cancelUpload() {
    await screen.findByText('Uploading 62%');
    await pressButton('Cancel upload of Plan.txt');
    await pressButton('Discard upload');
  }

  test('aborts its transfer when it is cancelled', async () => {
    const {transferSpy} = await startUpload();

    await cancelUpload();

    expect(transferSpy.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('leaves no file when it is cancelled', async () => {
    const {device} = await startUpload();

    await cancelUpload();

    await waitFor(() => expect(device.files.size).toBe(0));
  });
});

describe('a second upload of a name that is queued offline', () => {
  test('is announced as the next version', async () => {
    const device = await queueUploadOffline((await createTestTeam()).manager);

    await pickUploadFile(device);

    expect(screen.getByText(/This will become version 2 of Plan\.txt/)).toBeOnTheScreen();
  });

  test('stays private when the private first upload is cancelled', async () => {
    const {manager, member, workspace} = await createTestTeam();
    const device = await openDocumentsTab(manager);
    await screen.findByText('No documents yet');
    await device.setAirplaneMode(true);
    await pickUploadFile(device);
    await pressControl('switch', 'Private');
    await pressButton('Upload');
    await waitUntilSheetsClose();
    await pickUploadFile(device, 'PLAN.txt');
    await pressButton('Upload version 2');

    await pressButton('Cancel upload of Plan.txt');
    await pressButton('Discard upload');
    await device.setAirplaneMode(false);

    await screen.findByText(/^Version 1/);
    expect(await listDocuments(member, workspace)).toEqual([]);
  });
});
