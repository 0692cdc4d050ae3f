import {utimes} from 'node:fs/promises';
import path from 'node:path';
import {afterEach, expect, onTestFinished, test, vi} from 'vitest';
import {createDocx} from '../../../dev/officeFiles.ts';
import {anonymousClient, receiveMailedCode} from '../../../test/clients.ts';
import {listWorkDirectories, stubHangingLibreOffice, uploadFile} from '../../../test/previews/conversions.ts';
import {runDueJobs, startTestInstance, testServer} from '../../../test/testServer.ts';
import {unlockAbandonedJobs} from '../../jobs/lockRecovery.ts';
import {createLogger} from '../../logger.ts';
import {createWorkDirectory, removeStaleDirectories} from './converter/directories.ts';
import * as limits from './limits.ts';

const docx = createDocx('Clause');

afterEach(() => vi.restoreAllMocks());

async function startWorkerInstance() {
  const logger = createLogger('silent');
  const instance = await startTestInstance({settings: {WORKER_CONCURRENCY: '1'}, dependencies: {logger}});
  onTestFinished(instance.stop);
}

async function countJobsLockedFor(duration) {
  const {rowCount} = await testServer.dependencies.pool.query(
    'select from graphile_worker.jobs where locked_at < now() - $1::interval',
    [duration],
  );
  return rowCount;
}

test('a conversion that exceeds the timeout fails', async () => {
  vi.spyOn(limits, 'FIRST_CONVERSION_TIMEOUT_MS', 'get').mockReturnValue(100);
  vi.spyOn(limits, 'CONVERSION_TIMEOUT_MS', 'get').mockReturnValue(200);
  await stubHangingLibreOffice();
  const {fetchDocument} = await uploadFile('lease.docx', docx);

  await runDueJobs();

  expect((await fetchDocument()).previewStatus).toBe('failed');
});

test('slow files do not hold up a later file', async () => {
  vi.spyOn(limits, 'FIRST_CONVERSION_TIMEOUT_MS', 'get').mockReturnValue(100);
  await stubHangingLibreOffice();
  const slowUpload = await uploadFile('first.docx', docx);
  await uploadFile('second.docx', docx);
  const laterUpload = await uploadFile('export.txt', 'x'.repeat(limits.MAX_TEXT_PREVIEW_SIZE_BYTES + 1));

  await startWorkerInstance();

  await expect.poll(laterUpload.fetchDocument).toMatchObject({previewStatus: 'ready'});
  expect(await slowUpload.fetchDocument()).toMatchObject({previewStatus: 'pending'});
});

test('a slow file does not hold up e-mail', async () => {
  const libreOffice = await stubHangingLibreOffice();
  const {organisation, member} = await uploadFile('lease.docx', docx);
  await startWorkerInstance();
  const libreOfficeSocket = await libreOffice.waitUntilStarted();

  await anonymousClient.post('/auth/password-reset', {domain: organisation.domain, email: member.email});
  await receiveMailedCode(member.email);

  expect(libreOfficeSocket.closed).toBe(false);
});

test('the job of a live worker stays locked', async () => {
  await stubHangingLibreOffice();
  await uploadFile('lease.docx', docx);
  await startWorkerInstance();
  await expect.poll(() => countJobsLockedFor('5 seconds'), {interval: 250}).toBe(1);

  await unlockAbandonedJobs(testServer.dependencies.pool);

  expect(await countJobsLockedFor('5 seconds')).toBe(1);
});

test('the sweep removes only work directories that are older than any conversion', async () => {
  const [staleDirectory, activeDirectory] = [await createWorkDirectory(), await createWorkDirectory()];
  const tenMinutesAgo = new Date(Date.now() - 10 * 60_000);
  await utimes(staleDirectory, tenMinutesAgo, tenMinutesAgo);

  await removeStaleDirectories();

  expect(await listWorkDirectories()).toEqual([path.basename(activeDirectory)]);
});
