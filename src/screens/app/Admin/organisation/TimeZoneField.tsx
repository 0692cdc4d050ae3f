import type {ReactElement} from 'react';
import {getDeviceTimeZone} from '../../../../api/client';
import type {TimeZoneOption} from '../../../../api/generated';
import SelectField from '../../../../components/forms/SelectField';
import OptionPickerSheet from '../../../../components/sheets/OptionPickerSheet';
import {openSheet} from '../../../../stores/useSheetStore';
import {createTimeZoneOptions, formatTimeZone} from './timeZoneOptions';

interface TimeZoneFieldProps {
  timeZones: TimeZoneOption[];
  value: string;
  onChange: (timeZone: string) => void;
}

export default function TimeZoneField({timeZones, value, onChange}: TimeZoneFieldProps): ReactElement {
  function openPicker(): void {
    const options = createTimeZoneOptions(timeZones, [value, getDeviceTimeZone()]);
    openSheet(<OptionPickerSheet title="Time zone" options={options} value={value} onPick={onChange} />);
  }

  return (
    <SelectField
      label="Time zone"
      hint="Dashboards count days in this zone, so everyone sees the same figures."
      icon="earth"
      valueLabel={formatTimeZone(value)}
      onPress={openPicker}
    />
  );
}
