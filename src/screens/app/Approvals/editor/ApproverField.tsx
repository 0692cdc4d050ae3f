import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import SelectField from '../../../../components/forms/SelectField';
import UserPickerSheet from '../../../../components/sheets/UserPickerSheet';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {openSheet} from '../../../../stores/useSheetStore';
import type {OrderValues} from './orderValues';

interface ApproverFieldProps {
  control: Control<OrderValues>;
}

export default function ApproverField({control}: ApproverFieldProps): ReactElement {
  const user = useCurrentUser();
  const {field, fieldState} = useController({control, name: 'approver', rules: {required: 'Choose an approver.'}});

  function openApproverPicker(): void {
    openSheet(
      <UserPickerSheet
        title="Approver"
        filter={{minimumRole: 'manager'}}
        excludedIds={[user.id]}
        selectedId={field.value?.id}
        onPick={field.onChange}
      />,
    );
  }

  return (
    <SelectField
      label="Approver"
      isRequired
      icon="account-check-outline"
      hint="A manager or an administrator other than you."
      valueLabel={field.value?.name}
      errorMessage={fieldState.error?.message}
      onPress={openApproverPicker}
    />
  );
}
