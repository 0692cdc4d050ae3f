import {create} from 'zustand';

export const MAX_UNLOCK_ATTEMPT_COUNT = 3;

interface LockState {
  /** Whether biometric unlock is turned on. */
  isEnabled: boolean;
  /** While set, the signed-in screens stay mounted but hidden, and the services keep running. */
  isLocked: boolean;
  /** At 0 only a full sign-in unlocks the app. */
  remainingAttemptCount: number;
  /** Whether the offer to turn on biometric unlock is waiting for the user's choice. */
  isOfferPending: boolean;
  /** Whether the app is outside the foreground, where the OS may show it in the app switcher. */
  isCovered: boolean;
}

export const useLockStore = create<LockState>(() => ({
  isEnabled: false,
  isLocked: false,
  remainingAttemptCount: MAX_UNLOCK_ATTEMPT_COUNT,
  isOfferPending: false,
  isCovered: false,
}));

export function dismissBiometricOffer(): void {
  useLockStore.setState({isOfferPending: false});
}
