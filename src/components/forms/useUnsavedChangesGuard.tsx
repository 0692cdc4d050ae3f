import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {openSheet} from '../../stores/useSheetStore';
import ConfirmActionSheet from '../sheets/ConfirmActionSheet';

/** Asks before the screen is left with unsaved changes. Call the returned function after a save, before leaving. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSaved.current) {
      leaveScreen();
      return;
    }
    openSheet(
      <ConfirmActionSheet
        icon="pencil-off-outline"
        isDestructive
        title="Discard your changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={leaveScreen}
      />,
    );
  });

  return () => {
    isSaved.current = true;
  };
}
