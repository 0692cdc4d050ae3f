import {startOfDay} from 'date-fns/startOfDay';
import type {ReactElement} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import DateTimeField from '../../../../components/forms/DateTimeField';
import FieldFrame from '../../../../components/forms/FieldFrame';
import IconDisc from '../../../../components/primitives/IconDisc';
import RowGroup from '../../../../components/primitives/RowGroup';
import SegmentedControl from '../../../../components/primitives/SegmentedControl';
import SwitchRow from '../../../../components/primitives/SwitchRow';
import {toDate, toPlainDate} from '../../../../utils/dates';
import {FREQUENCY_LABELS} from '../../../../utils/eventLabels';
import {validateEnd, validateFrequency, validateUntil} from './eventRules';
import EventTimeField from './EventTimeField';
import type {EventValues} from './eventValues';

const FREQUENCY_SEGMENTS = [
  {value: 'never', label: 'Never'},
  {value: 'daily', label: FREQUENCY_LABELS.daily},
  {value: 'weekly', label: FREQUENCY_LABELS.weekly},
  {value: 'monthly', label: FREQUENCY_LABELS.monthly},
] as const;

interface ScheduleFieldsProps {
  control: Control<EventValues>;
  onChange: (changes: Partial<EventValues>) => void;
}

function useFieldError(
  control: Control<EventValues>,
  name: keyof EventValues,
  validateValues: (values: EventValues) => string | undefined,
): string | undefined {
  const {fieldState} = useController({control, name, rules: {validate: (_value, values) => validateValues(values)}});
  return fieldState.error?.message;
}

export default function ScheduleFields({control, onChange}: ScheduleFieldsProps): ReactElement {
  const [isAllDay, start, end, frequency, until] = useWatch({
    control,
    name: ['isAllDay', 'start', 'end', 'frequency', 'until'],
  });
  const endError = useFieldError(control, 'end', validateEnd);
  const frequencyError = useFieldError(control, 'frequency', validateFrequency);
  const untilError = useFieldError(control, 'until', validateUntil);

  /** The end moves with the start, so that the event keeps its duration. */
  function moveStart(newStart: Date): void {
    onChange({start: newStart, end: new Date(newStart.getTime() + end.getTime() - start.getTime())});
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="All day"
          leading={<IconDisc icon="weather-sunny" tone="warning" />}
          value={isAllDay}
          onChange={value => onChange({isAllDay: value})}
        />
      </RowGroup>
      <EventTimeField
        label="Start"
        value={start}
        isAllDay={isAllDay}
        onChange={end > start ? moveStart : value => onChange({start: value})}
      />
      <EventTimeField
        label="End"
        value={end}
        isAllDay={isAllDay}
        errorMessage={endError}
        onChange={value => onChange({end: value})}
      />
      <FieldFrame
        label="Repeat"
        hint={
          frequency === 'monthly' && start.getDate() > 28 ? 'In a shorter month it falls on the last day.' : undefined
        }
        errorMessage={frequencyError}>
        <SegmentedControl
          segments={FREQUENCY_SEGMENTS}
          value={frequency}
          onChange={value => onChange({frequency: value})}
        />
      </FieldFrame>
      {frequency !== 'never' && (
        <DateTimeField
          mode="date"
          label="Repeat until"
          placeholder="No end date"
          value={until ? toDate(until) : null}
          minimumDate={startOfDay(start)}
          errorMessage={untilError}
          onChange={date => onChange({until: toPlainDate(date)})}
          onClear={() => onChange({until: null})}
        />
      )}
    </>
  );
}
