import {useConnectionStore} from '../../stores/useConnectionStore';
import {useSessionStore} from '../../stores/useSessionStore';
import type {Unsubscribe} from '../../types/nativeServices';
import type {CoreServices} from '../coreServices';
import type {SessionService} from '../sessionService';
import {prefetchOfflineData} from './prefetchOfflineData';
import {createQueryLoader} from './queryLoader';

export const PREFETCH_INTERVAL_MS = 2 * 60_000;

const CHANGE_EVENT_NAMES = ['entity:change', 'message:new', 'notification:new'];

/** Keeps what a day offline needs in the cache. It runs after a connect or a change, at most once per interval. */
export function createPrefetchService({queryClient, realtime}: CoreServices): SessionService {
  let subscriptions: Unsubscribe[] = [];
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let controller: AbortController | undefined;
  let isRequested = false;
  let connectedAt = 0;

  function runRequestedPrefetch(): void {
    const {isOnline, isNetworkRefused} = useConnectionStore.getState();
    const {user} = useSessionStore.getState();
    throttleTimer = undefined;
    if (!isRequested || !user || !isOnline || isNetworkRefused) {
      return;
    }
    isRequested = false;
    throttleTimer = setTimeout(runRequestedPrefetch, PREFETCH_INTERVAL_MS);
    controller?.abort();
    controller = new AbortController();
    // Data that was fetched since `connectedAt` is current unless an event has invalidated it.
    void prefetchOfflineData(createQueryLoader(queryClient, connectedAt, controller.signal), user);
  }

  function requestPrefetch(): void {
    isRequested = true;
    if (throttleTimer === undefined) {
      runRequestedPrefetch();
    }
  }

  function handleConnect(): void {
    connectedAt = Date.now();
    requestPrefetch();
  }

  return {
    start() {
      subscriptions = [
        // Each reachability check updates the store, which also covers a network that blocks WebSockets.
        useConnectionStore.subscribe(({isOnline}) => isOnline && handleConnect()),
        realtime.onConnect(handleConnect),
        ...CHANGE_EVENT_NAMES.map(eventName => realtime.onEvent(eventName, requestPrefetch)),
      ];
    },
    stop() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      controller?.abort();
      clearTimeout(throttleTimer);
      throttleTimer = undefined;
    },
  };
}
