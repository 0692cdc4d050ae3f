import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {Channel, User} from '../../../api/generated';
import {ROLE_LABELS} from '../../../api/labels';
import Avatar from '../../../components/primitives/Avatar';
import Icon from '../../../components/primitives/Icon';
import ListRow from '../../../components/primitives/ListRow';
import ActionMenuSheet from '../../../components/sheets/ActionMenuSheet';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import {useOpenDirectChannel, useRemoveChannelMember} from '../../../hooks/queries/chat';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {openSheet} from '../../../stores/useSheetStore';
import {joinCaption} from '../../../utils/text';

interface ChannelMemberRowProps {
  channel: Channel;
  member: User;
}

export default function ChannelMemberRow({channel, member}: ChannelMemberRowProps): ReactElement {
  const navigation = useNavigation();
  const isCurrentUser = useCurrentUser().id === member.id;
  const removeMember = useRemoveChannelMember(channel.id);
  const openDirectChannel = useOpenDirectChannel();

  function openDirectMessage(): void {
    openDirectChannel.mutate(member.id, {
      onSuccess: ({id}) => navigation.dispatch(StackActions.push('Thread', {channelId: id})),
    });
  }

  function confirmRemoval(): void {
    openSheet(
      <ConfirmActionSheet
        icon="account-minus-outline"
        isDestructive
        needsConnection
        title={`Remove ${member.name}?`}
        message="They will no longer see the messages in this channel."
        confirmLabel="Remove"
        onConfirm={() => removeMember.mutateAsync(member.id)}
      />,
    );
  }

  function openActions(): void {
    openSheet(
      <ActionMenuSheet
        title={member.name}
        actions={[
          member.active && {
            icon: 'message-text-outline',
            label: 'Send a direct message',
            needsConnection: true,
            onPress: openDirectMessage,
          },
          channel.capabilities.canManage && {
            icon: 'account-minus-outline',
            label: 'Remove from channel',
            isDestructive: true,
            needsConnection: true,
            onPress: confirmRemoval,
          },
        ]}
      />,
    );
  }

  const hasActions = !isCurrentUser && (member.active || channel.capabilities.canManage);
  return (
    <ListRow
      title={member.name}
      caption={joinCaption(member.active ? ROLE_LABELS[member.role] : 'Deactivated', isCurrentUser && 'You')}
      leading={<Avatar name={member.name} />}
      trailing={hasActions && <Icon name="dots-vertical" />}
      onPress={hasActions ? openActions : undefined}
    />
  );
}
