import {useMutation} from '@tanstack/react-query';
import {toVersionFile} from '../utils/versionFiles';
import type {ServerMutation} from './queries/useServerMutation';
import {useAppServices} from './useAppServices';
import type {FileSelection} from './useSaveFile';

/** Has the share audited, downloads the original file and opens the system's share sheet. */
export function useSendCopy(): ServerMutation<void, FileSelection> {
  const {offlineFiles, nativeServices} = useAppServices();
  return useMutation({
    mutationFn({document, version}) {
      nativeServices.toast.showMessage('Preparing a copy…');
      return offlineFiles.sendCopy(toVersionFile(document, version));
    },
  });
}
