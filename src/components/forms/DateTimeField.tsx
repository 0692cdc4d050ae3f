import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useNativeServices} from '../../hooks/useAppServices';
import {useTheme} from '../../hooks/useTheme';
import {formatFullDate, formatTime} from '../../utils/dates';
import SelectField, {type SelectFieldProps} from './SelectField';

interface DateTimeFieldProps extends Omit<SelectFieldProps, 'valueLabel' | 'onPress'> {
  mode: 'date' | 'time';
  value: Date | null;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

export default function DateTimeField({
  mode,
  value,
  minimumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const {DateTimePicker} = useNativeServices();
  const {isDark} = useTheme();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const formatValue = mode === 'date' ? formatFullDate : formatTime;
  return (
    <>
      <SelectField
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        valueLabel={value ? formatValue(value) : undefined}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
        {...fieldProps}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode={mode}
        value={value ?? new Date()}
        minimumDate={minimumDate}
        isDarkMode={isDark}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={pickedValue => {
          setIsPickerVisible(false);
          onChange(pickedValue);
        }}
      />
    </>
  );
}
