import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Has VoiceOver read `message` when it appears or changes. `aria-live`, which does that for TalkBack, has no effect on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
    }
  }, [message]);
}
