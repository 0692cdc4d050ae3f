import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {Platform} from 'react-native';
import type {NewMetricPoint} from '../../../../api/generated';
import DateTimeField from '../../../../components/forms/DateTimeField';
import ErrorNotice from '../../../../components/forms/ErrorNotice';
import FormTextField from '../../../../components/forms/FormTextField';
import {useEditorForm} from '../../../../components/forms/useEditorForm';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import {MAX_NAME_LENGTH} from '../../../../config/limits';
import {useAddMetricPoint} from '../../../../hooks/queries/metrics';
import type {RootScreenProps} from '../../../../types/navigation';
import {formatTime, toDate, toPlainDate} from '../../../../utils/dates';
import {parseTypedNumber, validateTypedNumber} from '../../../../utils/metricValues';
import MetricField, {METRIC_FIELD_RULES} from '../MetricField';

// The numeric keypads of iOS have no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface PointForm {
  metricKey: string;
  valueText: string;
  date: string;
  time: Date | null;
  label: string;
}

/** `ts` has no offset, so the server reads it in the organisation's time zone. */
function toNewPoint({metricKey, valueText, date, time, label}: PointForm): NewMetricPoint {
  return {
    metricKey,
    label,
    value: Number(parseTypedNumber(valueText)),
    ts: time ? `${date}T${formatTime(time)}` : date,
  };
}

export default function NewMetricPointScreen({navigation, route}: RootScreenProps<'NewMetricPoint'>): ReactElement {
  const addPoint = useAddMetricPoint();
  const {control, handleSubmit, markSaved} = useEditorForm<PointForm>({
    metricKey: route.params.metricKey ?? '',
    valueText: '',
    date: toPlainDate(new Date()),
    time: null,
    label: '',
  });

  function leaveScreen(): void {
    markSaved();
    navigation.goBack();
  }

  return (
    <ScreenLayout title="Add a value">
      <ScrollContent isForm>
        <Controller
          control={control}
          name="metricKey"
          rules={METRIC_FIELD_RULES}
          render={({field, fieldState}) => (
            <MetricField metricKey={field.value} errorMessage={fieldState.error?.message} onPick={field.onChange} />
          )}
        />
        <FormTextField
          control={control}
          name="valueText"
          rule={validateTypedNumber}
          label="Value"
          isRequired
          icon="calculator-variant-outline"
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          hint="It replaces a value with the same date, time and label."
        />
        <Controller
          control={control}
          name="date"
          render={({field}) => (
            <DateTimeField
              mode="date"
              label="Date"
              isRequired
              value={toDate(field.value)}
              onChange={date => field.onChange(toPlainDate(date))}
            />
          )}
        />
        <Controller
          control={control}
          name="time"
          render={({field}) => (
            <DateTimeField
              mode="time"
              label="Time"
              placeholder="The whole day"
              hint="In your organisation's time zone."
              value={field.value}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
        <FormTextField
          control={control}
          name="label"
          label="Label"
          icon="tag-outline"
          hint="Such as a region or a category. A pie has one slice per label."
          maxLength={MAX_NAME_LENGTH}
        />
        <ErrorNotice error={addPoint.error} />
        <Button
          label="Save value"
          needsConnection
          isLoading={addPoint.isPending}
          onPress={handleSubmit(fields => addPoint.mutate(toNewPoint(fields), {onSuccess: leaveScreen}))}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
