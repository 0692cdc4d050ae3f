import type {ReactElement} from 'react';
import type {Workspace} from '../../../api/generated';
import IconButton from '../../../components/primitives/IconButton';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import SwitchRow from '../../../components/primitives/SwitchRow';
import MultiUserPickerSheet from '../../../components/sheets/MultiUserPickerSheet';
import TextPromptSheet from '../../../components/sheets/TextPromptSheet';
import {
  useAddWorkspaceMembers,
  useCurrentWorkspace,
  useRenameWorkspace,
  useSetDefaultLevel,
} from '../../../hooks/queries/workspaces';
import {openSheet} from '../../../stores/useSheetStore';
import {selectWorkspace} from '../../../stores/useWorkspaceStore';

interface WorkspaceSettingsProps {
  workspace: Workspace;
}

export default function WorkspaceSettings({workspace}: WorkspaceSettingsProps): ReactElement {
  const {canManage} = workspace.capabilities;
  const isCurrent = useCurrentWorkspace()?.id === workspace.id;
  const renameWorkspace = useRenameWorkspace(workspace.id);
  const setDefaultLevel = useSetDefaultLevel(workspace.id);
  const addMembers = useAddWorkspaceMembers(workspace.id);

  function openRenameSheet(): void {
    openSheet(
      <TextPromptSheet
        title="Rename workspace"
        label="Name"
        initialValue={workspace.name}
        submitLabel="Rename"
        onSubmit={renameWorkspace.mutateAsync}
      />,
    );
  }

  function openMemberPicker(): void {
    openSheet(
      <MultiUserPickerSheet
        title="Add members"
        confirmLabel="Add"
        excludedIds={workspace.memberIds}
        onPick={users => addMembers.mutateAsync(users.map(user => user.id))}
      />,
    );
  }

  return (
    <RowGroup>
      <ListRow
        title={workspace.name}
        isTitleUnabridged
        caption={isCurrent ? 'Your current workspace' : undefined}
        leading={<IconDisc icon="account-group-outline" />}
        accessory={canManage && <IconButton icon="pencil-outline" label="Rename workspace" onPress={openRenameSheet} />}
      />
      {workspace.isMember && !isCurrent && (
        <ListRow
          title="Switch to this workspace"
          leading={<IconDisc icon="swap-horizontal" />}
          onPress={() => selectWorkspace(workspace.id)}
        />
      )}
      {canManage && (
        <SwitchRow
          title="Members can edit new documents"
          caption="Otherwise they can only read each other's uploads"
          leading={<IconDisc icon="file-edit-outline" tone="warning" />}
          needsConnection
          value={workspace.defaultLevel === 'edit'}
          onChange={canEdit => setDefaultLevel.mutate(canEdit ? 'edit' : 'view')}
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
    </RowGroup>
  );
}
