import type {ReactElement} from 'react';
import {isAccessRefusal} from '../../api/ApiError';
import {useIsOnline} from '../../hooks/useIsOnline';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import type {QueryState} from './queryData';

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton: ReactElement;
}

/** What shows in place of a query's data: the offline note, the error or the skeleton. */
export default function QueryFallback({query, skeleton}: QueryFallbackProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline && !isAccessRefusal(query.error)) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="Not available offline"
        message="It will load when you reconnect."
      />
    );
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
