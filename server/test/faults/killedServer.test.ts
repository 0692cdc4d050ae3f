import {randomUUID} from 'node:crypto';
import {utimes} from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from 'vitest';
import {enqueueJob} from '../../src/jobs/job.ts';
import {ORPHANED_FILE_RETENTION_MS} from '../../src/modules/documents/cleanup/retention.ts';
import {sweepOrphanedFilesJob} from '../../src/modules/documents/cleanup/storedFiles.ts';
import {createChatTeam, listTestMessages, postMessage} from '../chatFactories.ts';
import {listItems} from '../clients.ts';
import {createTestDocument, createTestTeam} from '../factories.ts';
import {listStoredKeys, testServer} from '../testServer.ts';
import {createInvitee, startUpload} from './scenarios.ts';
import {RECOVERY_POLL_OPTIONS, smtp, startTemporaryServerProcess} from './serverProcess.ts';

const ACKNOWLEDGEMENT_COUNT_AT_KILL = 10;

async function killDuringSends() {
  const {manager, channel} = await createChatTeam();
  const server = await startTemporaryServerProcess();
  const socket = await server.createClient(manager).connectSocket();
  const clientIds = Array.from({length: 150}, () => randomUUID());
  await new Promise(resolve => {
    socket.on('message:ack', ({clientId}) => clientId === clientIds[ACKNOWLEDGEMENT_COUNT_AT_KILL] && resolve());
    clientIds.forEach(clientId => socket.emit('message:new', {channelId: channel.id, clientId, body: 'Hello'}));
  });
  await server.kill();
  return {
    clientIds,
    acknowledgedMessages: socket.getEvents('message:ack').map(({message}) => message),
    retrySend: clientId => postMessage(manager, channel, {clientId}),
    listMessages: async () => (await listTestMessages(manager, channel, {limit: 200})).reverse(),
  };
}

async function killDuringUploads() {
  const {manager, workspace} = await createTestTeam();
  const folderId = workspace.rootFolderId;
  const server = await startTemporaryServerProcess();
  const uploads = Array.from({length: 40}, (_, index) => {
    const clientId = randomUUID();
    return {folderId, clientId, filename: `${index}.dat`, content: clientId.repeat(5000)};
  });
  const acknowledgedUploads = [];
  await Promise.allSettled(
    uploads.map(async upload => {
      const document = await createTestDocument(server.createClient(manager), workspace, upload);
      if (acknowledgedUploads.push({...upload, document}) === ACKNOWLEDGEMENT_COUNT_AT_KILL) {
        await server.kill();
      }
    }),
  );
  expect(acknowledgedUploads.length).toBeGreaterThanOrEqual(ACKNOWLEDGEMENT_COUNT_AT_KILL);
  return {manager, folderId, uploads, acknowledgedUploads};
}

test('every acknowledged message survives', async () => {
  const {acknowledgedMessages, listMessages} = await killDuringSends();

  expect((await listMessages()).slice(0, acknowledgedMessages.length)).toEqual(acknowledgedMessages);
});

test('retrying every send stores each message once', async () => {
  const {clientIds, retrySend, listMessages} = await killDuringSends();

  for (const clientId of clientIds) {
    await retrySend(clientId);
  }

  expect((await listMessages()).map(message => message.clientId)).toEqual(clientIds);
});

test('every acknowledged upload survives', async () => {
  const {manager, acknowledgedUploads} = await killDuringUploads();

  for (const {document, content} of acknowledgedUploads) {
    const response = await manager.download(`/versions/${document.currentVersionId}/file`);
    expect(response.body.toString()).toBe(content);
  }
});

test('retrying every upload stores one version of each', async () => {
  const {manager, folderId, uploads} = await killDuringUploads();

  await Promise.all(uploads.map(upload => manager.upload('/documents', upload)));

  const documents = await listItems(manager, '/documents', {folderId});
  expect(documents.map(document => document.currentVersion)).toEqual(uploads.map(() => 1));
});

test('the sweep removes only the file of an interrupted upload', async () => {
  const {manager, workspace} = await createTestTeam();
  const document = await createTestDocument(manager, workspace, {filename: 'notes.dat'});
  const server = await startTemporaryServerProcess();
  const {storageKey} = await startUpload(server, manager, {folderId: workspace.rootFolderId});
  await server.kill();
  const {rows} = await testServer.dependencies.pool.query('select storage_key from document_versions');
  const expiredAt = new Date(Date.now() - 2 * ORPHANED_FILE_RETENTION_MS);
  for (const key of [storageKey, ...rows.map(row => row.storage_key)]) {
    await utimes(path.join(testServer.environment.STORAGE_DIRECTORY, key), expiredAt, expiredAt);
  }

  await enqueueJob(testServer.dependencies, sweepOrphanedFilesJob, {});
  await startTemporaryServerProcess({WORKER_CONCURRENCY: '1'});

  await expect.poll(listStoredKeys, RECOVERY_POLL_OPTIONS).not.toContain(storageKey);
  await manager.download(`/versions/${document.currentVersionId}/file`).expect(200);
});

test('a restarted server sends the e-mail that the killed one was sending', async () => {
  const settings = {WORKER_CONCURRENCY: '1'};
  const server = await startTemporaryServerProcess(settings);
  const invitee = await createInvitee();
  await Promise.all([smtp.failOnText('stall', 'RCPT TO'), invitee.enqueueInvitation()]);
  await server.kill();

  await startTemporaryServerProcess(settings);

  await expect.poll(invitee.countMails, RECOVERY_POLL_OPTIONS).toBe(1);
});
