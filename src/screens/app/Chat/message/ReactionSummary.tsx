import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Message, UserReference} from '../../../../api/generated';
import Icon from '../../../../components/primitives/Icon';
import Text from '../../../../components/primitives/Text';
import {useChannelMembers} from '../../../../hooks/queries/chat';
import {formatCount} from '../../../../utils/text';
import {REACTION_STYLES} from './reactions';

const MAX_NAME_COUNT = 6;

interface ReactionSummaryProps {
  message: Message;
}

function formatReactingUsers(userIds: string[], members: UserReference[]): string {
  const names = members
    .filter(member => userIds.includes(member.id))
    .slice(0, MAX_NAME_COUNT)
    .map(member => member.name);
  const otherCount = userIds.length - names.length;
  return (otherCount > 0 ? [...names, formatCount(otherCount, 'other')] : names).join(', ');
}

/** Names who reacted with what. */
export default function ReactionSummary({message}: ReactionSummaryProps): ReactElement {
  const members = useChannelMembers(message.channelId).data ?? [];
  return (
    <View className="gap-1.5 px-1 pt-2">
      {message.reactions.map(({type, userIds}) => (
        <View key={type} className="flex-row gap-2">
          <Icon name={REACTION_STYLES[type].icon} size={16} />
          <Text variant="caption" numberOfLines={4} className="flex-1">
            {`${REACTION_STYLES[type].label}: ${formatReactingUsers(userIds, members)}`}
          </Text>
        </View>
      ))}
    </View>
  );
}
