import {useEffect, useRef, useState} from 'react';
import type {Channel, Document} from '../../../../api/generated';
import DocumentPickerSheet from '../../../../components/documents/DocumentPickerSheet';
import FileSourceSheet from '../../../../components/sheets/FileSourceSheet';
import {useNativeServices} from '../../../../hooks/useAppServices';
import {openSheet} from '../../../../stores/useSheetStore';
import type {PickedFile} from '../../../../types/nativeFiles';

export type Attachment = PickedFile | Document;

interface AttachmentChoice {
  attachment: Attachment | undefined;
  openAttachmentPicker(): void;
  clearAttachment(): void;
  /** Clears the choice but keeps its temporary file, which the caller then owns. */
  releaseAttachment(): Attachment | undefined;
}

export function useAttachmentChoice({workspaceId}: Channel): AttachmentChoice {
  const {fileStore} = useNativeServices();
  const [attachment, setAttachment] = useState<Attachment>();
  const releasedAttachment = useRef<Attachment>(undefined);

  useEffect(
    () => () => {
      if (attachment && 'path' in attachment && attachment !== releasedAttachment.current) {
        void fileStore.removePath(attachment.path);
      }
    },
    [attachment, fileStore],
  );

  function releaseAttachment(): Attachment | undefined {
    releasedAttachment.current = attachment;
    setAttachment(undefined);
    return attachment;
  }

  function openAttachmentPicker(): void {
    openSheet(
      <FileSourceSheet
        title="Add an attachment"
        onPick={setAttachment}
        otherActions={[
          {
            icon: 'folder-outline',
            label: 'Choose from Documents',
            caption: 'Only people who already have access can open it',
            onPress: () => openSheet(<DocumentPickerSheet workspaceId={workspaceId} onPick={setAttachment} />),
          },
        ]}
      />,
    );
  }

  return {attachment, openAttachmentPicker, releaseAttachment, clearAttachment: () => setAttachment(undefined)};
}
