import type {Config} from '../config.ts';
import type {BlobStorage} from './blobStorage.ts';
import {createDiskStorage} from './diskStorage.ts';

export function createBlobStorage(config: Config): BlobStorage {
  if (!config.STORAGE_DIRECTORY) {
    throw new Error('STORAGE_DIRECTORY is required');
  }
  return createDiskStorage(config.STORAGE_DIRECTORY);
}
