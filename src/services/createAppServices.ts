import {AppState, type AppStateStatus} from 'react-native';
import {hasErrorCode, isTransportError} from '../api/ApiError';
import {configureApiClient} from '../api/client';
import {useConnectionStore} from '../stores/useConnectionStore';
import {useWorkspaceStore} from '../stores/useWorkspaceStore';
import type {AppConfig} from '../types/appConfig';
import type {NativeServices, Unsubscribe} from '../types/nativeServices';
import {createCoreServices, type CoreServices} from './coreServices';
import {createFeatureServices, type FeatureServices} from './featureServices';
import {subscribeToLinks} from './links';
import {createAppLock, type AppLock} from './session/appLock';
import {createSession, type Session} from './session/session';
import {createTokenStore} from './session/tokens';
import {persistStore} from './storage/persistStore';

export interface AppServices extends CoreServices, FeatureServices {
  session: Session;
  appLock: AppLock;
  startApp(): Promise<void>;
  stopApp(): void;
}

export function createAppServices(nativeServices: NativeServices, config: AppConfig): AppServices {
  const coreServices = createCoreServices(nativeServices, config);
  const featureServices = createFeatureServices(coreServices);
  const {localFiles, cachePersistence, cacheInvalidation, outbox, realtime, connectivity, preferences} = coreServices;
  const tokenStore = createTokenStore(nativeServices.secureStore);
  const appLock = createAppLock(nativeServices);
  // In start order: stored data is loaded before the network can change it.
  const sessionServices = [
    appLock,
    localFiles,
    cachePersistence,
    cacheInvalidation,
    persistStore(nativeServices, 'workspace', useWorkspaceStore),
    outbox,
    ...Object.values(featureServices),
    realtime,
    connectivity,
  ];
  const session = createSession(nativeServices, tokenStore, sessionServices, appLock);
  let subscriptions: Unsubscribe[] = [];

  function handleRequestError(error: unknown): void {
    if (hasErrorCode(error, 'device_revoked')) {
      void session.endSession('revocation');
    } else if (hasErrorCode(error, 'unauthenticated')) {
      void session.endSession('expiry');
    } else if (hasErrorCode(error, 'ip_not_allowed')) {
      useConnectionStore.setState({isNetworkRefused: true});
    } else if (isTransportError(error)) {
      void connectivity.checkReachability();
    }
  }

  function handleAppStateChange(appState: AppStateStatus): void {
    void session.enforceInactivityLimit();
    // On a refused network no socket is open, and a locked app offers no Retry, so revocation needs this request.
    if (appState === 'active' && useConnectionStore.getState().isNetworkRefused) {
      connectivity.retryRefusedNetwork().catch(() => {});
    }
  }

  return {
    ...coreServices,
    ...featureServices,
    session,
    appLock,
    startApp() {
      const {getAccessToken, refreshAccessToken} = tokenStore;
      configureApiClient({
        serverUrl: config.serverUrl,
        getAccessToken,
        refreshAccessToken,
        onError: handleRequestError,
      });
      const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
      subscriptions = [
        preferences.persistTheme(),
        subscribeToLinks(nativeServices.localNotifications),
        () => appStateSubscription.remove(),
      ];
      return session.restoreSession();
    },
    stopApp() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      session.stopServices();
    },
  };
}
