import {randomUUID} from 'node:crypto';
import {rm, symlink} from 'node:fs/promises';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {MAX_TEXT_PREVIEW_SIZE_BYTES} from '../../src/modules/previews/limits.ts';
import {createTeamDocument} from '../documentFactories.ts';
import {createTestTeam} from '../factories.ts';
import {testServer} from '../testServer.ts';
import {printLogOnFailure, RECOVERY_POLL_OPTIONS, startServerProcess} from './serverProcess.ts';

const STORAGE_ERROR = {code: 'service_unavailable', message: 'file storage failed'};

// The server process reaches the storage directory through a link, so the factories still work during an outage.
const linkPath = `${testServer.environment.STORAGE_DIRECTORY}-link`;

async function replaceLink(targetPath) {
  await rm(linkPath, {force: true});
  await symlink(targetPath, linkPath);
}

const startOutage = () => replaceLink(linkPath);
const endOutage = () => replaceLink(testServer.environment.STORAGE_DIRECTORY);

await endOutage();
const server = await startServerProcess({STORAGE_DIRECTORY: linkPath, WORKER_CONCURRENCY: '1'});

beforeEach(() => printLogOnFailure(server));
beforeEach(startOutage);
afterAll(() => rm(linkPath));

test('an upload that got 503 succeeds after the outage', async () => {
  const {manager, workspace} = await createTestTeam();
  const fields = {folderId: workspace.rootFolderId, clientId: randomUUID()};
  const uploadFile = () => server.createClient(manager).upload('/documents', fields);
  await uploadFile().expect(503, STORAGE_ERROR);

  await endOutage();

  expect(await uploadFile()).toMatchObject({status: 201, body: {currentVersion: 1}});
});

test('a download that got 503 succeeds after the outage', async () => {
  const {manager, document} = await createTeamDocument({content: 'Stock count'});
  const downloadFile = () => server.createClient(manager).get(`/versions/${document.currentVersionId}/file`);
  await downloadFile().expect(503, STORAGE_ERROR);

  await endOutage();

  expect((await downloadFile()).text).toBe('Stock count');
});

test('a preview that failed during the outage is finished afterwards', async () => {
  const {manager, documentPath} = await createTeamDocument({content: 'x'.repeat(MAX_TEXT_PREVIEW_SIZE_BYTES + 1)});
  const fetchPreviewStatus = async () => (await manager.get(documentPath)).body.previewStatus;
  await expect.poll(server.getLog).toContain('"job":"convert_preview"');

  await endOutage();

  await expect.poll(fetchPreviewStatus, RECOVERY_POLL_OPTIONS).toBe('ready');
});
