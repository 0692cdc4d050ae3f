import {rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {createClient} from '../../test/clients.ts';
import {createTestDocument, createTestTeam} from '../../test/factories.ts';
import {listStoredKeys, startTestInstance, testServer} from '../../test/testServer.ts';

const {STORAGE_DIRECTORY} = testServer.environment;

async function createForeignFile() {
  const filePath = path.join(STORAGE_DIRECTORY, 'backup.tar');
  await writeFile(filePath, 'content');
  onTestFinished(() => rm(filePath));
  return filePath;
}

/** Returns a client of an instance whose storage directory is a regular file. */
async function connectToBrokenInstance(user) {
  const settings = {STORAGE_DIRECTORY: await createForeignFile(), LOG_LEVEL: 'silent'};
  const instance = await startTestInstance({settings});
  onTestFinished(instance.stop);
  return createClient(user.accessToken, instance.url);
}

test('an upload returns 503 when storage fails', async () => {
  const {manager, workspace} = await createTestTeam();
  const client = await connectToBrokenInstance(manager);

  const response = await client.upload('/documents', {folderId: workspace.rootFolderId});

  expect([response.status, response.body.code]).toEqual([503, 'service_unavailable']);
});

test('a download returns 503 when storage fails', async () => {
  const {manager, workspace} = await createTestTeam();
  const document = await createTestDocument(manager, workspace);
  const client = await connectToBrokenInstance(manager);

  const response = await client.get(`/versions/${document.currentVersionId}/file`);

  expect([response.status, response.body.code]).toEqual([503, 'service_unavailable']);
});

test('listFiles leaves out a file that the server did not write', async () => {
  await createForeignFile();

  expect(await listStoredKeys()).not.toContain('backup.tar');
});
