import {useIsMutating, useMutation} from '@tanstack/react-query';
import type {Channel, Document} from '../../../../api/generated';
import DocumentPickerSheet from '../../../../components/documents/DocumentPickerSheet';
import FileSourceSheet from '../../../../components/sheets/FileSourceSheet';
import {useAppServices} from '../../../../hooks/useAppServices';
import {useDraftAttachmentStore, type DraftAttachment} from '../../../../stores/useDraftAttachmentStore';
import {openSheet} from '../../../../stores/useSheetStore';
import type {PickedFile} from '../../../../types/nativeFiles';

interface AttachmentChoice {
  attachment: DraftAttachment | undefined;
  /** Whether a picked file is being encrypted. */
  isAttaching: boolean;
  openAttachmentPicker(): void;
  clearAttachment(): void;
}

export function useAttachmentChoice({id: channelId, workspaceId}: Channel): AttachmentChoice {
  const {uploads, nativeServices} = useAppServices();
  const attachment = useDraftAttachmentStore(attachments => attachments[channelId]);
  // A file's encryption can outlast the composer that started it, so its state is looked up by key.
  const mutationKey = ['attachFile', channelId];
  const isAttaching = useIsMutating({mutationKey}) > 0;

  function replaceAttachment(nextAttachment: DraftAttachment | undefined): void {
    const previousAttachment = useDraftAttachmentStore.getState()[channelId];
    useDraftAttachmentStore.setState({[channelId]: nextAttachment});
    if (previousAttachment && 'file' in previousAttachment) {
      void uploads.releaseFile(previousAttachment.file);
    }
  }

  const {mutate: attachFile} = useMutation({
    mutationKey,
    mutationFn: (pickedFile: PickedFile) => uploads.storeFile(pickedFile),
    onSuccess: (file, {name, sizeBytes}) => replaceAttachment({name, sizeBytes, file}),
    onError: (_error, {path}) => nativeServices.fileStore.removePath(path),
  });

  function attachDocument({id, name, sizeBytes}: Document): void {
    replaceAttachment({name, sizeBytes, documentId: id});
  }

  function openAttachmentPicker(): void {
    openSheet(
      <FileSourceSheet
        title="Add an attachment"
        onPick={attachFile}
        otherActions={[
          {
            icon: 'folder-outline',
            label: 'Choose from Documents',
            caption: 'Only people who already have access can open it',
            onPress: () => openSheet(<DocumentPickerSheet workspaceId={workspaceId} onPick={attachDocument} />),
          },
        ]}
      />,
    );
  }

  return {attachment, isAttaching, openAttachmentPicker, clearAttachment: () => replaceAttachment(undefined)};
}
