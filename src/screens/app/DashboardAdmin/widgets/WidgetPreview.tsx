import {useState, type ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {View} from 'react-native';
import WidgetCard from '../../../../components/dashboards/WidgetCard';
import RangeControl from '../../../../components/dashboards/RangeControl';
import FieldFrame from '../../../../components/forms/FieldFrame';
import {useWidgetPreview} from '../../../../hooks/queries/managedDashboards';
import {DEFAULT_RANGE} from '../../../../services/dashboards/dashboardQueries';
import {isWritableKey} from '../builtInMetrics';
import {toWidgetSettings, type WidgetForm} from './widgetForm';

interface WidgetPreviewProps {
  control: Control<WidgetForm>;
}

export default function WidgetPreview({control}: WidgetPreviewProps): ReactElement {
  const [range, setRange] = useState(DEFAULT_RANGE);
  const widget = useWatch({control, compute: toWidgetSettings});
  const {metricKey, type, aggregation} = widget;
  const previewQuery = useWidgetPreview({metricKey, type, aggregation, range});
  const needsValues = previewQuery.data?.newestPointAt === null && isWritableKey(metricKey);
  return (
    <FieldFrame
      label="Preview"
      hint={
        needsValues ? 'Enter or import its values under Metrics in Admin, or send them with an API key.' : undefined
      }>
      <View className="gap-3">
        <WidgetCard widget={widget} query={previewQuery} />
        <RangeControl value={range} onChange={setRange} />
      </View>
    </FieldFrame>
  );
}
