import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import type {RootScreenProps} from '../../../../types/navigation';
import MetricDetail from './MetricDetail';

export default function AdminMetricScreen({navigation, route}: RootScreenProps<'AdminMetric'>): ReactElement {
  return (
    <ScreenLayout title="Metric">
      <MetricDetail metric={route.params.metric} onDeleted={navigation.goBack} />
    </ScreenLayout>
  );
}
