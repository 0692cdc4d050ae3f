import type {EncryptedFile} from '../../types/encryptedFile';
import type {NativeServices} from '../../types/nativeServices';
import {decodeHex, encodeHex} from '../../utils/bytes';
import type {SessionService} from '../sessionService';

const CHUNK_SIZE_BYTES = 1_048_576;
const ENCRYPTED_CHUNK_SIZE_BYTES = CHUNK_SIZE_BYTES + 16;

export interface LocalFiles extends SessionService {
  /** Returns an unused path for plaintext. The caller removes the file; leftovers are removed at the next start. */
  createTemporaryPath(extension?: string): string;
  encryptFile(sourcePath: string, directoryName: string): Promise<EncryptedFile>;
  /** Resolves with a temporary path that holds the plaintext. */
  decryptFile(file: EncryptedFile, extension?: string): Promise<string>;
  removePersistentPath(relativePath: string): Promise<void>;
}

function createNonce(chunkIndex: number): Uint8Array {
  const nonce = new Uint8Array(12);
  new DataView(nonce.buffer).setUint32(8, chunkIndex);
  return nonce;
}

export function createLocalFiles({fileStore, cryptography}: NativeServices): LocalFiles {
  const toAbsolutePath = (relativePath: string): string => `${fileStore.persistentDirectory}/${relativePath}`;
  const createTemporaryPath = (extension = 'tmp'): string =>
    `${fileStore.temporaryDirectory}/${cryptography.generateUuid()}.${extension}`;

  async function writeChunks(
    path: string,
    chunkCount: number,
    createChunk: (chunkIndex: number) => Promise<Uint8Array>,
  ): Promise<void> {
    try {
      for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
        await fileStore.appendBytes(path, await createChunk(chunkIndex));
      }
    } catch (error) {
      await fileStore.removePath(path);
      throw error;
    }
  }

  return {
    createTemporaryPath,

    async encryptFile(sourcePath, directoryName) {
      const key = cryptography.generateRandomBytes(32);
      const relativePath = `${directoryName}/${cryptography.generateUuid()}`;
      const chunkCount = Math.max(1, Math.ceil((await fileStore.getSizeBytes(sourcePath)) / CHUNK_SIZE_BYTES));
      await fileStore.createDirectory(toAbsolutePath(directoryName));
      await writeChunks(toAbsolutePath(relativePath), chunkCount, async chunkIndex => {
        const plaintext = await fileStore.readBytes(sourcePath, chunkIndex * CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES);
        return cryptography.encryptBytes(key, createNonce(chunkIndex), plaintext);
      });
      return {relativePath, keyHex: encodeHex(key), chunkCount};
    },

    async decryptFile({relativePath, keyHex, chunkCount}, extension) {
      const path = createTemporaryPath(extension);
      await writeChunks(path, chunkCount, async chunkIndex => {
        const ciphertext = await fileStore.readBytes(
          toAbsolutePath(relativePath),
          chunkIndex * ENCRYPTED_CHUNK_SIZE_BYTES,
          ENCRYPTED_CHUNK_SIZE_BYTES,
        );
        return cryptography.decryptBytes(decodeHex(keyHex), createNonce(chunkIndex), ciphertext);
      });
      return path;
    },

    removePersistentPath: relativePath => fileStore.removePath(toAbsolutePath(relativePath)),

    async start() {
      await fileStore.removePath(fileStore.temporaryDirectory);
      await fileStore.createDirectory(fileStore.temporaryDirectory);
    },

    clearData: () => fileStore.removePath(fileStore.temporaryDirectory),
  };
}
