import type {ReactElement} from 'react';
import {create} from 'zustand';

interface SheetState {
  sheets: {id: number; element: ReactElement}[];
}

export const useSheetStore = create<SheetState>(() => ({sheets: []}));

let lastSheetId = 0;

/** Shows `element`, which renders a `BottomSheet`, above the screen and any open sheet. Its props stay as given. */
export function openSheet(element: ReactElement): void {
  lastSheetId += 1;
  useSheetStore.setState(({sheets}) => ({sheets: [...sheets, {id: lastSheetId, element}]}));
}

export function removeSheet(sheetId: number): void {
  useSheetStore.setState(({sheets}) => ({sheets: sheets.filter(sheet => sheet.id !== sheetId)}));
}

export function removeAllSheets(): void {
  useSheetStore.setState({sheets: []});
}
