import type {QueryClient, QueryKey, UseQueryOptions} from '@tanstack/react-query';
import type {PagedQueryOptions} from '../cache/paging';

/** Fills the cache. No method rejects, because the next prefetch or the screen itself repeats a failed request. */
export interface QueryLoader {
  getCachedData<Data>(queryKey: QueryKey): Data | undefined;
  loadQuery<Response, Key extends QueryKey, Data = Response>(
    options: UseQueryOptions<Response, Error, Data, Key>,
  ): Promise<Data | undefined>;
  loadPages<Item>(options: PagedQueryOptions<Item>, pageCount?: number): Promise<void>;
}

/** The loader skips a valid query that was fetched after `minUpdatedAt`, and every query once `signal` is aborted. */
export function createQueryLoader(queryClient: QueryClient, minUpdatedAt: number, signal: AbortSignal): QueryLoader {
  const getStaleTime = (): number => Date.now() - minUpdatedAt;
  return {
    getCachedData: queryKey => queryClient.getQueryData(queryKey),
    async loadQuery(options) {
      if (signal.aborted) {
        return undefined;
      }
      return queryClient.query({staleTime: getStaleTime(), ...options}).catch(() => undefined);
    },
    async loadPages(options, pageCount) {
      if (!signal.aborted) {
        await queryClient.infiniteQuery({...options, staleTime: getStaleTime(), pages: pageCount}).catch(() => {});
      }
    },
  };
}
