import {create} from 'zustand';

interface LockState {
  /** Whether biometric unlock is turned on. */
  isEnabled: boolean;
  /** While set, the signed-in screens stay mounted but hidden, and the services keep running. */
  isLocked: boolean;
  /** Prompts in a row that ended without success. */
  failedAttemptCount: number;
  /** Whether the offer to turn on biometric unlock is waiting for the user's choice. */
  isOfferPending: boolean;
}

export const useLockStore = create<LockState>(() => ({
  isEnabled: false,
  isLocked: false,
  failedAttemptCount: 0,
  isOfferPending: false,
}));
