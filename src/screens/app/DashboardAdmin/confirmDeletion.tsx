import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import {openSheet} from '../../../stores/useSheetStore';

export function confirmDeletion(sheetProps: {title: string; message: string; onConfirm: () => Promise<unknown>}): void {
  openSheet(
    <ConfirmActionSheet icon="trash-can-outline" confirmLabel="Delete" isDestructive needsConnection {...sheetProps} />,
  );
}
