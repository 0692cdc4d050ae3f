import {useEffect, useState} from 'react';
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
}

export function useAttachmentChoice({workspaceId}: Channel): AttachmentChoice {
  const {fileStore} = useNativeServices();
  const [attachment, setAttachment] = useState<Attachment>();

  useEffect(() => {
    if (attachment && 'path' in attachment) {
      return () => void fileStore.removePath(attachment.path);
    }
  }, [attachment, fileStore]);

  function openAttachmentPicker(): void {
    openSheet(
      <FileSourceSheet
        title="Attach"
        onPick={setAttachment}
        otherActions={[
          {
            icon: 'folder-outline',
            label: 'Document in Portico',
            caption: 'Only people who already have access can open it',
            onPress: () => openSheet(<DocumentPickerSheet workspaceId={workspaceId} onPick={setAttachment} />),
          },
        ]}
      />,
    );
  }

  return {attachment, openAttachmentPicker, clearAttachment: () => setAttachment(undefined)};
}
