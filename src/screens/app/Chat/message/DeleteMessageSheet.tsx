import type {ReactElement} from 'react';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useDeleteMessage} from '../../../../hooks/queries/messages';

interface DeleteMessageSheetProps {
  messageId: string;
}

export default function DeleteMessageSheet({messageId}: DeleteMessageSheetProps): ReactElement {
  const deleteMessage = useDeleteMessage();
  return (
    <ConfirmActionSheet
      icon="trash-can-outline"
      isDestructive
      needsConnection
      title="Delete this message?"
      message="It will be removed for everyone. This can't be undone."
      confirmLabel="Delete message"
      onConfirm={() => deleteMessage.mutateAsync(messageId)}
    />
  );
}
