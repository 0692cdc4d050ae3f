import {useMemo, type ReactElement} from 'react';
import QueryList from '../../../components/states/QueryList';
import {useAppServices} from '../../../hooks/useAppServices';
import {useOfflineStore} from '../../../stores/useOfflineStore';
import type {ResultListProps} from './ResultSplitView';
import {searchDocumentNames} from './searchDocumentNames';
import SearchState from './SearchState';

export default function OfflineResults({query, renderResult}: ResultListProps): ReactElement {
  const {offlineFiles} = useAppServices();
  const itemsByDocumentId = useOfflineStore(state => state.itemsByDocumentId);
  const documents = useMemo(() => Object.values(itemsByDocumentId).map(item => item.document), [itemsByDocumentId]);
  const results = useMemo(() => searchDocumentNames(documents, query), [documents, query]);
  return (
    <QueryList
      query={{data: results, error: null, refetch: offlineFiles.syncCopies}}
      scrollResetKey={query}
      renderItem={renderResult}
      emptyState={
        <SearchState
          icon="cloud-off-outline"
          tone="warning"
          title={documents.length > 0 ? 'No offline document matches' : 'Nothing kept offline'}
          message="Reconnect to search all documents, messages, tasks and more."
        />
      }
    />
  );
}
