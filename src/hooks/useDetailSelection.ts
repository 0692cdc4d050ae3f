import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {AppState, useWindowDimensions} from 'react-native';
import {TABLET_MIN_WIDTH} from '../config/theme';

interface DetailSelection<Item> {
  /** The item in the detail pane. Always undefined with one pane. */
  selection: Item | undefined;
  openDetail(item: Item): void;
  clearSelection(): void;
}

/**
 * Opens an item in the detail pane from a window width of `splitMinWidth`, and through `navigateToDetail` below it.
 * The selected item stays open when a rotation removes the pane.
 */
export function useDetailSelection<Item = string>(
  navigateToDetail: (item: Item) => void,
  splitMinWidth: number = TABLET_MIN_WIDTH,
): DetailSelection<Item> {
  const navigation = useNavigation();
  const isSplit = useWindowDimensions().width >= splitMinWidth;
  const [selection, setSelection] = useState<Item>();

  const moveDetailToScreen = useEffectEvent(() => {
    // iPadOS also resizes an app in the background, for the app switcher's snapshots.
    if (selection !== undefined && navigation.isFocused() && AppState.currentState !== 'background') {
      setSelection(undefined);
      navigateToDetail(selection);
    }
  });
  useEffect(() => {
    if (!isSplit) {
      moveDetailToScreen();
    }
  }, [isSplit]);

  return {
    selection: isSplit ? selection : undefined,
    openDetail: isSplit ? setSelection : navigateToDetail,
    clearSelection: () => setSelection(undefined),
  };
}
