import type {Channel} from '../../../../api/generated';
import DocumentPickerSheet from '../../../../components/documents/DocumentPickerSheet';
import FileSourceSheet from '../../../../components/sheets/FileSourceSheet';
import {useNativeServices} from '../../../../hooks/useAppServices';
import {useDraftAttachmentStore, type DraftAttachment} from '../../../../stores/useDraftAttachmentStore';
import {openSheet} from '../../../../stores/useSheetStore';

interface AttachmentChoice {
  attachment: DraftAttachment | undefined;
  openAttachmentPicker(): void;
  clearAttachment(): void;
}

export function useAttachmentChoice({id: channelId, workspaceId}: Channel): AttachmentChoice {
  const {fileStore} = useNativeServices();
  const attachment = useDraftAttachmentStore(attachments => attachments[channelId]);

  function replaceAttachment(nextAttachment: DraftAttachment | undefined): void {
    const previousAttachment = useDraftAttachmentStore.getState()[channelId];
    useDraftAttachmentStore.setState({[channelId]: nextAttachment});
    if (previousAttachment && 'path' in previousAttachment) {
      void fileStore.removePath(previousAttachment.path);
    }
  }

  function openAttachmentPicker(): void {
    openSheet(
      <FileSourceSheet
        title="Add an attachment"
        onPick={replaceAttachment}
        otherActions={[
          {
            icon: 'folder-outline',
            label: 'Choose from Documents',
            caption: 'Only people who already have access can open it',
            onPress: () => openSheet(<DocumentPickerSheet workspaceId={workspaceId} onPick={replaceAttachment} />),
          },
        ]}
      />,
    );
  }

  return {attachment, openAttachmentPicker, clearAttachment: () => replaceAttachment(undefined)};
}
