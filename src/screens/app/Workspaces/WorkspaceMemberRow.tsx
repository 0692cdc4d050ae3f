import type {ReactElement} from 'react';
import type {User, Workspace} from '../../../api/generated';
import {ROLE_LABELS} from '../../../api/labels';
import Avatar from '../../../components/primitives/Avatar';
import IconButton from '../../../components/primitives/IconButton';
import ListRow from '../../../components/primitives/ListRow';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import {useLeaveWorkspace, useRemoveWorkspaceMember} from '../../../hooks/queries/workspaces';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {openSheet} from '../../../stores/useSheetStore';

interface WorkspaceMemberRowProps {
  workspace: Workspace;
  member: User;
  onLeft: () => void;
}

export default function WorkspaceMemberRow({workspace, member, onLeft}: WorkspaceMemberRowProps): ReactElement {
  const isCurrentUser = useCurrentUser().id === member.id;
  const leaveWorkspace = useLeaveWorkspace(workspace.id);
  const removeMember = useRemoveWorkspaceMember(workspace.id);

  function confirmRemoval(): void {
    openSheet(
      <ConfirmActionSheet
        icon="account-minus-outline"
        isDestructive
        needsConnection
        title={`Remove ${member.name}?`}
        message={`They will lose access to the documents, channels, tasks and events of ${workspace.name}.`}
        confirmLabel="Remove"
        onConfirm={() => removeMember.mutateAsync(member.id)}
      />,
    );
  }

  function confirmLeaving(): void {
    openSheet(
      <ConfirmActionSheet
        icon="exit-to-app"
        isDestructive
        needsConnection
        title={`Leave ${workspace.name}?`}
        message="You will lose access to its documents, channels, tasks and events."
        confirmLabel="Leave"
        onConfirm={() => leaveWorkspace.mutateAsync().then(onLeft)}
      />,
    );
  }

  const removalButton = isCurrentUser ? (
    <IconButton icon="exit-to-app" label="Leave workspace" onPress={confirmLeaving} />
  ) : (
    <IconButton icon="account-minus-outline" label={`Remove ${member.name}`} onPress={confirmRemoval} />
  );

  return (
    <ListRow
      title={member.name}
      caption={ROLE_LABELS[member.role]}
      leading={<Avatar name={member.name} />}
      accessory={workspace.capabilities.canManage && removalButton}
    />
  );
}
