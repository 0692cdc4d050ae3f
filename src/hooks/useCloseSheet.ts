import {createContext, useContext, type RefObject} from 'react';
import type {ActionSheetRef} from 'react-native-actions-sheet';

interface SheetControls {
  sheetRef: RefObject<ActionSheetRef | null>;
  onClosed: () => void;
}

export const SheetContext = createContext<SheetControls | null>(null);

/** Returns a function that closes the sheet in which the component is rendered. */
export function useCloseSheet(): () => void {
  const controls = useContext(SheetContext);
  return () => controls?.sheetRef.current?.hide();
}
