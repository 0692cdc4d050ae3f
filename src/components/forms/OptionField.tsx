import type {ReactElement} from 'react';
import SelectField, {type SelectFieldProps} from './SelectField';
import OptionPickerSheet, {type PickerOption} from '../sheets/OptionPickerSheet';
import {openSheet} from '../../stores/useSheetStore';

interface OptionFieldProps<Value extends string> extends Omit<SelectFieldProps, 'valueLabel' | 'onPress'> {
  options: PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export default function OptionField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactElement {
  return (
    <SelectField
      {...fieldProps}
      valueLabel={options.find(option => option.value === value)?.label}
      onPress={() =>
        openSheet(<OptionPickerSheet title={fieldProps.label} options={options} value={value} onPick={onChange} />)
      }
    />
  );
}
