import type {ReactElement} from 'react';
import OptionField from '../../../../components/forms/OptionField';
import {useWorkspaces} from '../../../../hooks/queries/workspaces';

interface ImportWorkspaceFieldProps {
  value: string | undefined;
  onChange: (workspaceId: string | undefined) => void;
}

export default function ImportWorkspaceField({value, onChange}: ImportWorkspaceFieldProps): ReactElement | null {
  const options = useWorkspaces().data?.map(({id, name}) => ({value: id, label: name})) ?? [];
  if (options.length === 0) {
    return null;
  }
  return (
    <OptionField
      label="Workspace"
      hint="Everyone in the file joins it, also those who are already here."
      icon="account-group-outline"
      placeholder="None"
      options={options}
      value={value ?? null}
      onChange={onChange}
      onClear={() => onChange(undefined)}
    />
  );
}
