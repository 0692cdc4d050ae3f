import {AccessibilityInfo, Platform} from 'react-native';
import SimpleToast from 'react-native-simple-toast';
import type {Toast} from '../types/nativeServices';

export const toast: Toast = {
  showMessage(message) {
    SimpleToast.show(message, SimpleToast.LONG);
    // TalkBack reads a system toast by itself. On iOS the toast is an ordinary view, which VoiceOver does not announce.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  },
};
