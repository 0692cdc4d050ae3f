import {once} from 'node:events';
import {mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, beforeEach, onTestFinished, test, vi} from 'vitest';
import {convertSlowPreviewJob} from '../../src/modules/previews/convertPreview.ts';
import {isLibreOfficeInstalled} from '../../src/modules/previews/converter/libreOffice.ts';
import {createTestDocument, createTestTeam} from '../factories.ts';
import {testServer} from '../testServer.ts';

/** Skipped where LibreOffice is missing, except in CI, where it then fails. */
export const testWithLibreOffice = test.skipIf(!isLibreOfficeInstalled() && process.env.CI !== 'true');

// Each test file has a temporary directory of its own, so that it sees only its own conversions.
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'portico-test-'));
vi.stubEnv('TMPDIR', temporaryDirectory);
afterAll(() => rm(temporaryDirectory, {recursive: true, force: true}));

// A conversion takes seconds, so no test runs the jobs that an earlier one left in the queue.
beforeEach(async () => {
  await testServer.dependencies.pool.query(`
    select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs));
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
});

export function createTestDirectory() {
  return mkdtemp(path.join(temporaryDirectory, 'fixture-'));
}

export async function listWorkDirectories() {
  return (await readdir(temporaryDirectory)).filter(name => name.startsWith('portico-conversion-'));
}

/** Replaces PATH until the test ends or the returned function is called. */
export function stubPath(value) {
  const originalValue = process.env.PATH;
  const restorePath = () => void vi.stubEnv('PATH', originalValue);
  vi.stubEnv('PATH', value);
  onTestFinished(restorePath);
  return restorePath;
}

/** Puts a `soffice` that runs the shell commands in `script` first on PATH. */
export async function stubLibreOffice(script) {
  const directory = await createTestDirectory();
  await writeFile(path.join(directory, 'soffice'), `#!/bin/sh\n${script}\n`, {mode: 0o700});
  return stubPath(directory + path.delimiter + process.env.PATH);
}

/** The stub holds a connection to the test until it is killed. `waitUntilStarted` resolves with that socket. */
export async function stubHangingLibreOffice() {
  const server = createServer(socket => socket.resume());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const firstConnection = once(server, 'connection');
  const script = `exec '${process.execPath}' -e "net.connect(${server.address().port}, '127.0.0.1').resume()"`;
  return {restorePath: await stubLibreOffice(script), waitUntilStarted: async () => (await firstConnection)[0]};
}

/** Uploads a file as the manager of a new team. `fetchDocument` reads the document's state at the time of the call. */
export async function uploadFile(filename, content) {
  const team = await createTestTeam();
  const document = await createTestDocument(team.manager, team.workspace, {filename, content});
  return {
    ...team,
    document,
    fetchDocument: async () => (await team.manager.get(`/documents/${document.id}`)).body,
    downloadPreview: () => team.manager.download(`/versions/${document.currentVersionId}/preview`),
  };
}

/** Uploads a file and runs its conversion, but not the text extraction that follows. */
export async function convertUpload(filename, content) {
  const upload = await uploadFile(filename, content);
  const payload = {versionId: upload.document.currentVersionId, extension: path.extname(filename).slice(1)};
  await convertSlowPreviewJob.run(testServer.dependencies, payload);
  return {...upload, document: await upload.fetchDocument(), preview: (await upload.downloadPreview()).body};
}
