import {useState} from 'react';
import {useIsOnline} from './useIsOnline';

/** Returns the props of a refresh control. Offline a refetch waits for the connection, so the spinner is hidden. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {refreshing: boolean; onRefresh(): void} {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing && isOnline,
    async onRefresh() {
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
  };
}
