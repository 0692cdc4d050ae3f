import type {EncryptedFile} from '../../types/encryptedFile';
import type {LocalFiles} from '../storage/localFiles';

const DIRECTORY_NAME = 'image-cache';
export const MAX_IMAGE_COUNT = 50;

/** Keeps recent inline images, encrypted, until the app ends, so that scrolling a thread does not download them again. */
export interface ImageCache {
  findImage(versionId: string): EncryptedFile | undefined;
  /** Never rejects: an image that cannot be stored is downloaded again. */
  addImage(versionId: string, path: string): Promise<void>;
  clearImages(): Promise<void>;
}

export function createImageCache(localFiles: LocalFiles): ImageCache {
  let filesByVersionId = new Map<string, EncryptedFile>();

  async function evictOldestImages(): Promise<void> {
    for (const [versionId, file] of [...filesByVersionId].slice(0, -MAX_IMAGE_COUNT)) {
      filesByVersionId.delete(versionId);
      await localFiles.removePersistentPath(file.relativePath);
    }
  }

  async function storeImage(versionId: string, path: string): Promise<void> {
    const filesAtStart = filesByVersionId;
    const file = await localFiles.encryptFile(path, DIRECTORY_NAME);
    const wasCleared = filesAtStart !== filesByVersionId;
    if (wasCleared) {
      await localFiles.removePersistentPath(file.relativePath);
      return;
    }
    filesByVersionId.set(versionId, file);
    await evictOldestImages();
  }

  return {
    findImage: versionId => filesByVersionId.get(versionId),
    addImage: (versionId, path) => storeImage(versionId, path).catch(() => {}),
    clearImages() {
      filesByVersionId = new Map();
      return localFiles.removePersistentPath(DIRECTORY_NAME);
    },
  };
}
