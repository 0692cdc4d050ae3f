import {useImperativeHandle, type ReactElement, type Ref} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import {useScrollHandlers} from 'react-native-actions-sheet';
import {LegacyScrollView} from 'react-native-gesture-handler';

interface SheetScrollViewProps extends Omit<ScrollViewProps, 'hitSlop'> {
  ref?: Ref<ScrollView>;
}

/**
 * Every vertical scroll view in a sheet must be this one: the sheet's pan gesture activates first and cancels any other.
 * That includes the sheet library's own, whose `simultaneousHandlers` prop Gesture Handler 3 ignores.
 */
export default function SheetScrollView({ref, onScroll, onLayout, ...scrollProps}: SheetScrollViewProps): ReactElement {
  const handlers = useScrollHandlers<ScrollView>();
  useImperativeHandle(ref, () => handlers.ref.current, [handlers.ref]);

  return (
    <LegacyScrollView
      keyboardShouldPersistTaps="handled"
      bounces={false}
      {...scrollProps}
      {...handlers}
      onScroll={event => {
        handlers.onScroll(event);
        onScroll?.(event);
      }}
      onLayout={event => {
        handlers.onLayout();
        onLayout?.(event);
      }}
    />
  );
}
