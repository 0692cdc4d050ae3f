import {dehydrate, hydrate, type DehydratedState, type QueryClient} from '@tanstack/react-query';
import {hasErrorCode} from '../../api/ApiError';
import type {NativeServices, Unsubscribe} from '../../types/nativeServices';
import type {SessionService} from '../sessionService';
import {createEncryptedStore} from '../storage/encryptedStore';

const SAVE_INTERVAL_MS = 1000;

export interface CachePersistence extends SessionService {
  getSizeBytes(): number;
  /** Removes the cached records. Those on screen are fetched again. */
  clearCache(): void;
}

export function createCachePersistence(nativeServices: NativeServices, queryClient: QueryClient): CachePersistence {
  const store = createEncryptedStore(nativeServices, 'cache');
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe | undefined;

  function saveCache(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const {queries} = dehydrate(queryClient, {
      shouldDehydrateQuery: ({state}) =>
        state.data !== undefined && !hasErrorCode(state.error, 'forbidden', 'not_found'),
    });
    store.writeValue(
      'queries',
      queries.map(query => ({...query, state: {...query.state, status: 'success', error: null}})),
    );
  }

  return {
    getSizeBytes: () => JSON.stringify(store.readValue('queries') ?? []).length,
    clearCache() {
      queryClient.removeQueries({type: 'inactive'});
      void queryClient.resetQueries();
      saveCache();
    },
    async start() {
      await store.open();
      hydrate(queryClient, {queries: store.readValue<DehydratedState['queries']>('queries') ?? []});
      unsubscribe = queryClient.getQueryCache().subscribe(({type}) => {
        if (type === 'updated' || type === 'removed') {
          saveTimer ??= setTimeout(saveCache, SAVE_INTERVAL_MS);
        }
      });
    },
    stop() {
      unsubscribe?.();
      if (saveTimer) {
        saveCache();
      }
      queryClient.clear();
    },
    async clearData() {
      await store.destroy();
      queryClient.clear();
    },
  };
}
