import {useState, type ReactElement} from 'react';
import type {Metric} from '../../../../api/generated';
import SearchField from '../../../../components/forms/SearchField';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import SplitLayout from '../../../../components/layout/SplitLayout';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import EmptyState from '../../../../components/states/EmptyState';
import NoSelectionState from '../../../../components/states/NoSelectionState';
import QueryList from '../../../../components/states/QueryList';
import {useDetailSelection} from '../../../../hooks/useDetailSelection';
import type {RootScreenProps} from '../../../../types/navigation';
import {formatDay} from '../../../../utils/dates';
import {joinCaption} from '../../../../utils/text';
import {formatMetricName} from '../builtInMetrics';
import {useMetricSearch} from '../useMetricSearch';
import AddValuesButtons from './AddValuesButtons';
import MetricDetail from './MetricDetail';

export default function AdminMetricsScreen({navigation}: RootScreenProps<'AdminMetrics'>): ReactElement {
  const [query, setQuery] = useState('');
  const {
    selection: selectedMetric,
    openDetail,
    clearSelection,
  } = useDetailSelection<Metric>(metric => navigation.navigate('AdminMetric', {metric}));
  const metricsQuery = useMetricSearch(query);
  return (
    <ScreenLayout title="Metrics">
      <SplitLayout
        detail={
          selectedMetric ? (
            <MetricDetail key={selectedMetric.id} metric={selectedMetric} onDeleted={clearSelection} />
          ) : (
            <NoSelectionState icon="chart-timeline-variant" noun="metric" />
          )
        }>
        <QueryList
          query={metricsQuery}
          header={
            <>
              <AddValuesButtons />
              <SearchField label="Search metrics" onSearch={setQuery} />
            </>
          }
          emptyState={
            <EmptyState
              icon={query ? 'magnify' : 'chart-timeline-variant'}
              title={query ? 'No matches' : 'No metrics yet'}
              message={
                query
                  ? 'Try another word.'
                  : 'Add a value, import a spreadsheet, or let another system send values with an API key.'
              }
            />
          }
          renderItem={metric => (
            <ListRow
              title={formatMetricName(metric.key)}
              caption={joinCaption(
                metric.isBuiltIn && 'Built in',
                metric.lastDay ? `Newest value: ${formatDay(metric.lastDay)}` : 'No values',
              )}
              leading={
                <IconDisc
                  icon={metric.isBuiltIn ? 'autorenew' : 'chart-timeline-variant'}
                  tone={metric.isBuiltIn ? 'success' : 'accent'}
                />
              }
              hasChevron
              isSelected={metric.id === selectedMetric?.id}
              onPress={() => openDetail(metric)}
            />
          )}
        />
      </SplitLayout>
    </ScreenLayout>
  );
}
