import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While the screen is focused and `onBack` is given, Android's back button calls it instead of leaving. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isActive = useIsFocused() && onBack !== undefined;
  const handlePress = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  // The last listener wins, so subscribing again on every render would take the button from an open sheet.
  useEffect(() => {
    const subscription = isActive ? BackHandler.addEventListener('hardwareBackPress', () => handlePress()) : undefined;
    return () => subscription?.remove();
  }, [isActive]);
}
