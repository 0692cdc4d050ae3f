import {useRemoveOfflineCopy} from '../../hooks/queries/offlineCopies';
import {useConnectionStore} from '../../stores/useConnectionStore';
import {openSheet} from '../../stores/useSheetStore';
import ConfirmActionSheet from '../sheets/ConfirmActionSheet';

/** Returns a function that removes an offline copy. Without a connection that cannot be undone, so it asks first. */
export function useOfflineCopyRemoval(documentId: string): () => void {
  const {mutate: removeCopy} = useRemoveOfflineCopy();
  return () => {
    if (useConnectionStore.getState().isOnline) {
      removeCopy(documentId);
      return;
    }
    openSheet(
      <ConfirmActionSheet
        icon="cloud-off-outline"
        title="Remove from this device?"
        message="You will not be able to open this document until you are back online."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => removeCopy(documentId)}
      />,
    );
  };
}
