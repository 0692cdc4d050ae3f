import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';
import {navigateToThread, renderThread} from '../../../../test/chatApp';
import {createChatTeam, postMessage} from '../../../../test/chatBackend';
import {createTeamDocument, openDocumentDetail, openDocumentsTab, uploadTestDocument} from '../../../../test/documents';
import {listDeviceFiles, openPreview, readDeviceFile, SVG_IMAGE} from '../../../../test/previews';
import {fillField, pressButton, setAppState} from '../../../../test/renderApp';

const PREVIEW_REQUEST = /^GET \/versions\/.+\/preview/;

async function requirePdfPassword() {
  await fireEvent(await screen.findByTestId('pdf-view'), 'error', 'password_required');
}

async function submitPdfPassword(password) {
  await fillField('Document password', password);
  await pressButton('Open document');
}

test('the page indicator follows the PDF', async () => {
  await openPreview('Report.pdf', '%PDF');
  const pdfView = await screen.findByTestId('pdf-view');

  await fireEvent(pdfView, 'load', 14);
  await fireEvent(pdfView, 'pageChange', 3);

  expect(screen.getByLabelText('Page 3 of 14')).toHaveTextContent('3 / 14');
});

test('a protected PDF opens with the entered password', async () => {
  await openPreview('Payroll.pdf', '%PDF');
  await requirePdfPassword();

  await submitPdfPassword(' open sesame');

  expect(await screen.findByTestId('pdf-view')).toHaveProp('password', ' open sesame');
});

test('a wrong PDF password is asked for again', async () => {
  await openPreview('Payroll.pdf', '%PDF');
  await requirePdfPassword();
  await submitPdfPassword('wrong');

  await requirePdfPassword();

  expect(await screen.findByText('That password is not right. Try again.')).toBeVisible();
});

test('a damaged PDF shows "Preview unavailable"', async () => {
  await openPreview('Report.pdf', 'not a PDF');

  await fireEvent(await screen.findByTestId('pdf-view'), 'error', 'unreadable');

  expect(await screen.findByText('Preview unavailable')).toBeVisible();
});

test('a CSV file is shown as a table', async () => {
  await openPreview('Rates.csv', '\uFEFFCity;Rate\r\nZürich;4,5\r\n');

  expect(await screen.findByText('4,5')).toHaveProp('role', 'cell');
  expect(screen.getByText('City')).toHaveProp('children', 'City');
});

test('a long text file renders only its first lines', async () => {
  await openPreview('Export.log', Array.from({length: 5000}, (_, index) => `Entry ${index + 1}`).join('\n'));

  expect(await screen.findByText('Entry 1')).toBeOnTheScreen();
  expect(screen.queryByText('Entry 5000')).toBeNull();
});

test("a preview carries the viewer's e-mail address", async () => {
  const {member} = await createTeamDocument();

  await openDocumentDetail(member);

  expect(await screen.findByTestId('watermark', {includeHiddenElements: true})).toHaveTextContent(member.email);
});

test('a pinch zooms an image', async () => {
  await openPreview('Logo.svg', SVG_IMAGE);
  const content = await screen.findByTestId('zoom-content');

  await act(async () => fireGestureHandler(getByGestureTestId('zoom-pinch'), [{scale: 1}, {scale: 1}, {scale: 2}]));

  await waitFor(() => expect(getAnimatedStyle(content).transform).toContainEqual({scale: 2}));
});

test('the open screen shows the preview when its conversion ends', async () => {
  const {manager, member, workspace} = await createTeamDocument({filename: 'Logo.svg', content: 'not an image'});
  await openDocumentDetail(member, 'Logo.svg');
  await screen.findByText('Preview unavailable');

  await uploadTestDocument(manager, workspace, {filename: 'Logo.svg', content: SVG_IMAGE});

  expect(await screen.findByRole('button', {name: 'Open preview'})).toBeOnTheScreen();
});

test('an earlier version can be previewed', async () => {
  const {manager, member, workspace} = await createTeamDocument({content: 'First draft'});
  await uploadTestDocument(manager, workspace, {content: 'Final wording'});
  await openDocumentDetail(member);

  await fireEvent.press(await screen.findByText('v1'));

  expect(await screen.findByText('First draft')).toBeOnTheScreen();
  expect(screen.getByText('This is version 1. The current version is 2.')).toBeVisible();
});

test('a file without a preview can be downloaded under its name', async () => {
  const {manager} = await createTeamDocument({filename: 'Größe & 寸法.dwg', content: 'Drawing'});
  const device = await openDocumentDetail(manager, 'Größe');
  const savedFiles = [];
  jest
    .spyOn(device.nativeServices.filePicker, 'saveFile')
    .mockImplementation(async ({path}) => savedFiles.push([path.split('/').at(-1), readDeviceFile(device, path)]) > 0);
  await screen.findByText('Preview unavailable');

  await pressButton('Download');

  await waitFor(() => expect(savedFiles).toEqual([['Größe & 寸法.dwg', 'Drawing']]));
});

test('a preview that failed to load can be retried', async () => {
  const device = await openDocumentsTab((await createTeamDocument()).member);
  device.network.interceptRequests(PREVIEW_REQUEST, ({respond}) => respond(503, {code: 'service_unavailable'}));
  await pressButton('Plan.txt');

  await pressButton('Retry');

  expect(await screen.findByRole('button', {name: 'Open preview'})).toBeOnTheScreen();
});

test('the full preview reuses the download of its card', async () => {
  const {device} = await openPreview('Plan.txt', 'First draft');
  await screen.findByText('First draft');

  expect(device.network.requestLines.filter(line => PREVIEW_REQUEST.test(line))).toHaveLength(1);
});

test('the plaintext is removed when the last viewer closes', async () => {
  const {device} = await openPreview('Plan.txt', 'First draft');
  await pressButton('Back');
  expect(listDeviceFiles(device, 'temporaryDirectory')).toHaveLength(1);

  await pressButton('Back');

  await waitFor(() => expect(listDeviceFiles(device, 'temporaryDirectory')).toEqual([]));
});

test('a sent copy exists until the user returns from the receiving app', async () => {
  const {device} = await openPreview('Plan.txt', 'First draft');
  const shareFile = jest.spyOn(device.nativeServices.shareSheet, 'shareFile');
  await pressButton('File actions');
  await setAppState('inactive');
  await pressButton('Send a copy');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [{path}] = shareFile.mock.calls[0];
  expect(readDeviceFile(device, path)).toBe('First draft');

  await setAppState('active');

  await waitFor(() => expect(device.files.has(path)).toBe(false));
});

test('a sent copy of an earlier version is audited with its number', async () => {
  const {admin, manager, workspace} = await createTeamDocument();
  await uploadTestDocument(manager, workspace);
  const device = await openDocumentDetail(manager);
  const shareFile = jest.spyOn(device.nativeServices.shareSheet, 'shareFile');
  await pressButton('v1');
  await pressButton('File actions');

  await pressButton('Send a copy');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect((await admin.get('/admin/audit-entries?action=share')).items).toMatchObject([{details: {versionNumber: 1}}]);
});

test('an image in a thread is downloaded once', async () => {
  const {manager, member, channel} = await createChatTeam();
  const attachment = await manager.upload('/documents', {filename: 'Pallet.svg', content: SVG_IMAGE});
  await postMessage(manager, channel, 'The damaged pallet', {attachmentDocId: attachment.id});
  const device = await renderThread(member);
  await screen.findByTestId('watermark', {includeHiddenElements: true});
  await pressButton('Back');

  await navigateToThread();
  await screen.findByTestId('watermark', {includeHiddenElements: true});

  expect(device.network.requestLines.filter(line => PREVIEW_REQUEST.test(line))).toHaveLength(1);
});
