import type {ReactElement} from 'react';
import SelectField from '../../../components/forms/SelectField';
import {openSheet} from '../../../stores/useSheetStore';
import {formatMetricName} from './builtInMetrics';
import MetricPickerSheet, {type MetricPickerSheetProps} from './MetricPickerSheet';

export const METRIC_FIELD_RULES = {required: 'Choose a metric.'};

interface MetricFieldProps extends MetricPickerSheetProps {
  errorMessage?: string;
}

export default function MetricField({errorMessage, ...sheetProps}: MetricFieldProps): ReactElement {
  return (
    <SelectField
      label="Metric"
      isRequired
      icon="chart-timeline-variant"
      placeholder="Choose or name a metric"
      valueLabel={formatMetricName(sheetProps.metricKey)}
      errorMessage={errorMessage}
      onPress={() => openSheet(<MetricPickerSheet {...sheetProps} />)}
    />
  );
}
