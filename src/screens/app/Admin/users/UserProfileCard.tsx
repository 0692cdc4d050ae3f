import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ManagedUser} from '../../../../api/generated';
import Avatar from '../../../../components/primitives/Avatar';
import Card from '../../../../components/primitives/Card';
import StatusChip from '../../../../components/primitives/StatusChip';
import Text from '../../../../components/primitives/Text';
import {getRoleChip, getUserStatusChip} from './userChips';

interface UserProfileCardProps {
  user: ManagedUser;
}

export default function UserProfileCard({user}: UserProfileCardProps): ReactElement {
  const statusChip = getUserStatusChip(user);
  return (
    <Card className="flex-row items-center gap-3">
      <Avatar name={user.name} size={64} />
      <View className="flex-1">
        <Text role="heading" variant="sectionTitle" numberOfLines={3}>
          {user.name}
        </Text>
        {user.deletionStatus !== 'erased' && (
          <Text selectable className="text-foreground-muted">
            {user.email}
          </Text>
        )}
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <StatusChip {...getRoleChip(user.role)} />
          {statusChip && <StatusChip {...statusChip} />}
          {user.deletionStatus === 'pending' && <StatusChip label="Deletion requested" tone="warning" />}
        </View>
      </View>
    </Card>
  );
}
