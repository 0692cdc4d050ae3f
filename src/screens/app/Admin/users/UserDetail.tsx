import type {ReactElement} from 'react';
import SectionTitle from '../../../../components/primitives/SectionTitle';
import Text from '../../../../components/primitives/Text';
import QueryView from '../../../../components/states/QueryView';
import {useManagedUser} from '../../../../hooks/queries/managedUsers';
import DeviceList from '../devices/DeviceList';
import UserActions from './UserActions';
import UserProfileCard from './UserProfileCard';

interface UserDetailProps {
  userId: string;
}

export default function UserDetail({userId}: UserDetailProps): ReactElement {
  const userQuery = useManagedUser(userId);
  return (
    <QueryView query={userQuery}>
      {user => (
        <DeviceList
          filter={{userId, status: 'active'}}
          header={
            <>
              <UserProfileCard user={user} />
              {user.deletionStatus !== 'erased' && <UserActions user={user} />}
              <SectionTitle>Devices</SectionTitle>
            </>
          }
          emptyState={
            <Text className="text-foreground-muted">
              {user.active ? 'A device appears here when they sign in on it.' : 'They have no access on any device.'}
            </Text>
          }
        />
      )}
    </QueryView>
  );
}
