import {useEffect, useRef, type RefObject} from 'react';
import type {TextInput} from 'react-native';
import type {Draft} from '../../../../stores/useDraftStore';
import {useSheetStore} from '../../../../stores/useSheetStore';

/** Returns a ref for the input, which is focused when the user starts a reply or an edit. */
export function useFocusOnReference({edit, replyTo}: Draft): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const messageId = edit?.messageId ?? replyTo?.id;
  const handledMessageId = useRef(messageId);
  // A closing sheet dismisses the keyboard, so the focus waits until it is gone.
  const hasOpenSheet = useSheetStore(state => state.sheets.length > 0);

  useEffect(() => {
    if (hasOpenSheet || messageId === handledMessageId.current) {
      return;
    }
    handledMessageId.current = messageId;
    if (messageId) {
      inputRef.current?.focus();
    }
  }, [messageId, hasOpenSheet]);
  return inputRef;
}
