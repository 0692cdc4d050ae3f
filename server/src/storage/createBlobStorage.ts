import type {Config} from '../config.ts';
import type {BlobStorage} from './blobStorage.ts';
import {createDiskStorage} from './diskStorage.ts';
import {createS3Storage} from './s3Storage.ts';

export function createBlobStorage(config: Config): BlobStorage {
  if (config.S3_BUCKET) {
    return createS3Storage({bucket: config.S3_BUCKET, region: config.S3_REGION, endpoint: config.S3_ENDPOINT});
  }
  if (!config.STORAGE_DIRECTORY) {
    throw new Error('STORAGE_DIRECTORY is required without S3_BUCKET');
  }
  return createDiskStorage(config.STORAGE_DIRECTORY);
}
