import {selectOfflineSizeBytes, useOfflineStore} from '../../stores/useOfflineStore';
import type {CoreServices} from '../coreServices';
import type {SessionService} from '../sessionService';
import {createFileExports, type FileExports} from './fileExports';
import {createImageCache} from './imageCache';
import {createOfflineCopies, type OfflineCopies} from './offlineCopies';
import {createOfflineSync, type OfflineSync} from './offlineSync';
import {createPreviewLoader} from './previewLoader';
import {createPreviewSubscriptions, type PreviewSubscriptions} from './previewSubscriptions';

/** Every copy of a document on this device: offline copies, open previews and exported files. */
export interface OfflineFilesService
  extends
    SessionService,
    FileExports,
    PreviewSubscriptions,
    Pick<OfflineCopies, 'saveCopy' | 'removeCopy'>,
    OfflineSync {
  getSizeBytes(): number;
  removeAllFiles(): Promise<void>;
}

export function createOfflineFilesService(coreServices: CoreServices): OfflineFilesService {
  const offlineCopies = createOfflineCopies(coreServices);
  const imageCache = createImageCache(coreServices.localFiles);
  const loadPreview = createPreviewLoader(coreServices, imageCache);

  return {
    ...createFileExports(coreServices),
    ...createOfflineSync(coreServices, offlineCopies),
    ...createPreviewSubscriptions(coreServices.nativeServices.fileStore, loadPreview),
    saveCopy: offlineCopies.saveCopy,
    removeCopy: offlineCopies.removeCopy,
    getSizeBytes: () => selectOfflineSizeBytes(useOfflineStore.getState()),

    async removeAllFiles() {
      await Promise.all([offlineCopies.removeAllCopies(), imageCache.clearImages()]);
    },

    async start(user) {
      await Promise.all([offlineCopies.start(user), imageCache.clearImages()]);
    },

    stop: offlineCopies.stop,

    async clearData(reason) {
      await Promise.all([offlineCopies.clearData(reason), imageCache.clearImages()]);
    },
  };
}
