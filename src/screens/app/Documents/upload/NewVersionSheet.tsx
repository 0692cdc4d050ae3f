import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import type {Document} from '../../../../api/generated';
import FileSourceSheet from '../../../../components/sheets/FileSourceSheet';
import {useAppServices} from '../../../../hooks/useAppServices';
import type {PickedFile} from '../../../../types/nativeFiles';
import {hasExtension, splitDocumentName} from '../../../../utils/documentNames';

interface NewVersionSheetProps {
  document: Document;
}

export default function NewVersionSheet({document}: NewVersionSheetProps): ReactElement {
  const {uploads, nativeServices} = useAppServices();
  const {name, folderId, workspaceId, currentVersion} = document;
  const {extension} = splitDocumentName(name);

  const upload = useMutation({
    async mutationFn(file: PickedFile) {
      // A version takes its document's name, so a file of another format could not be opened under it.
      if (folderId && workspaceId && hasExtension(file.name, extension)) {
        await uploads.enqueueUpload(file, {name, folderId, workspaceId, baseVersion: currentVersion});
      } else {
        nativeServices.toast.showMessage(`A new version of this document must be a ${extension} file.`);
        await nativeServices.fileStore.removePath(file.path);
      }
    },
  });

  return <FileSourceSheet title={`Upload version ${currentVersion + 1}`} onPick={upload.mutate} />;
}
