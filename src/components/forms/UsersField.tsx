import type {ReactElement} from 'react';
import type {UserReference} from '../../api/generated';
import {openSheet} from '../../stores/useSheetStore';
import MultiUserPickerSheet from '../sheets/MultiUserPickerSheet';
import type {UserChoiceScope} from '../sheets/UserChoiceList';
import type {FieldProps} from './FieldFrame';
import SelectField from './SelectField';

const MAX_LISTED_NAME_COUNT = 3;

interface UsersFieldProps extends FieldProps, UserChoiceScope {
  value: UserReference[];
  onChange: (users: UserReference[]) => void;
}

function formatNames(users: UserReference[]): string {
  const names = users
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(user => user.name)
    .join(', ');
  return users.length > MAX_LISTED_NAME_COUNT ? `${names} and ${users.length - MAX_LISTED_NAME_COUNT} more` : names;
}

export default function UsersField({
  value,
  onChange,
  filter,
  excludedIds,
  ...fieldProps
}: UsersFieldProps): ReactElement {
  const openPicker = (): void =>
    openSheet(
      <MultiUserPickerSheet
        title={fieldProps.label}
        filter={filter}
        excludedIds={excludedIds}
        initialUsers={value}
        onPick={onChange}
      />,
    );
  return (
    <SelectField
      {...fieldProps}
      icon="account-multiple-outline"
      placeholder="Choose people"
      valueLabel={formatNames(value)}
      onPress={openPicker}
    />
  );
}
