import {screen, waitFor} from '@testing-library/react-native';
import {attachFile, navigateToThread, openMessageActions, renderThread} from '../../../../test/chatApp';
import {createChatTeam, postMessage} from '../../../../test/chatBackend';
import {setWindowSize, TABLET_LANDSCAPE, TABLET_PORTRAIT} from '../../../../test/display';
import {listDeviceFiles} from '../../../../test/previews';
import {fillField, pressButton} from '../../../../test/renderApp';

async function renderPickedFile() {
  const device = await renderThread((await createChatTeam()).member);
  await attachFile(device, 'notes.txt');
  return device;
}

test('a picked file can be sent after a rotation', async () => {
  await setWindowSize(TABLET_LANDSCAPE);
  await renderPickedFile();
  await setWindowSize(TABLET_PORTRAIT);
  await setWindowSize(TABLET_LANDSCAPE);

  await pressButton('Send');

  expect(await screen.findByLabelText('Open notes.txt')).toBeOnTheScreen();
});

test('the list shows a picked file as a draft', async () => {
  await renderPickedFile();

  await pressButton('Back');

  expect(await screen.findByText('Draft: notes.txt')).toBeOnTheScreen();
});

test('a picked file can be sent after a restart', async () => {
  const device = await renderPickedFile();
  await device.launchApp();
  await navigateToThread();

  await pressButton('Send');

  expect(await screen.findByLabelText('Open notes.txt')).toBeOnTheScreen();
});

test('a picked file leaves no plaintext on the device', async () => {
  const device = await renderPickedFile();

  expect(listDeviceFiles(device, 'temporaryDirectory')).toEqual([]);
});

test('a file that cannot be stored leaves the previous attachment in the composer', async () => {
  const device = await renderPickedFile();
  jest.spyOn(device.nativeServices.fileStore, 'appendBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  device.setPickedFile('photos.txt', 'Bay 4');
  await pressButton('Attach');

  await pressButton('File');

  await waitFor(() => expect(device.toastMessages).toContain('Something went wrong. Try again.'));
  expect(await screen.findByText('notes.txt')).toBeOnTheScreen();
});

test.each([
  ['removing', () => pressButton('Remove attachment')],
  ['replacing', device => attachFile(device, 'photos.txt')],
])('%s a picked file deletes its encrypted copy', async (_title, changeAttachment) => {
  const device = await renderPickedFile();
  const [path] = listDeviceFiles(device, 'persistentDirectory');
  expect(device.files.has(path)).toBe(true);

  await changeAttachment(device);

  await waitFor(() => expect(device.files.has(path)).toBe(false));
});

describe('while a picked file is being encrypted', () => {
  /** Resolves with the function that resumes the encryption. */
  async function renderPausedEncryption() {
    const device = await renderThread((await createChatTeam()).member);
    const encryptionStart = new Promise(resolve =>
      jest.spyOn(device.nativeServices.fileStore, 'createDirectory').mockImplementationOnce(() => new Promise(resolve)),
    );
    device.setPickedFile('notes.txt', 'Two pallets are damaged');
    await pressButton('Attach');
    await pressButton('File');
    return encryptionStart;
  }

  test('the text cannot be sent without it', async () => {
    const resumeEncryption = await renderPausedEncryption();

    await fillField('Message', 'See the notes');

    await waitFor(() => expect(screen.getByRole('button', {name: 'Send', busy: true})).toBeDisabled());
    resumeEncryption();
  });

  test('leaving the thread keeps it in the draft', async () => {
    const resumeEncryption = await renderPausedEncryption();

    await pressButton('Back');
    resumeEncryption();

    expect(await screen.findByText('Draft: notes.txt')).toBeOnTheScreen();
  });
});

test('an existing document can be attached', async () => {
  const {manager, member, workspace} = await createChatTeam();
  await manager.upload('/documents', {folderId: workspace.rootFolderId, filename: 'plan.txt'});
  await renderThread(member);

  await pressButton('Attach');
  await pressButton('Choose from Documents');
  await pressButton('plan.txt');
  await pressButton('Send');

  expect(await screen.findByLabelText('Open plan.txt')).toBeOnTheScreen();
});

test('an attached document that the reader may not open shows as unavailable', async () => {
  const {manager, member, workspace, channel} = await createChatTeam();
  const document = await manager.upload('/documents', {folderId: workspace.rootFolderId, isPrivate: true});
  await postMessage(manager, channel, '', {attachmentDocId: document.id});

  await renderThread(member);

  await waitFor(() => expect(screen.getByText('Attachment unavailable')).toBeOnTheScreen());
});

test("a message's actions open its attachment", async () => {
  const {manager, member, workspace, channel} = await createChatTeam();
  const document = await manager.upload('/documents', {folderId: workspace.rootFolderId, filename: 'plan.txt'});
  await postMessage(manager, channel, '', {attachmentDocId: document.id});
  await renderThread(member);
  await openMessageActions('plan.txt');

  await pressButton('Open attachment');

  expect(await screen.findByRole('switch', {name: /^Keep offline/})).toBeOnTheScreen();
});
