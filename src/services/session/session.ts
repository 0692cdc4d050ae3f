import {signOut as endServerSession, type AuthenticatedResult, type CurrentUser} from '../../api/generated';
import {useConnectionStore} from '../../stores/useConnectionStore';
import {useSessionStore, type SessionEndReason} from '../../stores/useSessionStore';
import type {NativeServices} from '../../types/nativeServices';
import type {SessionService} from '../sessionService';
import {createEncryptedStore} from '../storage/encryptedStore';
import type {AppLock} from './appLock';
import type {TokenStore} from './tokens';

const INACTIVITY_LIMIT_MS = 30 * 24 * 60 * 60_000;

interface Profile {
  user: CurrentUser;
  deviceId: string;
}

export interface Session {
  /** Resumes the stored session, without a request. */
  restoreSession(): Promise<void>;
  /** While a session is running, the same user keeps their data and another user replaces it. */
  completeSignIn(result: AuthenticatedResult): Promise<void>;
  updateUser(user: CurrentUser): void;
  /** Ends the session once the server has not confirmed it for 30 days. */
  enforceInactivityLimit(): Promise<void>;
  endSession(reason: SessionEndReason): Promise<void>;
  /** Stops the services and keeps their data. */
  stopServices(): void;
}

export function createSession(
  nativeServices: NativeServices,
  tokenStore: TokenStore,
  services: SessionService[],
  appLock?: Pick<AppLock, 'handleSignIn' | 'disableBiometrics'>,
): Session {
  const profileStore = createEncryptedStore(nativeServices, 'profile');
  let lastTransition = Promise.resolve();

  /** Transitions run one at a time, so that a wipe never overlaps the next sign-in. */
  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(transition, transition);
    return lastTransition;
  }

  function isSessionInactive(): boolean {
    return Date.now() - (tokenStore.getTokens()?.receivedAt ?? 0) >= INACTIVITY_LIMIT_MS;
  }

  async function startServices(profile: Profile): Promise<void> {
    useSessionStore.setState({...profile, endReason: null});
    for (const service of services) {
      await service.start?.(profile.user);
    }
  }

  function stopServices(): void {
    useSessionStore.setState(useSessionStore.getInitialState());
    services.forEach(service => service.stop?.());
  }

  // The tokens and the lock go last: after a crash halfway, the app is still locked and can still be told of revocation.
  async function clearData(reason: SessionEndReason): Promise<void> {
    await Promise.allSettled(services.map(async service => service.clearData?.(reason)));
    await profileStore.destroy();
    await tokenStore.removeTokens();
    await appLock?.disableBiometrics();
  }

  async function endRunningSession(reason: SessionEndReason): Promise<void> {
    const tokens = tokenStore.getTokens();
    if (!tokens) {
      return;
    }
    stopServices();
    if (reason === 'sign_out') {
      // Signing out works offline too; the server's session then lapses by itself.
      endServerSession({refreshToken: tokens.refreshToken}).catch(() => {});
    }
    try {
      await clearData(reason);
    } finally {
      useSessionStore.setState({status: 'signed_out', endReason: reason});
    }
  }

  async function restoreSession(): Promise<void> {
    const tokens = await tokenStore.loadTokens();
    if (tokens) {
      await profileStore.open();
    }
    const profile = profileStore.readValue<Profile>('profile');
    if (profile && !isSessionInactive()) {
      await startServices(profile);
      useSessionStore.setState({status: 'signed_in'});
      return;
    }
    await clearData('expiry');
    useSessionStore.setState({status: 'signed_out', endReason: profile ? 'expiry' : null});
  }

  async function completeSignIn({user, deviceId, ...tokenPair}: AuthenticatedResult): Promise<void> {
    const runningSession = useSessionStore.getState();
    // A new `deviceId` for the same user means that this device was revoked before the app heard of it.
    const isResumed = runningSession.user?.id === user.id && runningSession.deviceId === deviceId;
    if (!isResumed) {
      await endRunningSession('sign_out');
      await profileStore.open();
    }
    profileStore.writeValue('profile', {user, deviceId});
    await tokenStore.saveTokens(tokenPair);
    if (!isResumed) {
      await startServices({user, deviceId});
    }
    // The allow list covers sign-in, so an earlier refusal of the resumed session no longer holds.
    useConnectionStore.setState({isNetworkRefused: false});
    await appLock?.handleSignIn();
    useSessionStore.setState({status: 'signed_in', user});
  }

  const endSession = (reason: SessionEndReason): Promise<void> => enqueueTransition(() => endRunningSession(reason));

  return {
    endSession,
    stopServices,
    restoreSession: () => enqueueTransition(restoreSession),
    completeSignIn: result => enqueueTransition(() => completeSignIn(result)),
    enforceInactivityLimit: () =>
      enqueueTransition(async () => (isSessionInactive() ? endRunningSession('expiry') : undefined)),
    updateUser(user) {
      const {user: currentUser, deviceId} = useSessionStore.getState();
      if (currentUser?.id === user.id) {
        profileStore.writeValue('profile', {user, deviceId});
        useSessionStore.setState({user});
      }
    },
  };
}
