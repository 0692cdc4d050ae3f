import type {ReactElement} from 'react';
import type {Channel} from '../../../api/generated';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import MultiUserPickerSheet from '../../../components/sheets/MultiUserPickerSheet';
import TextPromptSheet from '../../../components/sheets/TextPromptSheet';
import {
  useAddChannelMembers,
  useChannelMembers,
  useRemoveChannelMember,
  useRenameChannel,
} from '../../../hooks/queries/chat';
import {useJoinedWorkspaces} from '../../../hooks/queries/workspaces';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {openSheet} from '../../../stores/useSheetStore';
import {formatChannelName} from '../../../utils/chatLabels';
import ChannelAvatar from './ChannelAvatar';

interface ChannelSettingsProps {
  channel: Channel;
  onLeft: () => void;
}

export default function ChannelSettings({channel, onLeft}: ChannelSettingsProps): ReactElement {
  const {canManage, canLeave} = channel.capabilities;
  const user = useCurrentUser();
  const workspace = useJoinedWorkspaces().find(({id}) => id === channel.workspaceId);
  const {data: members, hasNextPage} = useChannelMembers(channel.id);
  const renameChannel = useRenameChannel(channel.id);
  const addMembers = useAddChannelMembers(channel.id);
  const removeMember = useRemoveChannelMember(channel.id);

  function openRenameSheet(): void {
    openSheet(
      <TextPromptSheet
        title="Rename channel"
        label="Name"
        autoCapitalize="none"
        initialValue={channel.name}
        submitLabel="Rename"
        onSubmit={renameChannel.mutateAsync}
      />,
    );
  }

  function openMemberPicker(): void {
    openSheet(
      <MultiUserPickerSheet
        title="Add members"
        confirmLabel="Add"
        filter={{workspaceId: channel.workspaceId ?? undefined}}
        excludedIds={channel.memberIds}
        onPick={users => addMembers.mutateAsync(users.map(({id}) => id))}
      />,
    );
  }

  function confirmLeaving(): void {
    const otherManagers = members?.filter(({id, role, active}) => id !== user.id && role !== 'member' && active);
    const isIrreversible = otherManagers?.length === 0 && !hasNextPage;
    const consequence = isIrreversible
      ? 'No manager stays in it, so nobody can add you or anyone else.'
      : 'Only a manager in the channel can add you again.';
    openSheet(
      <ConfirmActionSheet
        icon="exit-to-app"
        isDestructive
        needsConnection
        title={`Leave ${formatChannelName(channel)}?`}
        message={`You will no longer see its messages. ${consequence}`}
        confirmLabel="Leave"
        onConfirm={() => removeMember.mutateAsync(user.id).then(onLeft)}
      />,
    );
  }

  return (
    <RowGroup>
      <ListRow
        title={channel.name}
        isTitleUnabridged
        caption={workspace?.name}
        leading={<ChannelAvatar channel={channel} size={36} />}
      />
      {canManage && (
        <ListRow
          title="Rename channel"
          leading={<IconDisc icon="pencil-outline" tone="warning" />}
          hasChevron
          needsConnection
          onPress={openRenameSheet}
        />
      )}
      {canManage && (
        <ListRow
          title="Add members"
          leading={<IconDisc icon="account-plus-outline" tone="success" />}
          hasChevron
          needsConnection
          onPress={openMemberPicker}
        />
      )}
      {canLeave && (
        <ListRow
          title="Leave channel"
          leading={<IconDisc icon="exit-to-app" tone="danger" />}
          needsConnection
          onPress={confirmLeaving}
        />
      )}
    </RowGroup>
  );
}
