import type {ReactElement} from 'react';
import {Controller, useController, type UseFormReturn} from 'react-hook-form';
import {WidgetType, type Aggregation} from '../../../../api/generated';
import {AGGREGATION_LABELS, WIDGET_TYPES} from '../../../../components/dashboards/widgetLabels';
import FieldFrame from '../../../../components/forms/FieldFrame';
import FormTextField from '../../../../components/forms/FormTextField';
import OptionField from '../../../../components/forms/OptionField';
import RowGroup from '../../../../components/primitives/RowGroup';
import SegmentedControl from '../../../../components/primitives/SegmentedControl';
import SwitchRow from '../../../../components/primitives/SwitchRow';
import type {PickerOption} from '../../../../components/sheets/OptionPickerSheet';
import {createRequiredRule} from '../../../../utils/fieldRules';
import {findBuiltInMetric, formatMetricName} from '../builtInMetrics';
import MetricField, {METRIC_FIELD_RULES} from '../MetricField';
import {validateTarget, type WidgetForm} from './widgetForm';
import WidgetPreview from './WidgetPreview';

const MAX_UNIT_LENGTH = 24;
const TYPE_SEGMENTS = Object.values(WidgetType).map(type => ({value: type, label: WIDGET_TYPES[type].label}));
const AGGREGATION_OPTIONS: PickerOption<Aggregation>[] = [
  {value: 'sum', label: AGGREGATION_LABELS.sum, caption: 'For amounts that add up, such as sales'},
  {value: 'average', label: AGGREGATION_LABELS.average, caption: 'For rates and prices'},
  {value: 'last', label: AGGREGATION_LABELS.last, caption: 'For levels, such as stock or milestones reached'},
];

interface WidgetFieldsProps {
  form: UseFormReturn<WidgetForm>;
}

export default function WidgetFields({form: {control, getValues, setValue}}: WidgetFieldsProps): ReactElement {
  const {field: metricField, fieldState: metricState} = useController({
    control,
    name: 'metricKey',
    rules: METRIC_FIELD_RULES,
  });
  const {field: typeField} = useController({control, name: 'type'});

  function pickMetric(metricKey: string): void {
    const builtInMetric = findBuiltInMetric(metricKey);
    // The title follows the metric until the user writes their own.
    if (getValues('title') === formatMetricName(metricField.value)) {
      setValue('title', formatMetricName(metricKey), {shouldValidate: true});
    }
    if (builtInMetric) {
      setValue('unit', builtInMetric.unit);
      setValue('aggregation', builtInMetric.aggregation);
      setValue('isLowerBetter', builtInMetric.isLowerBetter);
    }
    metricField.onChange(metricKey);
  }

  return (
    <>
      <MetricField
        metricKey={metricField.value}
        includesBuiltIn
        errorMessage={metricState.error?.message}
        onPick={pickMetric}
      />
      <FieldFrame label="Show as">
        <SegmentedControl segments={TYPE_SEGMENTS} value={typeField.value} onChange={typeField.onChange} />
      </FieldFrame>
      {metricField.value !== '' && <WidgetPreview control={control} />}
      <FormTextField
        control={control}
        name="title"
        rule={createRequiredRule('Enter a title.')}
        label="Title"
        isRequired
        icon="format-title"
      />
      <Controller
        control={control}
        name="aggregation"
        render={({field}) => (
          <OptionField
            label="Combine values as"
            icon="sigma"
            options={AGGREGATION_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="unit"
        label="Unit"
        icon="ruler"
        placeholder="Such as €, % or pallets"
        autoCapitalize="none"
        maxLength={MAX_UNIT_LENGTH}
      />
      {typeField.value === 'kpi' && (
        <FormTextField
          control={control}
          name="targetText"
          rule={validateTarget}
          label="Target"
          hint="With a target, the widget shows the progress towards it."
          icon="flag-checkered"
          inputMode="decimal"
        />
      )}
      <Controller
        control={control}
        name="isLowerBetter"
        render={({field}) => (
          <RowGroup>
            <SwitchRow
              title="Lower is better"
              caption="A fall is good news, as with costs or delays"
              value={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
    </>
  );
}
