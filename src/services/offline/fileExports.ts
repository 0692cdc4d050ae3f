import {AppState} from 'react-native';
import {shareDocument} from '../../api/generated';
import type {LocalFile} from '../../types/nativeFiles';
import {toSafeFileName} from '../../utils/fileNames';
import type {VersionFile} from '../../utils/versionFiles';
import type {CoreServices} from '../coreServices';

interface FileDownload {
  urlPath: string;
  name: string;
  mimeType: string;
  sha256?: string;
}

/** Downloads a file and hands it to the system's save dialog or share sheet. */
export interface FileExports {
  /** Resolves with false when the user cancels the save dialog. */
  saveFile(version: VersionFile): Promise<boolean>;
  sendCopy(version: VersionFile): Promise<void>;
  shareDownload(download: FileDownload): Promise<void>;
}

function toOriginalDownload({id, name, mimeType, sha256}: VersionFile): FileDownload {
  return {urlPath: `/versions/${id}/file`, name, mimeType, sha256};
}

function waitUntilAppIsActive(): Promise<void> {
  return new Promise(resolve => {
    if (AppState.currentState === 'active') {
      resolve();
      return;
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export function createFileExports({nativeServices, localFiles, transfers}: CoreServices): FileExports {
  const {fileStore, filePicker, shareSheet} = nativeServices;

  async function exportDownload<Result>(
    {urlPath, name, mimeType, sha256}: FileDownload,
    exportFile: (file: LocalFile) => Promise<Result>,
  ): Promise<Result> {
    // The receiving app takes the name from the path, so the file gets a directory of its own.
    const directory = localFiles.createTemporaryPath();
    const path = `${directory}/${toSafeFileName(name)}`;
    try {
      await fileStore.createDirectory(directory);
      await transfers.downloadToPath({urlPath, destinationPath: path, expectedSha256: sha256});
      return await exportFile({path, name, mimeType});
    } finally {
      await fileStore.removePath(directory);
    }
  }

  function shareDownload(download: FileDownload): Promise<void> {
    return exportDownload(download, async file => {
      await shareSheet.shareFile(file);
      // Android's sheet closes when an app is chosen, which is before that app has read the file.
      await waitUntilAppIsActive();
    });
  }

  return {
    shareDownload,
    saveFile: version => exportDownload(toOriginalDownload(version), file => filePicker.saveFile(file)),
    async sendCopy(version) {
      await shareDocument(version.documentId, {isCopy: true, versionNumber: version.number});
      await shareDownload(toOriginalDownload(version));
    },
  };
}
