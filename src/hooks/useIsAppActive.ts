import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {Unsubscribe} from '../types/nativeServices';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}
