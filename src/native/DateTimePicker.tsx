import type {ReactElement} from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type {DateTimePickerProps} from '../types/nativeServices';

export default function DateTimePicker({value, isDarkMode, ...pickerProps}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      {...pickerProps}
      date={value}
      isDarkModeEnabled={isDarkMode}
      themeVariant={isDarkMode ? 'dark' : 'light'}
      // By default a modal turns an iPhone to portrait.
      modalPropsIOS={{supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape']}}
    />
  );
}
