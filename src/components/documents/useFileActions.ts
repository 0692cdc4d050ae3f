import {useMutation} from '@tanstack/react-query';
import type {Document} from '../../api/generated';
import {useAppServices} from '../../hooks/useAppServices';
import {toVersionFile, type VersionDetails} from '../../utils/versionFiles';
import type {MenuAction} from '../sheets/ActionMenuSheet';

export interface FileSelection {
  document: Document;
  /** Defaults to the current version. */
  version?: VersionDetails;
}

interface FileActions {
  download: MenuAction;
  /** False when the user may not share the document. */
  sendCopy: MenuAction | false;
  isPending: boolean;
}

/** The actions that download the original file and pass it to the system's save dialog or share sheet. */
export function useFileActions({document, version}: FileSelection): FileActions {
  const {offlineFiles, nativeServices} = useAppServices();
  const {toast} = nativeServices;
  const versionFile = toVersionFile(document, version);

  const saveFile = useMutation({
    async mutationFn() {
      toast.showMessage('Downloading…');
      if (await offlineFiles.saveFile(versionFile)) {
        toast.showMessage('File saved');
      }
    },
  });
  const sendCopy = useMutation({
    mutationFn() {
      toast.showMessage('Preparing a copy…');
      return offlineFiles.sendCopy(versionFile);
    },
  });

  return {
    download: {icon: 'download', label: 'Download', needsConnection: true, onPress: saveFile.mutate},
    sendCopy: document.capabilities.canShare && {
      icon: 'export-variant',
      label: 'Send a copy',
      caption: 'Through another app. This is recorded in its activity',
      needsConnection: true,
      onPress: sendCopy.mutate,
    },
    isPending: saveFile.isPending || sendCopy.isPending,
  };
}
