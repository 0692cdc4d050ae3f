import {max as getLatestDate} from 'date-fns/max';
import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useNativeServices} from '../../hooks/useAppServices';
import {useTheme} from '../../hooks/useTheme';
import {useLockStore} from '../../stores/useLockStore';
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
  const isLocked = useLockStore(state => state.isLocked);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Fixed while the picker is open, because Android's dialog resets when it receives another Date.
  const [pickerDates, setPickerDates] = useState(() => ({value: new Date(), minimumDate}));
  const formatValue = mode === 'date' ? formatFullDate : formatTime;

  function openPicker(): void {
    Keyboard.dismiss();
    const initialValue = value ?? new Date();
    setPickerDates({value: getLatestDate([initialValue, minimumDate ?? initialValue]), minimumDate});
    setIsPickerOpen(true);
  }

  return (
    <>
      <SelectField
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        valueLabel={value ? formatValue(value) : undefined}
        onPress={openPicker}
        {...fieldProps}
      />
      <DateTimePicker
        // The picker is a native modal, which would show above the lock screen.
        isVisible={isPickerOpen && !isLocked}
        mode={mode}
        {...pickerDates}
        isDarkMode={isDark}
        onCancel={() => setIsPickerOpen(false)}
        onConfirm={pickedValue => {
          setIsPickerOpen(false);
          onChange(pickedValue);
        }}
      />
    </>
  );
}
