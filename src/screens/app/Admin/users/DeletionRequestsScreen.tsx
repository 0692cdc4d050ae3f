import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import RecordSkeleton from '../../../../components/skeleton/RecordSkeleton';
import EmptyState from '../../../../components/states/EmptyState';
import QueryList from '../../../../components/states/QueryList';
import {useManagedUsers} from '../../../../hooks/queries/managedUsers';
import {RECONNECT_NOTE} from '../../../../hooks/useIsOnline';
import DeletionRequestCard from './DeletionRequestCard';

export default function DeletionRequestsScreen(): ReactElement {
  const usersQuery = useManagedUsers({deletionStatus: 'pending'});
  return (
    <ScreenLayout title="Deletion requests" offlineNote={RECONNECT_NOTE} isNarrow>
      <QueryList
        query={usersQuery}
        variant="cards"
        skeleton={<RecordSkeleton />}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            tone="success"
            title="Nothing to review"
            message="When someone asks in Settings for their data to be deleted, you get an e-mail and decide here."
          />
        }
        renderItem={user => <DeletionRequestCard user={user} />}
      />
    </ScreenLayout>
  );
}
