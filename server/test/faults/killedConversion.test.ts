import {expect, test} from 'vitest';
import {createDocx} from '../../dev/officeFiles.ts';
import {listWorkDirectories, stubHangingLibreOffice, testWithLibreOffice, uploadFile} from '../previews/conversions.ts';
import {RECOVERY_POLL_OPTIONS, startTemporaryServerProcess} from './serverProcess.ts';

const WORKER_SETTINGS = {WORKER_CONCURRENCY: '1'};

async function killDuringConversion() {
  const libreOffice = await stubHangingLibreOffice();
  const upload = await uploadFile('lease.docx', createDocx('Clause'));
  const server = await startTemporaryServerProcess(WORKER_SETTINGS);
  const libreOfficeSocket = await libreOffice.waitUntilStarted();
  await server.kill();
  libreOffice.restorePath();
  return {...upload, libreOfficeSocket};
}

test('the conversion of a killed server leaves nothing behind', async () => {
  const {libreOfficeSocket} = await killDuringConversion();

  await expect.poll(listWorkDirectories).toEqual([]);
  await expect.poll(() => libreOfficeSocket.closed).toBe(true);
});

testWithLibreOffice('a restarted server finishes the conversion of a killed one', async () => {
  const {fetchDocument} = await killDuringConversion();

  await startTemporaryServerProcess(WORKER_SETTINGS);

  await expect.poll(fetchDocument, RECOVERY_POLL_OPTIONS).toMatchObject({previewStatus: 'ready'});
});
