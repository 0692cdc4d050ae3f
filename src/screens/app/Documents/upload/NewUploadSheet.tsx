import {useEffect, useRef, type ReactElement} from 'react';
import type {Workspace} from '../../../../api/generated';
import {useAppServices} from '../../../../hooks/useAppServices';
import type {UploadFields} from '../../../../services/documents/uploads';
import type {PickedFile} from '../../../../types/nativeFiles';
import UploadSheet from './UploadSheet';

interface NewUploadSheetProps {
  file: PickedFile;
  workspace: Workspace;
  folderId: string;
  /** Receives the folder that the user chose. */
  onQueued: (folderId: string) => void;
}

export default function NewUploadSheet({file, workspace, folderId, onQueued}: NewUploadSheetProps): ReactElement {
  const {uploads, nativeServices} = useAppServices();
  const {fileStore} = nativeServices;
  const isEnqueuing = useRef(false);

  // Removes the plaintext copy when the sheet is dismissed, unless it is being read for the queue.
  useEffect(
    () => () => {
      if (!isEnqueuing.current) {
        void fileStore.removePath(file.path);
      }
    },
    [file, fileStore],
  );

  async function enqueueUpload(fields: UploadFields): Promise<void> {
    isEnqueuing.current = true;
    try {
      await uploads.enqueueUpload(file, fields);
    } finally {
      isEnqueuing.current = false;
    }
    onQueued(fields.folderId ?? folderId);
  }

  return (
    <UploadSheet
      workspace={workspace}
      initialFields={{name: file.name, folderId}}
      sizeBytes={file.sizeBytes}
      onSubmit={enqueueUpload}
    />
  );
}
