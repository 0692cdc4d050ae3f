import {onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {isTransportError} from '../api/ApiError';
import {getCurrentUser, getHealth} from '../api/generated';
import {useConnectionStore} from '../stores/useConnectionStore';
import type {NetworkMonitor, Unsubscribe} from '../types/nativeServices';
import {getBackoffDelayMs} from '../utils/backoff';
import type {SessionService} from './sessionService';

export interface Connectivity extends SessionService {
  /** Asks the server, updates `isOnline`, and keeps asking with backoff while there is no answer. */
  checkReachability(): Promise<boolean>;
  /** Clears `isNetworkRefused` if the server now accepts this network. */
  retryRefusedNetwork(): Promise<void>;
}

function setOnline(isOnline: boolean): void {
  // Without a network there is no refusal, and cached data may show again.
  useConnectionStore.setState(isOnline ? {isOnline} : {isOnline, isNetworkRefused: false});
  onlineManager.setOnline(isOnline);
}

/** A captive portal answers 200 as well, so the body is checked. */
function isServerReachable(): Promise<boolean> {
  return getHealth().then(
    health => health.status === 'ok',
    error => !isTransportError(error),
  );
}

/** The app is online when the server answers. The OS's report is only a hint, because it is wrong on some VPNs. */
export function createConnectivity(networkMonitor: NetworkMonitor): Connectivity {
  let subscriptions: Unsubscribe[] = [];
  let pendingCheck: Promise<boolean> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;

  function applyCheckResult(isReachable: boolean): void {
    pendingCheck = undefined;
    clearTimeout(retryTimer);
    failureCount = isReachable ? 0 : failureCount + 1;
    if (!isReachable) {
      retryTimer = setTimeout(checkReachability, getBackoffDelayMs(failureCount));
    }
    setOnline(isReachable);
  }

  async function checkReachability(): Promise<boolean> {
    if (!isRunning) {
      return false;
    }
    const check = (pendingCheck ??= isServerReachable());
    const isReachable = await check;
    if (pendingCheck === check) {
      applyCheckResult(isReachable);
    }
    return isReachable;
  }

  function handleNetworkChange(isConnected: boolean): void {
    if (!isConnected) {
      setOnline(false);
    }
    // A check that started on the previous network says nothing about this one.
    pendingCheck = undefined;
    void checkReachability();
  }

  return {
    checkReachability,
    async retryRefusedNetwork() {
      await getCurrentUser();
      useConnectionStore.setState({isNetworkRefused: false});
    },
    start() {
      isRunning = true;
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => appState === 'active' && checkReachability(),
      );
      subscriptions = [networkMonitor.subscribe(handleNetworkChange), () => appStateSubscription.remove()];
    },
    stop() {
      isRunning = false;
      pendingCheck = undefined;
      clearTimeout(retryTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      useConnectionStore.setState(useConnectionStore.getInitialState());
      onlineManager.setOnline(true);
    },
  };
}
