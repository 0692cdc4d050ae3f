import {useEffect, useRef, type ReactElement} from 'react';
import type {Workspace} from '../../../../api/generated';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useAppServices} from '../../../../hooks/useAppServices';
import {useCloseSheet} from '../../../../hooks/useCloseSheet';
import {useHardwareBack} from '../../../../hooks/useHardwareBack';
import type {UploadFields} from '../../../../services/documents/uploads';
import {openSheet} from '../../../../stores/useSheetStore';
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
  const closeSheet = useCloseSheet();
  const isSubmitted = useRef(false);

  // Removes the plaintext copy when the sheet is dismissed, unless the queue has taken it.
  useEffect(
    () => () => {
      if (!isSubmitted.current) {
        void fileStore.removePath(file.path);
      }
    },
    [file, fileStore],
  );

  // A photo from the camera has no other copy, and Android's back gesture is easily made by accident.
  useHardwareBack(() => {
    if (isSubmitted.current) {
      return;
    }
    openSheet(
      <ConfirmActionSheet
        icon="trash-can-outline"
        isDestructive
        title="Discard this upload?"
        message="It will not be sent, and Portico keeps no copy."
        cancelLabel="Keep it"
        confirmLabel="Discard upload"
        onConfirm={closeSheet}
      />,
    );
  });

  async function enqueueUpload(fields: UploadFields): Promise<void> {
    isSubmitted.current = true;
    try {
      await uploads.enqueueUpload(file, fields);
    } catch (error) {
      isSubmitted.current = false;
      throw error;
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
