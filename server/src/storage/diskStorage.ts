import {createReadStream, createWriteStream} from 'node:fs';
import {mkdir, readdir, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {finished, pipeline} from 'node:stream/promises';
import type {BlobStorage} from './blobStorage.ts';

const IO_BUFFER_SIZE_BYTES = 524_288;

export function createDiskStorage(storageDirectory: string): BlobStorage {
  const getBlobPath = (key: string): string => path.join(storageDirectory, key);

  return {
    async writeBlob(key, content) {
      const blobPath = getBlobPath(key);
      await mkdir(path.dirname(blobPath), {recursive: true, mode: 0o700});
      const file = createWriteStream(blobPath, {mode: 0o600, flush: true, highWaterMark: IO_BUFFER_SIZE_BYTES});
      try {
        await pipeline(content, file);
      } catch (error) {
        // The stream may still be opening, and would create the file after its removal.
        await finished(file).catch(() => {});
        await rm(blobPath, {force: true});
        throw error;
      }
    },

    readBlob: (key, range) => createReadStream(getBlobPath(key), {...range, highWaterMark: IO_BUFFER_SIZE_BYTES}),

    deleteBlob: key => rm(getBlobPath(key), {force: true}),

    async *listBlobs() {
      await mkdir(storageDirectory, {recursive: true, mode: 0o700});
      for (const relativePath of await readdir(storageDirectory, {recursive: true})) {
        // A blob may be deleted between the listing and this call.
        const stats = await stat(getBlobPath(relativePath)).catch(() => undefined);
        if (stats?.isFile()) {
          yield {key: relativePath.replaceAll(path.sep, '/'), modifiedAt: stats.mtime};
        }
      }
    },
  };
}
