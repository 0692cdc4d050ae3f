import {createHash, randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {eq} from 'drizzle-orm';
import {PDFDocument} from 'pdf-lib';
import {expect, test, vi} from 'vitest';
import {createDocx, createXlsx} from '../../../dev/officeFiles.ts';
import {createTestDocument, createTestTeam} from '../../../test/factories.ts';
import {
  convertUpload,
  listWorkDirectories,
  testWithLibreOffice,
  uploadFile,
} from '../../../test/previews/conversions.ts';
import {createImage} from '../../../test/previews/imageFixtures.ts';
import {db, listStoredKeys, runDueJobs, testClock, testServer} from '../../../test/testServer.ts';
import {documentVersions} from '../../db/schema/documents.ts';
import {ApiError} from '../../http/ApiError.ts';
import {convertSlowPreviewJob} from './convertPreview.ts';
import {MAX_TEXT_PREVIEW_SIZE_BYTES} from './limits.ts';

const png = await createImage('png');

test.each([
  ['Report.PDF', 'pdf'],
  ['notes.md', 'text'],
  ['rates.csv', 'table'],
])('%s is its own %s preview at once', async (filename, previewKind) => {
  const {document} = await uploadFile(filename, 'Zürich;=1+1');

  expect(document).toMatchObject({previewStatus: 'ready', previewKind, previewSha256: document.sha256});
});

test.each(['archive.zip', 'README', 'file.constructor'])('%s is unsupported', async filename => {
  const {document} = await uploadFile(filename, 'content');

  expect(document).toMatchObject({previewStatus: 'unsupported', previewKind: null});
});

test('the preview of an HTML file is served as plain text', async () => {
  const {downloadPreview} = await uploadFile('page.html', '<script>alert(1)</script>');

  expect((await downloadPreview()).type).toBe('text/plain');
});

test('the preview of a large text file is its first complete lines', async () => {
  const line = 'Zürich, Łódź, 東京\n';
  const expectedLineCount = Math.floor(MAX_TEXT_PREVIEW_SIZE_BYTES / Buffer.byteLength(line));

  const {preview} = await convertUpload('cities.csv', line.repeat(expectedLineCount + 10));

  expect(preview.equals(Buffer.from(line.repeat(expectedLineCount)))).toBe(true);
});

testWithLibreOffice('a ten-page DOCX becomes a ten-page PDF', async () => {
  const {preview} = await convertUpload('lease.docx', createDocx(...Array(10).fill('Clause')));

  expect((await PDFDocument.load(preview)).getPageCount()).toBe(10);
});

testWithLibreOffice.each([
  ['budget.xlsx', createXlsx(['Freight'])],
  ['letter.rtf', '{\\rtf1\\ansi Dear supplier}'],
])('%s gets a PDF rendition', async (filename, content) => {
  const {document} = await convertUpload(filename, content);

  expect(document).toMatchObject({previewStatus: 'ready', previewKind: 'pdf', previewMimeType: 'application/pdf'});
});

testWithLibreOffice('arbitrary bytes named .docx fail to convert', async () => {
  const {document} = await convertUpload('noise.docx', randomBytes(2048).toString('hex'));

  expect(document).toMatchObject({previewStatus: 'failed', previewKind: null});
});

test('a file that failed to convert can still be downloaded', async () => {
  const {manager, document} = await convertUpload('broken.png', 'not an image');

  const response = await manager.download(`/versions/${document.currentVersionId}/file`);

  expect([document.previewStatus, response.body.toString()]).toEqual(['failed', 'not an image']);
});

test('previewSha256 is the hash of the rendition', async () => {
  const {document, preview} = await convertUpload('photo.png', png);

  expect(document.previewSha256).toBe(createHash('sha256').update(preview).digest('hex'));
});

test('a rendition is stored encrypted', async () => {
  const {document, preview} = await convertUpload('photo.png', png);
  const [{previewKey}] = await db.select().from(documentVersions).where(eq(documentVersions.documentId, document.id));

  const blob = await readFile(path.join(testServer.environment.STORAGE_DIRECTORY, previewKey));

  expect(blob.includes(preview.subarray(0, 16))).toBe(false);
});

test.each([
  ['finished', png],
  ['failed', 'not an image'],
])('a %s conversion leaves no plaintext file', async (_outcome, content) => {
  await convertUpload('photo.png', content);

  expect(await listWorkDirectories()).toEqual([]);
});

test('two simultaneous runs of a conversion keep one rendition', async () => {
  const {document} = await uploadFile('photo.png', png);
  const storedKeyCount = (await listStoredKeys()).length;
  const runJob = () =>
    convertSlowPreviewJob.run(testServer.dependencies, {versionId: document.currentVersionId, extension: 'png'});

  await Promise.all([runJob(), runJob()]);

  expect(await listStoredKeys()).toHaveLength(storedKeyCount + 1);
});

test("a document's readers are told when its conversion ends", async () => {
  const {member, document} = await uploadFile('photo.png', png);
  const socket = await member.connectSocket();

  await runDueJobs();

  await expect.poll(() => socket.getEvents('entity:change')).toEqual([{entityType: 'document', entityId: document.id}]);
});

test("an attachment's recipient is told when its conversion ends", async () => {
  const {manager, nonMember} = await createTestTeam();
  const {body: attachment} = await manager.upload('/documents', {filename: 'photo.png', content: png});
  const {body: channel} = await manager.post('/channels/direct', {userId: nonMember.id});
  const message = {clientId: crypto.randomUUID(), body: 'The pallet', attachmentDocId: attachment.id};
  await manager.post(`/channels/${channel.id}/messages`, message).expect(201);
  const socket = await nonMember.connectSocket();

  await runDueJobs();

  await expect
    .poll(() => socket.getEvents('entity:change'))
    .toContainEqual({entityType: 'document', entityId: attachment.id});
});

test('a conversion is retried after a storage failure', async () => {
  const {fetchDocument} = await uploadFile('photo.png', png);
  const {fileStorage, logger} = testServer.dependencies;
  vi.spyOn(fileStorage, 'saveFile').mockRejectedValueOnce(new ApiError('service_unavailable', 'file storage failed'));
  vi.spyOn(logger, 'error').mockReturnValueOnce();
  await runDueJobs();
  expect((await fetchDocument()).previewStatus).toBe('pending');

  testClock.advance(60_000);
  await runDueJobs();

  expect((await fetchDocument()).previewStatus).toBe('ready');
});

test('a replaced version still gets its preview', async () => {
  const {manager, workspace, document} = await uploadFile('photo.png', png);
  await createTestDocument(manager, workspace, {filename: 'photo.png', content: 'not an image'});

  await runDueJobs();

  const response = await manager.get(`/versions/${document.currentVersionId}`);
  expect(response.body).toMatchObject({number: 1, previewStatus: 'ready', previewKind: 'image'});
});

test('GET /versions/:id returns 404 to a user who cannot read the document', async () => {
  const {nonMember, document} = await uploadFile('notes.txt', 'Quarterly notes');

  const response = await nonMember.get(`/versions/${document.currentVersionId}`);

  expect(response.status).toBe(404);
});
