import {useMutation} from '@tanstack/react-query';
import type {Document} from '../api/generated';
import {toVersionFile, type VersionDetails} from '../utils/versionFiles';
import type {ServerMutation} from './queries/useServerMutation';
import {useAppServices} from './useAppServices';

export interface FileSelection {
  document: Document;
  /** Defaults to the current version. */
  version?: VersionDetails;
}

/** Downloads the original file and opens the system's save dialog. */
export function useSaveFile(): ServerMutation<void, FileSelection> {
  const {offlineFiles, nativeServices} = useAppServices();
  return useMutation({
    async mutationFn({document, version}) {
      nativeServices.toast.showMessage('Downloading…');
      if (await offlineFiles.saveFile(toVersionFile(document, version))) {
        nativeServices.toast.showMessage('File saved');
      }
    },
  });
}
