import {useEffect} from 'react';
import {BackHandler, Keyboard} from 'react-native';

/**
 * Keeps the keyboard and Android's back button from the screens that were mounted before it.
 * The newest back handler runs first, so a navigator that is rendered after it still goes back.
 */
export default function InputBlocker(): null {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return null;
}
