import {useEffect, useMemo, useRef, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import type {ActionSheetRef} from 'react-native-actions-sheet';
import {SheetContext} from '../../hooks/useCloseSheet';
import {removeAllSheets, removeSheet, useSheetStore} from '../../stores/useSheetStore';

interface SheetLayerProps {
  sheetId: number;
  isCovered: boolean;
  children: ReactNode;
}

function SheetLayer({sheetId, isCovered, children}: SheetLayerProps): ReactElement {
  const sheetRef = useRef<ActionSheetRef>(null);
  const controls = useMemo(() => ({sheetRef, onClosed: () => removeSheet(sheetId)}), [sheetId]);
  return (
    <View aria-hidden={isCovered} collapsable={false} className="absolute inset-0 overflow-hidden">
      <SheetContext value={controls}>{children}</SheetContext>
    </View>
  );
}

interface SheetHostProps {
  children: ReactNode;
}

/** Draws the open sheets over `children`. They are views, because iOS cannot present a picker while a modal closes. */
export default function SheetHost({children}: SheetHostProps): ReactElement {
  const sheets = useSheetStore(state => state.sheets);
  useEffect(() => removeAllSheets, []);
  return (
    <View className="flex-1">
      <View aria-hidden={sheets.length > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {sheets.map(({id, element}, index) => (
        <SheetLayer key={id} sheetId={id} isCovered={index < sheets.length - 1}>
          {element}
        </SheetLayer>
      ))}
    </View>
  );
}
