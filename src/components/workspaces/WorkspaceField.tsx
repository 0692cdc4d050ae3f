import type {ReactElement} from 'react';
import type {Workspace} from '../../api/generated';
import {useJoinedWorkspaces} from '../../hooks/queries/workspaces';
import OptionField from '../forms/OptionField';

interface WorkspaceFieldProps {
  value: string;
  hint: string;
  onChange: (workspace: Workspace) => void;
}

/** Hidden for a user with one workspace. */
export default function WorkspaceField({value, hint, onChange}: WorkspaceFieldProps): ReactElement | null {
  const workspaces = useJoinedWorkspaces();
  const options = workspaces.map(({id, name}) => ({value: id, label: name}));
  if (options.length < 2) {
    return null;
  }

  function pickWorkspace(workspaceId: string): void {
    const workspace = workspaces.find(({id}) => id === workspaceId);
    if (workspace && workspaceId !== value) {
      onChange(workspace);
    }
  }

  return (
    <OptionField
      label="Workspace"
      icon="account-group-outline"
      hint={hint}
      options={options}
      value={value}
      onChange={pickWorkspace}
    />
  );
}
