import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ROLE_LABELS} from '../../../api/labels';
import Avatar from '../../../components/primitives/Avatar';
import Card from '../../../components/primitives/Card';
import StatusChip from '../../../components/primitives/StatusChip';
import Text from '../../../components/primitives/Text';
import {useCurrentUser} from '../../../hooks/useCurrentUser';

export default function AccountSummaryCard(): ReactElement {
  const {name, email, role, organisation} = useCurrentUser();
  return (
    <Card className="flex-row items-center gap-3.5">
      <Avatar name={name} size={70} />
      <View className="flex-1">
        <Text variant="sectionTitle" numberOfLines={3}>
          {name}
        </Text>
        <Text className="text-foreground-muted">{email}</Text>
        <Text variant="caption" numberOfLines={2}>
          {organisation.name}
        </Text>
        <StatusChip label={ROLE_LABELS[role]} tone="accent" className="mt-2 self-start" />
      </View>
    </Card>
  );
}
