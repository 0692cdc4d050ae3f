import {AppState, type AppStateStatus, type NativeEventSubscription} from 'react-native';
import {MAX_UNLOCK_ATTEMPT_COUNT, useLockStore} from '../../stores/useLockStore';
import type {BiometricResult, NativeServices} from '../../types/nativeServices';
import type {SessionService} from '../sessionService';

const KEYCHAIN_KEY = 'biometric-unlock';
const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

/** In the keychain while biometric unlock is on. */
interface StoredLock {
  remainingAttemptCount: number;
  /** The OS discards the gate when the enrolled biometrics change. */
  isGateMissing?: boolean;
}

export interface AppLock extends SessionService {
  enableBiometrics(): Promise<BiometricResult>;
  disableBiometrics(): Promise<void>;
  /** Shows one biometric prompt. */
  unlockApp(): Promise<void>;
  /** Unlocks after a full sign-in, and offers biometric unlock unless it is on. */
  handleSignIn(): Promise<void>;
}

function isOutsideForeground(appState: AppStateStatus): boolean {
  return appState === 'background' || appState === 'inactive';
}

export function createAppLock({secureStore, biometrics}: NativeServices): AppLock {
  let backgroundedAt: number | undefined;
  let appStateSubscription: NativeEventSubscription | undefined;
  // The device may be revoked during a prompt, whose result must then store nothing.
  let isRunning = false;

  async function loadLock(): Promise<StoredLock | undefined> {
    const json = await secureStore.getItem(KEYCHAIN_KEY);
    return json ? JSON.parse(json) : undefined;
  }

  function saveLock(storedLock: StoredLock): Promise<void> {
    return secureStore.setItem(KEYCHAIN_KEY, JSON.stringify(storedLock));
  }

  async function releaseLock(): Promise<void> {
    await saveLock({remainingAttemptCount: MAX_UNLOCK_ATTEMPT_COUNT});
    useLockStore.setState({
      isEnabled: true,
      isLocked: false,
      isOfferPending: false,
      remainingAttemptCount: MAX_UNLOCK_ATTEMPT_COUNT,
    });
  }

  async function disableBiometrics(): Promise<void> {
    await secureStore.removeItem(KEYCHAIN_KEY);
    useLockStore.setState({isEnabled: false});
    await biometrics.removeGate();
  }

  function handleAppStateChange(appState: AppStateStatus): void {
    const backgroundDurationMs = backgroundedAt === undefined ? 0 : Date.now() - backgroundedAt;
    // A negative duration means that the clock was set back.
    const hasTimedOut = backgroundDurationMs >= BACKGROUND_TIMEOUT_MS || backgroundDurationMs < 0;
    backgroundedAt = appState === 'background' ? (backgroundedAt ?? Date.now()) : undefined;
    // One update, so that no frame shows the content between the cover and the lock.
    useLockStore.setState(({isEnabled, isLocked}) => ({
      isLocked: isLocked || (isEnabled && hasTimedOut),
      isCovered: isOutsideForeground(appState),
    }));
  }

  return {
    disableBiometrics,

    async enableBiometrics() {
      const result = await biometrics.createGate('Turn on biometric unlock');
      if (result === 'success' && isRunning) {
        await releaseLock();
      }
      return result;
    },

    async unlockApp() {
      const attemptCountAfterPrompt = useLockStore.getState().remainingAttemptCount - 1;
      // Saved first, so that closing the app during a prompt still uses the attempt.
      await saveLock({remainingAttemptCount: attemptCountAfterPrompt});
      const result = await biometrics.unlockGate('Unlock Portico');
      if (!isRunning) {
        return;
      }
      if (result === 'success') {
        await releaseLock();
        return;
      }
      const remainingAttemptCount = result === 'failure' ? attemptCountAfterPrompt : 0;
      await saveLock({remainingAttemptCount, isGateMissing: result === 'unavailable'});
      useLockStore.setState({remainingAttemptCount});
    },

    async handleSignIn() {
      const storedLock = await loadLock();
      if (storedLock && !storedLock.isGateMissing) {
        await releaseLock();
        return;
      }
      await disableBiometrics();
      useLockStore.setState({isLocked: false, isOfferPending: (await biometrics.getEnrolledType()) !== null});
    },

    async start() {
      const storedLock = await loadLock();
      if (storedLock) {
        useLockStore.setState({
          isEnabled: true,
          isLocked: true,
          remainingAttemptCount: storedLock.remainingAttemptCount,
        });
      }
      isRunning = true;
      appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
      handleAppStateChange(AppState.currentState);
    },

    stop() {
      isRunning = false;
      appStateSubscription?.remove();
      backgroundedAt = undefined;
      useLockStore.setState(useLockStore.getInitialState());
    },
  };
}
