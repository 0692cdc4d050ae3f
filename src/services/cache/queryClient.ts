import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import {hasErrorCode, isRecordUnavailable, isTransportError} from '../../api/ApiError';
import {getErrorMessage} from '../../api/errorMessages';
import type {Toast} from '../../types/nativeServices';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the result off the device's storage: for searches, previews of a form, and secrets. */
      isTransient?: boolean;
    };
    mutationMeta: {
      /** Shown as a toast. */
      successMessage?: string;
      /** Set when the screen shows the error itself. Otherwise it is shown as a toast. */
      isErrorHandled?: boolean;
    };
  }
}

function shouldRetryQuery(retryCount: number, error: unknown): boolean {
  return retryCount < MAX_RETRY_COUNT && (isTransportError(error) || hasErrorCode(error, 'service_unavailable'));
}

/** A refetch clears the error of a query without data. This cache keeps a refusal until the server answers again. */
function createQueryCache(): QueryCache {
  const queryCache = new QueryCache();
  const errorsByQuery = new WeakMap<object, unknown>();
  queryCache.subscribe(event => {
    const {query} = event;
    const error = errorsByQuery.get(query);
    if (event.type === 'updated' && event.action.type === 'fetch' && isRecordUnavailable(error)) {
      query.setState({status: 'error', error});
    } else if (event.type === 'updated') {
      errorsByQuery.set(query, query.state.error);
    }
  });
  return queryCache;
}

export function createQueryClient(toast: Toast): QueryClient {
  return new QueryClient({
    queryCache: createQueryCache(),
    defaultOptions: {
      // Cached data is what the app shows offline, so time alone never evicts it.
      queries: {staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetryQuery},
      // A mutation fails at once when offline. Writes that can wait go through the outbox.
      mutations: {networkMode: 'always', gcTime: 0},
    },
    mutationCache: new MutationCache({
      onSuccess(_data, _variables, _context, {meta}) {
        if (meta?.successMessage) {
          toast.showMessage(meta.successMessage);
        }
      },
      onError(error, _variables, _context, {meta}) {
        if (!meta?.isErrorHandled && !hasErrorCode(error, 'cancelled')) {
          toast.showMessage(getErrorMessage(error));
        }
      },
    }),
  });
}
