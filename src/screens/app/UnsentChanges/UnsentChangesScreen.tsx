import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import {useAppServices} from '../../../hooks/useAppServices';
import {useTitledOutboxEntries} from '../../../hooks/useOutboxEntries';
import UnsentChangeCard from './UnsentChangeCard';

export default function UnsentChangesScreen(): ReactElement {
  const {connectivity} = useAppServices();
  const entries = useTitledOutboxEntries();
  const items = [
    ...entries.filter(entry => entry.status === 'failed'),
    ...entries.filter(entry => entry.status === 'pending'),
  ].map(entry => ({id: entry.clientId, entry}));

  return (
    <ScreenLayout title="Unsent changes" offlineNote="Changes are sent when you reconnect" isNarrow>
      <QueryList
        variant="cards"
        query={{data: items, error: null, refetch: connectivity.checkReachability}}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title="Everything has been sent"
            message="Changes that you make offline wait here until you reconnect."
          />
        }
        renderItem={({entry}) => <UnsentChangeCard entry={entry} />}
      />
    </ScreenLayout>
  );
}
