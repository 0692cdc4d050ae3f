import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {GetObjectCommand, ListMultipartUploadsCommand} from '@aws-sdk/client-s3';
import {afterAll, expect, onTestFinished, test, vi} from 'vitest';
import {CHUNK_SIZE_BYTES} from '../../src/storage/chunkCipher.ts';
import {createClient} from '../clients.ts';
import {createTestDocument, createTestTeam} from '../factories.ts';
import {createImage, getHalfColours} from '../previews/imageFixtures.ts';
import {startTestInstance} from '../testServer.ts';
import {S3_CREDENTIALS, startSeaweedFs} from './seaweedFs.ts';

const MULTIPART_SIZE_BYTES = 12 * 1024 * 1024;

vi.stubEnv('AWS_PROFILE', undefined);
vi.stubEnv('AWS_SESSION_TOKEN', undefined);
vi.stubEnv('AWS_EC2_METADATA_DISABLED', 'true');
vi.stubEnv('AWS_ACCESS_KEY_ID', S3_CREDENTIALS.accessKeyId);
vi.stubEnv('AWS_SECRET_ACCESS_KEY', S3_CREDENTIALS.secretAccessKey);

const seaweedFs = await startSeaweedFs();
afterAll(seaweedFs.stop);

function startS3Instance(settings) {
  return startTestInstance({
    settings: {STORAGE_DIRECTORY: '', S3_BUCKET: seaweedFs.bucket, S3_ENDPOINT: seaweedFs.endpoint, ...settings},
  });
}

const instance = await startS3Instance({WORKER_CONCURRENCY: '1'});
afterAll(instance.stop);

const {fileStorage} = instance.dependencies;
const {manager, workspace} = await createTestTeam();
const client = createClient(manager.accessToken, instance.url);

async function listFiles() {
  const entries = [];
  for await (const entry of fileStorage.listFiles()) {
    entries.push(entry);
  }
  return entries;
}

/** Returns a client of an instance whose S3 endpoint resets every connection. */
async function connectToInstanceWithoutS3() {
  const endpointServer = createServer(socket => socket.resetAndDestroy());
  await once(endpointServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void endpointServer.close());
  const S3_ENDPOINT = `http://127.0.0.1:${endpointServer.address().port}`;
  const brokenInstance = await startS3Instance({S3_ENDPOINT, LOG_LEVEL: 'silent'});
  onTestFinished(brokenInstance.stop);
  return createClient(manager.accessToken, brokenInstance.url);
}

test.each([0, 1, CHUNK_SIZE_BYTES, MULTIPART_SIZE_BYTES])(
  'a file of %i bytes reads back unchanged',
  async sizeBytes => {
    const content = randomBytes(sizeBytes);

    const file = await fileStorage.saveFile([content]);

    expect(content.equals(await buffer(fileStorage.readFile(file)))).toBe(true);
  },
);

test('an object holds no plaintext', async () => {
  const {storageKey} = await fileStorage.saveFile([Buffer.from('Payroll for January')]);

  const object = await seaweedFs.client.send(new GetObjectCommand({Bucket: seaweedFs.bucket, Key: storageKey}));

  expect(await object.Body.transformToString()).not.toContain('Payroll');
});

test('a stored file is listed with its modification time', async () => {
  const {storageKey} = await fileStorage.saveFile([Buffer.from('content')]);

  expect(await listFiles()).toContainEqual({key: storageKey, modifiedAt: expect.any(Date)});
});

test('a deleted file is no longer listed', async () => {
  const {storageKey} = await fileStorage.saveFile([Buffer.from('content')]);

  await fileStorage.deleteFile(storageKey);

  expect(await listFiles()).not.toContainEqual(expect.objectContaining({key: storageKey}));
});

test('deleting a missing file is not an error', async () => {
  await expect(fileStorage.deleteFile('v1/00/missing')).resolves.toBeUndefined();
});

test('an interrupted write leaves nothing in the bucket', async () => {
  const expectedFiles = await listFiles();
  async function* generateContent() {
    yield randomBytes(MULTIPART_SIZE_BYTES);
    throw new Error('client disconnected');
  }

  await expect(fileStorage.saveFile(generateContent())).rejects.toThrow();

  const {Uploads = []} = await seaweedFs.client.send(new ListMultipartUploadsCommand({Bucket: seaweedFs.bucket}));
  expect([await listFiles(), Uploads]).toEqual([expectedFiles, []]);
});

test('a Range request across a chunk boundary returns that slice', async () => {
  const content = Buffer.from(randomBytes(CHUNK_SIZE_BYTES).toString('hex'));
  const [start, end] = [CHUNK_SIZE_BYTES - 5, CHUNK_SIZE_BYTES + 5];
  const document = await createTestDocument(client, workspace, {filename: 'data.hex', content});

  const response = await client
    .download(`/versions/${document.currentVersionId}/file`)
    .set('Range', `bytes=${start}-${end}`);

  expect(response.body).toEqual(content.subarray(start, end + 1));
});

test('an uploaded image gets its rendition', async () => {
  const content = await createImage('webp');

  const document = await createTestDocument(client, workspace, {filename: 'photo.webp', content});

  const downloadPreview = () => client.download(`/versions/${document.currentVersionId}/preview`).expect(200);
  const response = await vi.waitFor(downloadPreview, {timeout: 60_000, interval: 250});
  expect(await getHalfColours(response.body)).toEqual(['red', 'blue']);
});

test('an upload returns 503 while S3 is unreachable', async () => {
  const brokenClient = await connectToInstanceWithoutS3();

  const response = await brokenClient.upload('/documents', {folderId: workspace.rootFolderId});

  expect([response.status, response.body.code]).toEqual([503, 'service_unavailable']);
});

test('a download returns 503 while S3 is unreachable', async () => {
  const document = await createTestDocument(client, workspace);
  const brokenClient = await connectToInstanceWithoutS3();

  const response = await brokenClient.get(`/versions/${document.currentVersionId}/file`);

  expect([response.status, response.body.code]).toEqual([503, 'service_unavailable']);
});
