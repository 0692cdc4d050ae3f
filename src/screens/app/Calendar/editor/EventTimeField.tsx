import {set as setDateParts} from 'date-fns/set';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import DateTimeField from '../../../../components/forms/DateTimeField';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {MIN_EVENT_DATE} from './eventRules';

interface EventTimeFieldProps {
  label: 'Start' | 'End';
  value: Date;
  isAllDay: boolean;
  errorMessage?: string;
  onChange: (value: Date) => void;
}

/** A picker sets one part only. What it returns for the other part differs between platforms. */
function joinDayAndTime(day: Date, time: Date): Date {
  return setDateParts(day, {hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0});
}

export default function EventTimeField({
  label,
  value,
  isAllDay,
  errorMessage,
  onChange,
}: EventTimeFieldProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className={isLargeText ? 'w-full' : 'grow-[3] basis-48'}>
        <DateTimeField
          mode="date"
          label={`${label} date`}
          icon={undefined}
          value={value}
          minimumDate={MIN_EVENT_DATE}
          errorMessage={errorMessage}
          onChange={day => onChange(joinDayAndTime(day, value))}
        />
      </View>
      {!isAllDay && (
        <View className="grow basis-28">
          <DateTimeField
            mode="time"
            label={`${label} time`}
            icon={undefined}
            value={value}
            onChange={time => onChange(joinDayAndTime(value, time))}
          />
        </View>
      )}
    </View>
  );
}
