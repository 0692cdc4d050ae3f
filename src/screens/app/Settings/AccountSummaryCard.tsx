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
        <Text variant="sectionTitle">{name}</Text>
        <Text className="text-foreground-muted">{email}</Text>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <StatusChip label={ROLE_LABELS[role]} tone="accent" />
          <StatusChip label={organisation.name} tone="neutral" className="shrink" />
        </View>
      </View>
    </Card>
  );
}
