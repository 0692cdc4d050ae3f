import type {MetricUpdate} from '../../api/generated';
import type {Unsubscribe} from '../../types/nativeServices';
import {refreshQueries} from '../cache/refreshQueries';
import type {CoreServices} from '../coreServices';

export const COALESCING_DELAY_MS = 500;
// Five requests a second at most, so that a busy feed on a large dashboard stays well under the user's rate limit.
const DELAY_PER_QUERY_MS = 200;

/** Refetches the queries of each metric that the server reports as changed, once per burst. */
export function subscribeToMetricUpdates({queryClient, realtime}: CoreServices): Unsubscribe {
  const changedKeys = new Set<string>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function flushChanges(): void {
    const queryKeys = [...changedKeys].map(metricKey => ['metric', metricKey]);
    const activeQueries = queryKeys.flatMap(queryKey =>
      queryClient.getQueryCache().findAll({queryKey, type: 'active'}),
    );
    const delayMs = Math.max(COALESCING_DELAY_MS, activeQueries.length * DELAY_PER_QUERY_MS);
    changedKeys.clear();
    flushTimer = queryKeys.length > 0 ? setTimeout(flushChanges, delayMs) : undefined;
    queryKeys.forEach(queryKey => refreshQueries(queryClient, queryKey));
  }

  const unsubscribe = realtime.onEvent<MetricUpdate>('metric:update', ({metricKey}) => {
    changedKeys.add(metricKey);
    flushTimer ??= setTimeout(flushChanges, COALESCING_DELAY_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(flushTimer);
  };
}
