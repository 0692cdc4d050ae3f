import type {ReactElement} from 'react';
import type {User, Workspace} from '../../../api/generated';
import {ROLE_LABELS} from '../../../api/labels';
import Avatar from '../../../components/primitives/Avatar';
import IconButton from '../../../components/primitives/IconButton';
import ListRow from '../../../components/primitives/ListRow';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import {useRemoveWorkspaceMember} from '../../../hooks/queries/workspaces';
import {openSheet} from '../../../stores/useSheetStore';

interface WorkspaceMemberRowProps {
  workspace: Workspace;
  member: User;
}

export default function WorkspaceMemberRow({workspace, member}: WorkspaceMemberRowProps): ReactElement {
  const removeMember = useRemoveWorkspaceMember(workspace.id);

  function confirmRemoval(): void {
    openSheet(
      <ConfirmActionSheet
        icon="account-minus-outline"
        isDestructive
        needsConnection
        title={`Remove ${member.name}?`}
        message={`They will lose access to the documents, channels and events of ${workspace.name}.`}
        confirmLabel="Remove"
        onConfirm={() => removeMember.mutateAsync(member.id)}
      />,
    );
  }

  return (
    <ListRow
      title={member.name}
      caption={ROLE_LABELS[member.role]}
      leading={<Avatar name={member.name} />}
      accessory={
        workspace.capabilities.canManage && (
          <IconButton icon="account-minus-outline" label={`Remove ${member.name}`} onPress={confirmRemoval} />
        )
      }
    />
  );
}
