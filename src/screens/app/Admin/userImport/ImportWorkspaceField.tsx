import type {ReactElement} from 'react';
import SelectField from '../../../../components/forms/SelectField';
import OptionPickerSheet from '../../../../components/sheets/OptionPickerSheet';
import {useWorkspaces} from '../../../../hooks/queries/workspaces';
import {openSheet} from '../../../../stores/useSheetStore';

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
    <SelectField
      label="Workspace"
      hint="Everyone in the file joins it, also those who are already here."
      icon="account-group-outline"
      placeholder="None"
      valueLabel={options.find(option => option.value === value)?.label}
      onPress={() =>
        openSheet(<OptionPickerSheet title="Workspace" options={options} value={value} onPick={onChange} />)
      }
      onClear={() => onChange(undefined)}
    />
  );
}
