import {expect, test} from 'vitest';
import {createDocx} from '../../../dev/officeFiles.ts';
import {runCli} from '../../../test/cli.ts';
import {
  convertUpload,
  createTestDirectory,
  stubPath,
  testWithLibreOffice,
  uploadFile,
} from '../../../test/previews/conversions.ts';
import {runDueJobs} from '../../../test/testServer.ts';

testWithLibreOffice('retry-previews converts a file that was uploaded without LibreOffice', async () => {
  const restorePath = stubPath(await createTestDirectory());
  const {document, fetchDocument} = await convertUpload('lease.docx', createDocx('Clause'));
  expect(document.previewStatus).toBe('failed');
  restorePath();

  await runCli('retry-previews');
  await runDueJobs();

  expect(await fetchDocument()).toMatchObject({previewStatus: 'ready', previewKind: 'pdf'});
});

test.each([
  ['notes.txt', 'ready'],
  ['archive.zip', 'unsupported'],
])('retry-previews leaves %s %s', async (filename, expectedStatus) => {
  const {fetchDocument} = await uploadFile(filename, 'content');

  await runCli('retry-previews');

  expect((await fetchDocument()).previewStatus).toBe(expectedStatus);
});
