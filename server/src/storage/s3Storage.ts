import {Readable} from 'node:stream';
import {DeleteObjectCommand, GetObjectCommand, paginateListObjectsV2, S3Client} from '@aws-sdk/client-s3';
import {Upload} from '@aws-sdk/lib-storage';
import type {BlobStorage} from './blobStorage.ts';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 60_000;
// Each download holds a socket for as long as its client reads, so the SDK's default of 50 would queue the rest.
const MAX_SOCKET_COUNT = 1000;
// Each part in flight is a buffer of 5 MiB.
const PARALLEL_PART_COUNT = 2;

interface S3Settings {
  bucket: string;
  region: string;
  /** Absent for Amazon S3. */
  endpoint?: string;
}

function createS3Client({region, endpoint}: S3Settings): S3Client {
  return new S3Client({
    region,
    endpoint,
    forcePathStyle: Boolean(endpoint),
    // Several S3-compatible servers reject the SDK's optional checksums. The cipher authenticates every chunk anyway.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
      httpAgent: {maxSockets: MAX_SOCKET_COUNT},
      httpsAgent: {maxSockets: MAX_SOCKET_COUNT},
    },
  });
}

/** Credentials come from the SDK's default chain, such as `AWS_ACCESS_KEY_ID` and `AWS_SECRET_ACCESS_KEY`. */
export function createS3Storage(settings: S3Settings): BlobStorage {
  const client = createS3Client(settings);
  const {bucket} = settings;

  return {
    async writeBlob(key, content) {
      const params = {Bucket: bucket, Key: key, Body: Readable.from(content, {objectMode: false})};
      await new Upload({client, params, queueSize: PARALLEL_PART_COUNT}).done();
    },

    async *readBlob(key, {start, end}) {
      const response = await client.send(
        new GetObjectCommand({Bucket: bucket, Key: key, Range: `bytes=${start}-${end}`}),
      );
      yield* response.Body as Readable;
    },

    async deleteBlob(key) {
      await client.send(new DeleteObjectCommand({Bucket: bucket, Key: key}));
    },

    async *listBlobs() {
      for await (const page of paginateListObjectsV2({client}, {Bucket: bucket})) {
        for (const {Key: key, LastModified: modifiedAt} of page.Contents ?? []) {
          if (key && modifiedAt) {
            yield {key, modifiedAt};
          }
        }
      }
    },
  };
}
