import type {QueryClient} from '@tanstack/react-query';
import type {EntityChange} from '../../api/generated';
import type {Realtime} from '../realtime';
import type {SessionService} from '../sessionService';
import {refreshQueries} from './refreshQueries';

const COALESCING_DELAY_MS = 150;

/** Refetches what the server reports as changed. A query's key starts with the `entityType` that it depends on. */
export function createCacheInvalidation(queryClient: QueryClient, realtime: Realtime): SessionService {
  const changedTypes = new Set<EntityChange['entityType']>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function flushChanges(): void {
    // A role or a membership decides what every other query may return.
    const hasAccessChanged = changedTypes.has('user') || changedTypes.has('workspace');
    // Search results depend on every type.
    const queryKeys = hasAccessChanged ? [[]] : [...changedTypes, 'search'].map(rootKey => [rootKey]);
    queryKeys.forEach(queryKey => refreshQueries(queryClient, queryKey));
    resetChanges();
  }

  function resetChanges(): void {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    changedTypes.clear();
  }

  realtime.onConnect(() => refreshQueries(queryClient, []));
  realtime.onEvent<EntityChange>('entity:change', ({entityType}) => {
    changedTypes.add(entityType);
    flushTimer ??= setTimeout(flushChanges, COALESCING_DELAY_MS);
  });

  return {stop: resetChanges};
}
