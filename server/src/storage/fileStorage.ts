import {createHash, randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {ApiError} from '../http/ApiError.ts';
import {deriveKey} from '../keys.ts';
import type {BlobEntry, BlobStorage, ByteRange} from './blobStorage.ts';
import {CHUNK_SIZE_BYTES, decryptChunks, ENCRYPTED_CHUNK_SIZE_BYTES, encryptChunks} from './chunkCipher.ts';

const STORAGE_KEY_PATTERN = /^v1\/[0-9a-f]{2}\/[0-9a-f-]{36}$/;

export interface FileReference {
  storageKey: string;
  /** The plaintext's size. */
  sizeBytes: number;
}

export interface StoredFile extends FileReference {
  sha256: string;
}

/** Stores files encrypted, each under its own key. */
export interface FileStorage {
  saveFile(content: AsyncIterable<Buffer> | Iterable<Buffer>): Promise<StoredFile>;
  readFile(file: FileReference, range?: ByteRange): Readable;
  deleteFile(storageKey: string): Promise<void>;
  /** Leaves out blobs that `saveFile` did not write, because the directory or bucket may hold other data. */
  listFiles(): AsyncIterable<BlobEntry>;
}

/** The prefix is the format version. The second segment keeps directories small. */
function generateStorageKey(): string {
  const id = randomUUID();
  return `v1/${id.slice(0, 2)}/${id}`;
}

function throwStorageError(cause: unknown): never {
  throw cause instanceof ApiError ? cause : new ApiError('service_unavailable', 'file storage failed', {cause});
}

export function createFileStorage(blobStorage: BlobStorage, masterKey: Buffer): FileStorage {
  const deriveFileKey = (storageKey: string): Buffer => deriveKey(masterKey, `file:${storageKey}`);

  async function* readPlaintext(storageKey: string, {start, end}: ByteRange): AsyncIterable<Buffer> {
    const firstChunkIndex = Math.floor(start / CHUNK_SIZE_BYTES);
    const lastChunkIndex = Math.floor(Math.max(start, end) / CHUNK_SIZE_BYTES);
    let offset = firstChunkIndex * CHUNK_SIZE_BYTES;
    try {
      const ciphertext = blobStorage.readBlob(storageKey, {
        start: firstChunkIndex * ENCRYPTED_CHUNK_SIZE_BYTES,
        end: (lastChunkIndex + 1) * ENCRYPTED_CHUNK_SIZE_BYTES - 1,
      });
      for await (const chunk of decryptChunks(deriveFileKey(storageKey), ciphertext, firstChunkIndex)) {
        yield chunk.subarray(Math.max(0, start - offset), end + 1 - offset);
        offset += chunk.length;
      }
      if (offset <= end) {
        throw new Error(`blob ${storageKey} ends at offset ${offset}, expected at least ${end + 1}`);
      }
    } catch (error) {
      throwStorageError(error);
    }
  }

  return {
    async saveFile(content) {
      const storageKey = generateStorageKey();
      const hash = createHash('sha256');
      let sizeBytes = 0;

      async function* measureContent(): AsyncIterable<Buffer> {
        for await (const buffer of content) {
          hash.update(buffer);
          sizeBytes += buffer.length;
          yield buffer;
        }
      }

      await blobStorage
        .writeBlob(storageKey, encryptChunks(deriveFileKey(storageKey), measureContent()))
        .catch(throwStorageError);
      return {storageKey, sizeBytes, sha256: hash.digest('hex')};
    },

    readFile: ({storageKey, sizeBytes}, range = {start: 0, end: sizeBytes - 1}) =>
      Readable.from(readPlaintext(storageKey, range), {objectMode: false}),

    deleteFile: storageKey => blobStorage.deleteBlob(storageKey).catch(throwStorageError),

    async *listFiles() {
      try {
        for await (const entry of blobStorage.listBlobs()) {
          if (STORAGE_KEY_PATTERN.test(entry.key)) {
            yield entry;
          }
        }
      } catch (error) {
        throwStorageError(error);
      }
    },
  };
}
