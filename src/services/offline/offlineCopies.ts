import {ApiError} from '../../api/ApiError';
import type {Document} from '../../api/generated';
import {useOfflineProgressStore} from '../../stores/useOfflineProgressStore';
import {
  findOfflineItem,
  listOfflineItems,
  removeOfflineItem,
  setOfflineItem,
  useOfflineStore,
  type OfflineItem,
} from '../../stores/useOfflineStore';
import {toVersionFile} from '../../utils/versionFiles';
import type {CoreServices} from '../coreServices';
import type {SessionService} from '../sessionService';
import {persistStore} from '../storage/persistStore';
import {downloadPreview} from './previewDownloads';

const DIRECTORY_NAME = 'offline';

export interface OfflineCopies extends Required<SessionService> {
  /** Stores the current version's preview. An older copy stays until the new one is complete. */
  saveCopy(document: Document): Promise<void>;
  /** Also cancels a save in progress. */
  removeCopy(documentId: string): Promise<void>;
  removeAllCopies(): Promise<void>;
}

export function createOfflineCopies(coreServices: CoreServices): OfflineCopies {
  const {nativeServices, localFiles} = coreServices;
  const {fileStore} = nativeServices;
  const persistence = persistStore(nativeServices, 'offline', useOfflineStore);
  const controllersByDocumentId = new Map<string, AbortController>();

  function endSave(documentId: string): void {
    controllersByDocumentId.get(documentId)?.abort();
    controllersByDocumentId.delete(documentId);
    useOfflineProgressStore.setState({[documentId]: undefined});
  }

  function endAllSaves(): void {
    [...controllersByDocumentId.keys()].forEach(endSave);
  }

  async function downloadItem(document: Document, signal: AbortSignal): Promise<OfflineItem> {
    const version = toVersionFile(document);
    const path = await downloadPreview(coreServices, version, {
      signal,
      onProgress: fraction => useOfflineProgressStore.setState({[document.id]: fraction}),
    });
    try {
      const sizeBytes = await fileStore.getSizeBytes(path);
      const file = await localFiles.encryptFile(path, DIRECTORY_NAME);
      return {document, version, file, sizeBytes, savedAt: new Date().toISOString()};
    } finally {
      await fileStore.removePath(path);
    }
  }

  async function storeItem(item: OfflineItem, signal: AbortSignal): Promise<void> {
    if (signal.aborted) {
      await localFiles.removePersistentPath(item.file.relativePath);
      throw new ApiError('cancelled', `save of document ${item.document.id} was cancelled`);
    }
    const replacedItem = findOfflineItem(item.document.id);
    setOfflineItem(item);
    if (replacedItem) {
      await localFiles.removePersistentPath(replacedItem.file.relativePath);
    }
  }

  /** A crash can leave a file without its item, and a restore from a backup an item without its file. */
  async function reconcileFiles(): Promise<void> {
    const fileNames = await fileStore.listDirectory(`${fileStore.persistentDirectory}/${DIRECTORY_NAME}`);
    const unreferencedPaths = new Set(fileNames.map(fileName => `${DIRECTORY_NAME}/${fileName}`));
    for (const {document, file} of listOfflineItems()) {
      const hasFile = unreferencedPaths.delete(file.relativePath);
      if (!hasFile) {
        removeOfflineItem(document.id);
      }
    }
    await Promise.all([...unreferencedPaths].map(localFiles.removePersistentPath));
  }

  return {
    async saveCopy(document) {
      endSave(document.id);
      const controller = new AbortController();
      controllersByDocumentId.set(document.id, controller);
      useOfflineProgressStore.setState({[document.id]: 0});
      try {
        await storeItem(await downloadItem(document, controller.signal), controller.signal);
      } finally {
        if (!controller.signal.aborted) {
          endSave(document.id);
        }
      }
    },

    async removeCopy(documentId) {
      endSave(documentId);
      const item = findOfflineItem(documentId);
      if (item) {
        removeOfflineItem(documentId);
        await localFiles.removePersistentPath(item.file.relativePath);
      }
    },

    removeAllCopies() {
      endAllSaves();
      useOfflineStore.setState({itemsByDocumentId: {}});
      return localFiles.removePersistentPath(DIRECTORY_NAME);
    },

    async start(user) {
      await persistence.start(user);
      await reconcileFiles();
    },

    stop() {
      endAllSaves();
      persistence.stop();
    },

    async clearData(reason) {
      await Promise.all([persistence.clearData(reason), localFiles.removePersistentPath(DIRECTORY_NAME)]);
    },
  };
}
