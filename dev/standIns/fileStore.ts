import type {FileStore} from '../../src/types/nativeFiles';
import {encodeHex} from '../../src/utils/bytes';

export type Bytes = Uint8Array<ArrayBuffer>;

/** File contents by path. A `Map` fits, and so does an asynchronous store. */
export interface FileContents {
  get(path: string): Bytes | undefined | Promise<Bytes | undefined>;
  set(path: string, bytes: Bytes): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

export function createStandInFileStore(contents: FileContents, containerDirectory = '/app'): FileStore {
  async function readFile(path: string): Promise<Bytes> {
    const bytes = await contents.get(path);
    if (!bytes) {
      throw new Error(`file ${path} does not exist`);
    }
    return bytes;
  }

  async function listPathsUnder(directory: string): Promise<string[]> {
    return [...(await contents.keys())].filter(path => path.startsWith(`${directory}/`));
  }

  return {
    persistentDirectory: `${containerDirectory}/persistent`,
    temporaryDirectory: `${containerDirectory}/temporary`,
    createDirectory: async () => {},
    listDirectory: async directory => [
      ...new Set((await listPathsUnder(directory)).map(path => path.slice(directory.length + 1).split('/')[0]!)),
    ],
    getSizeBytes: async path => (await readFile(path)).length,
    readBytes: async (path, offset, byteCount) => (await readFile(path)).slice(offset, offset + byteCount),
    async appendBytes(path, bytes) {
      const existingBytes = (await contents.get(path)) ?? new Uint8Array();
      const combinedBytes = new Uint8Array(existingBytes.length + bytes.length);
      combinedBytes.set(existingBytes);
      combinedBytes.set(bytes, existingBytes.length);
      await contents.set(path, combinedBytes);
    },
    readText: async path => new TextDecoder().decode(await readFile(path)),
    async moveFile(sourcePath, destinationPath) {
      await contents.set(destinationPath, await readFile(sourcePath));
      await contents.delete(sourcePath);
    },
    async removePath(path) {
      await Promise.all([path, ...(await listPathsUnder(path))].map(removedPath => contents.delete(removedPath)));
    },
    computeSha256: async path => encodeHex(new Uint8Array(await crypto.subtle.digest('SHA-256', await readFile(path)))),
    getImageUri: async path => URL.createObjectURL(new Blob([await readFile(path)])),
  };
}
