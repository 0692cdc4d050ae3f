import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useBottomInset} from '../../hooks/useBottomInset';
import {mergeClasses} from '../../utils/mergeClasses';

// Leaves room under a focused field for its error and the next button.
export const KEYBOARD_CLEARANCE = 110;

interface ScrollContentProps {
  /** Caps the width on a tablet, and spaces the children as form fields. */
  isForm?: boolean;
  children: ReactNode;
}

/** A page of cards or fields, with the gutter, that keeps a focused field above the keyboard. */
export default function ScrollContent({isForm = false, children}: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{flexGrow: 1, paddingBottom: useBottomInset() + 12}}>
      <View className={mergeClasses('w-full grow gap-3 self-center p-3', isForm && 'max-w-form gap-4')}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
