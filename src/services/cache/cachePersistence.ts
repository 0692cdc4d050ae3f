import {hydrate, type QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';
import type {NativeServices, Unsubscribe} from '../../types/nativeServices';
import type {SessionService} from '../sessionService';
import {createEncryptedStore} from '../storage/encryptedStore';
import {toStoredQuery, type StoredQuery} from './storedQuery';

const STORE_ID = 'cache';
export const SAVE_INTERVAL_MS = 1000;
export const MAX_CACHE_SIZE_BYTES = 8_000_000;

/** Stores each query under its own key. Offline files and the outbox have their own stores, so eviction spares them. */
export interface CachePersistence extends SessionService {
  getSizeBytes(): number;
  /** Removes the cached records. Those on screen are fetched again. */
  clearCache(): void;
}

/** For use while the services are stopped. */
export function destroyStoredCache(nativeServices: NativeServices): Promise<void> {
  return createEncryptedStore(nativeServices, STORE_ID).destroy();
}

export function createCachePersistence(nativeServices: NativeServices, queryClient: QueryClient): CachePersistence {
  const store = createEncryptedStore(nativeServices, STORE_ID);
  const queryCache = queryClient.getQueryCache();
  const changedHashes = new Set<string>();
  let sizeBytes = 0;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let subscriptions: Unsubscribe[] = [];

  function saveQuery(queryHash: string): void {
    const query = queryCache.get(queryHash);
    const storedQuery = query && toStoredQuery(query);
    sizeBytes -= store.getValueLength(queryHash);
    if (storedQuery) {
      store.writeValue(queryHash, storedQuery);
    } else {
      store.removeValue(queryHash);
    }
    sizeBytes += store.getValueLength(queryHash);
  }

  /** Evicts the queries that no screen shows, least recently fetched first, until the cache is within its bound. */
  function evictQueries(): void {
    const candidates = queryCache
      .findAll({predicate: query => query.getObserversCount() === 0 && query.state.fetchStatus === 'idle'})
      .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt);
    for (const query of candidates) {
      if (sizeBytes <= MAX_CACHE_SIZE_BYTES) {
        return;
      }
      queryCache.remove(query);
      saveQuery(query.queryHash);
    }
  }

  function saveChanges(): void {
    changedHashes.forEach(saveQuery);
    evictQueries();
    changedHashes.clear();
    clearTimeout(saveTimer);
    saveTimer = undefined;
  }

  return {
    getSizeBytes: () => sizeBytes,
    clearCache() {
      queryClient.removeQueries({type: 'inactive'});
      void queryClient.resetQueries();
      saveChanges();
    },
    async start() {
      await store.open();
      const queryHashes = store.listKeys();
      hydrate(queryClient, {queries: queryHashes.flatMap(queryHash => store.readValue<StoredQuery>(queryHash) ?? [])});
      sizeBytes = queryHashes.reduce((sum, queryHash) => sum + store.getValueLength(queryHash), 0);
      // The OS may end a backgrounded app before `saveTimer` fires.
      const appStateSubscription = AppState.addEventListener('change', saveChanges);
      subscriptions = [
        () => appStateSubscription.remove(),
        queryCache.subscribe(({type, query}) => {
          if (type === 'updated' || type === 'removed') {
            changedHashes.add(query.queryHash);
            saveTimer ??= setTimeout(saveChanges, SAVE_INTERVAL_MS);
          }
        }),
      ];
    },
    stop() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      saveChanges();
      queryClient.clear();
    },
    async clearData() {
      await store.destroy();
      sizeBytes = 0;
      queryClient.clear();
    },
  };
}
