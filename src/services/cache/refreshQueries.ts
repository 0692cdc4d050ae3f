import type {Query, QueryClient, QueryKey} from '@tanstack/react-query';

async function refreshAfterFetch(queryClient: QueryClient, {queryKey}: Query): Promise<void> {
  await queryClient.refetchQueries({queryKey, exact: true}, {cancelRefetch: false});
  await queryClient.invalidateQueries({queryKey, exact: true}, {cancelRefetch: false});
}

/**
 * Refetches the queries under `queryKey`. One that is being fetched is refetched afterwards, since that fetch may
 * predate the change. Cancelling it instead would let a stream of events starve a slow connection.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const fetchingQueries = queryClient.getQueryCache().findAll({queryKey, fetchStatus: 'fetching'});
  await Promise.all([
    ...fetchingQueries.map(query => refreshAfterFetch(queryClient, query)),
    queryClient.invalidateQueries({queryKey}, {cancelRefetch: false}),
  ]);
}
