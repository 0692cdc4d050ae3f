import {AppState} from 'react-native';
import {shareDocument} from '../../api/generated';
import type {LocalFile} from '../../types/nativeFiles';
import {toSafeFileName} from '../../utils/fileNames';
import type {VersionFile} from '../../utils/versionFiles';
import type {CoreServices} from '../coreServices';

/** Hands a version's original file to the system. */
export interface FileExports {
  /** Resolves with false when the user cancels the save dialog. */
  saveFile(version: VersionFile): Promise<boolean>;
  sendCopy(version: VersionFile): Promise<void>;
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

  async function exportOriginal<Result>(
    {id, name, mimeType, sha256}: VersionFile,
    exportFile: (file: LocalFile) => Promise<Result>,
  ): Promise<Result> {
    // The receiving app takes the name from the path, so the file gets a directory of its own.
    const directory = localFiles.createTemporaryPath();
    const path = `${directory}/${toSafeFileName(name)}`;
    try {
      await fileStore.createDirectory(directory);
      await transfers.downloadToPath({urlPath: `/versions/${id}/file`, destinationPath: path, expectedSha256: sha256});
      return await exportFile({path, name, mimeType});
    } finally {
      await fileStore.removePath(directory);
    }
  }

  return {
    saveFile: version => exportOriginal(version, file => filePicker.saveFile(file)),

    async sendCopy(version) {
      await shareDocument(version.documentId, {isCopy: true});
      await exportOriginal(version, async file => {
        await shareSheet.shareFile(file);
        // Android's sheet closes when an app is chosen, which is before that app has read the file.
        await waitUntilAppIsActive();
      });
    },
  };
}
