import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import {zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {createReportPdf} from '../../../dev/reportPdf.ts';
import {createTestDocument, createTestTeam, findAuditEntries} from '../../../test/factories.ts';
import {listStoredKeys, testServer} from '../../../test/testServer.ts';
import {MAX_FILE_SIZE_BYTES} from '../../limits.ts';

/** Starts a chunked upload, so that the server learns the file's size only by reading it. */
function startChunkedUpload(user, folderId) {
  const request = http.request(`${testServer.url}/documents`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${user.accessToken}`, 'Content-Type': 'multipart/form-data; boundary=boundary'},
  });
  request.on('error', () => {});
  request.write(`--boundary\r\nContent-Disposition: form-data; name="folderId"\r\n\r\n${folderId}\r\n`);
  request.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="data.bin"\r\n\r\n');
  return {
    request,
    responsePromise: new Promise(resolve => request.on('response', response => resolve(response.resume()))),
  };
}

function createBinary(patches) {
  const content = Buffer.alloc(2048);
  Object.entries(patches).forEach(([offset, hex]) => content.write(hex, Number(offset), 'hex'));
  return content;
}

describe('a new document', () => {
  test('a 2 MB PDF lists as version 1 with a preview', async () => {
    const {manager, workspace} = await createTestTeam();
    const content = await createReportPdf({title: 'Report', paddingSizeBytes: 2_097_152});

    await createTestDocument(manager, workspace, {filename: 'Report.pdf', content});

    const response = await manager.get('/documents', {folderId: workspace.rootFolderId});
    expect(response.body.items).toMatchObject([
      {name: 'Report.pdf', currentVersion: 1, previewStatus: 'ready', sizeBytes: content.length},
    ]);
  });

  test('has an upload audit entry', async () => {
    const {admin, manager, workspace} = await createTestTeam();

    const document = await createTestDocument(manager, workspace);

    const response = await admin.get('/admin/audit-entries', {action: 'upload'});
    expect(response.body.items).toMatchObject([
      {targetId: document.id, actorId: manager.id, deviceId: manager.deviceId},
    ]);
  });

  test('is stored without its plaintext', async () => {
    const {manager, workspace} = await createTestTeam();

    await createTestDocument(manager, workspace, {content: 'confidential '.repeat(100)});

    const storedFiles = await Promise.all(
      (await listStoredKeys()).map(key => readFile(path.join(testServer.environment.STORAGE_DIRECTORY, key))),
    );
    expect(storedFiles).not.toHaveLength(0);
    expect(storedFiles.filter(content => content.includes('confidential'))).toEqual([]);
  });

  test('is created once when its upload is repeated', async () => {
    const {manager, workspace} = await createTestTeam();
    const fields = {folderId: workspace.rootFolderId, clientId: randomUUID(), baseVersion: 0};
    const document = await createTestDocument(manager, workspace, fields);

    const response = await manager.upload('/documents', fields);

    expect(response).toMatchObject({status: 200, body: {id: document.id, currentVersion: 1}});
    expect(await findAuditEntries(document.id, 'upload')).toHaveLength(1);
  });

  test('may be text that starts with MZ', async () => {
    const {manager, workspace} = await createTestTeam();

    const response = await manager.upload('/documents', {
      folderId: workspace.rootFolderId,
      content: 'MZ,Mozambique\n'.repeat(20),
    });

    expect(response.status).toBe(201);
  });

  test('may be exactly at the size limit', async () => {
    const {manager, workspace} = await createTestTeam();

    const response = await manager.upload('/documents', {
      folderId: workspace.rootFolderId,
      filename: 'data.bin',
      content: Buffer.alloc(MAX_FILE_SIZE_BYTES),
    });

    expect(response.body.sizeBytes).toBe(MAX_FILE_SIZE_BYTES);
  });
});

describe('a refused upload leaves no file', () => {
  test.each([
    ['an executable extension', {filename: 'setup.EXE'}],
    ['an executable extension before a trailing dot', {filename: 'setup.bat.'}],
    ['a Windows program', {content: createBinary({0: '4d5a', 60: '80', 128: '50450000'})}],
    ['a Linux program', {content: createBinary({0: '7f454c46'})}],
    ['a macOS program', {content: createBinary({0: 'cffaedfe'})}],
    [
      'a Windows installer',
      {content: createBinary({0: 'd0cf11e0a1b11ae1', 30: '09', 592: '84100c0000000000c000000000000046'})},
    ],
    ['a Java archive', {content: zipSync({'META-INF/MANIFEST.MF': new Uint8Array(8)})}],
    ['a script', {content: '#!/bin/sh\necho hello\n'}],
  ])('%s', async (_title, fields) => {
    const {manager, workspace} = await createTestTeam();
    const expectedKeys = await listStoredKeys();

    const response = await manager.upload('/documents', {folderId: workspace.rootFolderId, ...fields});

    expect(response.body.code).toBe('executable_refused');
    expect(await listStoredKeys()).toEqual(expectedKeys);
  });

  test('one byte over the size limit', async () => {
    const {manager, workspace} = await createTestTeam();
    const expectedKeys = await listStoredKeys();
    const {request, responsePromise} = startChunkedUpload(manager, workspace.rootFolderId);

    request.write(Buffer.alloc(MAX_FILE_SIZE_BYTES + 1));
    request.end('\r\n--boundary--\r\n');

    expect((await responsePromise).statusCode).toBe(413);
    expect(await listStoredKeys()).toEqual(expectedKeys);
  });

  test.each([
    ['a body without its closing boundary', 'partial content'],
    [
      'a field after the file',
      'content\r\n--boundary\r\nContent-Disposition: form-data; name="isPrivate"\r\n\r\ntrue\r\n--boundary--\r\n',
    ],
  ])('%s', async (_title, bodyEnd) => {
    const {manager, workspace} = await createTestTeam();
    const expectedKeys = await listStoredKeys();
    const {request, responsePromise} = startChunkedUpload(manager, workspace.rootFolderId);

    request.end(bodyEnd);

    expect((await responsePromise).statusCode).toBe(400);
    expect(await listStoredKeys()).toEqual(expectedKeys);
  });

  test('a connection that is cut halfway', async () => {
    const {manager, workspace} = await createTestTeam();
    const expectedKeys = await listStoredKeys();
    const {request} = startChunkedUpload(manager, workspace.rootFolderId);
    request.write(Buffer.alloc(500_000));
    await expect.poll(listStoredKeys).toHaveLength(expectedKeys.length + 1);

    request.destroy();

    await expect.poll(listStoredKeys).toEqual(expectedKeys);
    expect((await manager.get('/documents', {folderId: workspace.rootFolderId})).body.items).toEqual([]);
  });
});
