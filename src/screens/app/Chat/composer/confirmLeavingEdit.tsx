import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {getDraft} from '../../../../stores/useDraftStore';
import {openSheet} from '../../../../stores/useSheetStore';

/** Calls `leaveEdit`, after a question if the channel's composer holds unsaved changes to a sent message. */
export function confirmLeavingEdit(channelId: string, leaveEdit: () => void): void {
  const {text, edit} = getDraft(channelId);
  if (!edit || text === edit.originalText) {
    leaveEdit();
    return;
  }
  openSheet(
    <ConfirmActionSheet
      icon="pencil-off-outline"
      isDestructive
      title="Discard your edit?"
      message="The message will keep its current text."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={leaveEdit}
    />,
  );
}
