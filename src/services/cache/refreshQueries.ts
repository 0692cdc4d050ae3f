import type {QueryClient, QueryKey} from '@tanstack/react-query';

/**
 * Refetches the queries under `queryKey` once any fetch in progress has ended, since that fetch may predate the change.
 * Cancelling it instead would let a stream of events starve a slow connection.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.refetchQueries({queryKey, fetchStatus: 'fetching'}, {cancelRefetch: false});
  await queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
}
