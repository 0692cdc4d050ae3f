import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import type {Document} from '../../../../api/generated';
import ActionMenuSheet from '../../../../components/sheets/ActionMenuSheet';
import {useAppServices} from '../../../../hooks/useAppServices';
import {usePickFile} from '../../../../hooks/usePickFile';
import type {FileSource} from '../../../../types/nativeFiles';
import {hasExtension, splitDocumentName} from '../../../../utils/documentNames';
import {usePrecedingUploads} from './usePrecedingUploads';

interface NewVersionSheetProps {
  document: Document;
}

/** A version takes its document's name, so it must have the same format. Only sources of that format are offered. */
export default function NewVersionSheet({document}: NewVersionSheetProps): ReactElement {
  const {uploads, nativeServices} = useAppServices();
  const pickFile = usePickFile();
  const {name, folderId, workspaceId, currentVersion} = document;
  const versionNumber = currentVersion + usePrecedingUploads(document).length + 1;
  const {extension} = splitDocumentName(name);
  const isCameraFormat = hasExtension(name, '.jpg');
  const isPhotoFormat = isCameraFormat || hasExtension(name, '.png');

  const {mutate: uploadVersion} = useMutation({
    async mutationFn(source: FileSource) {
      const file = await pickFile(source);
      if (!file) {
        return;
      }
      if (folderId && workspaceId && hasExtension(file.name, extension)) {
        nativeServices.toast.showMessage('Preparing the upload…');
        await uploads.enqueueUpload(file, {name, folderId, workspaceId, baseVersion: currentVersion});
      } else {
        nativeServices.toast.showMessage(`A new version of this document must be a ${extension} file.`);
        await nativeServices.fileStore.removePath(file.path);
      }
    },
  });

  return (
    <ActionMenuSheet
      title={`Upload version ${versionNumber}`}
      actions={[
        {
          icon: 'file-outline',
          label: 'Choose a file',
          caption: extension && `It must be a ${extension} file`,
          onPress: () => uploadVersion('file'),
        },
        isPhotoFormat && {icon: 'image-outline', label: 'Choose a photo', onPress: () => uploadVersion('photo')},
        isCameraFormat && {icon: 'camera-outline', label: 'Take a photo', onPress: () => uploadVersion('camera')},
      ]}
    />
  );
}
