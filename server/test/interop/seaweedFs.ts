import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {CreateBucketCommand, PutObjectCommand, S3Client} from '@aws-sdk/client-s3';
import {vi} from 'vitest';
import {findFreePort} from '../../dev/findFreePort.ts';

const STARTUP_OPTIONS = {timeout: 150_000, interval: 500};
const BUCKET = 'portico';

export const S3_CREDENTIALS = {accessKeyId: 'portico', secretAccessKey: 'portico-interop-secret'};

async function allocatePorts() {
  const ports = {};
  for (const service of ['master', 'volume', 'filer', 's3']) {
    ports[`${service}.port`] = await findFreePort();
    ports[`${service}.port.grpc`] = await findFreePort();
  }
  return ports;
}

/** Starts `weed` on loopback, and resolves once its bucket accepts writes. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'portico-seaweedfs-'));
  const identity = {
    name: 'portico',
    credentials: [{accessKey: S3_CREDENTIALS.accessKeyId, secretKey: S3_CREDENTIALS.secretAccessKey}],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({identities: [identity]}));
  const options = {
    ...(await allocatePorts()),
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.volumeSizeLimitMB': 64,
    'master.telemetry': false,
    'volume.max': 16,
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
    's3.config': path.join(directory, 's3.json'),
  };
  const optionArguments = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const weedProcess = spawn('weed', ['server', ...optionArguments], {cwd: directory, stdio: 'ignore'});
  await once(weedProcess, 'spawn');
  const exitPromise = once(weedProcess, 'exit');

  async function stopProcess() {
    weedProcess.kill('SIGKILL');
    await exitPromise;
    await rm(directory, {recursive: true, force: true});
  }

  const endpoint = `http://127.0.0.1:${options['s3.port']}`;
  const client = new S3Client({endpoint, region: 'us-east-1', forcePathStyle: true, credentials: S3_CREDENTIALS});
  try {
    await vi.waitFor(() => client.send(new CreateBucketCommand({Bucket: BUCKET})), STARTUP_OPTIONS);
    await vi.waitFor(
      () => client.send(new PutObjectCommand({Bucket: BUCKET, Key: 'probe', Body: 'x'})),
      STARTUP_OPTIONS,
    );
  } catch (error) {
    await stopProcess();
    throw error;
  }
  return {endpoint, bucket: BUCKET, client, stop: stopProcess};
}
