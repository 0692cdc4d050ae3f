import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import SearchField from '../../../components/forms/SearchField';
import ChoiceRow from '../../../components/primitives/ChoiceRow';
import BottomSheet from '../../../components/sheets/BottomSheet';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import {useCloseSheet} from '../../../hooks/useCloseSheet';
import {findBuiltInMetric, formatMetricName, isWritableKey, matchMetricName, TASK_METRICS} from './builtInMetrics';
import {useMetricSearch} from './useMetricSearch';

export interface MetricPickerSheetProps {
  metricKey: string;
  /** Built-in metrics can be shown, but not written to. */
  includesBuiltIn?: boolean;
  onPick: (metricKey: string) => void;
}

/** Offers the task metrics before they have points, and after all matches the typed text as a new metric. */
function listOptions(storedKeys: string[], query: string, includesBuiltIn: boolean): {id: string; caption?: string}[] {
  const taskKeys = [...TASK_METRICS.keys()].filter(key => matchMetricName(key, query));
  const options = [...new Set([...storedKeys, ...taskKeys])]
    .filter(key => includesBuiltIn || !findBuiltInMetric(key))
    .map(key => ({id: key, caption: findBuiltInMetric(key) && 'Built in'}));
  const isNewKey = isWritableKey(query) && !storedKeys.includes(query);
  return isNewKey ? [...options, {id: query, caption: 'New metric'}] : options;
}

export default function MetricPickerSheet({
  metricKey,
  includesBuiltIn = false,
  onPick,
}: MetricPickerSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');
  const metricsQuery = useMetricSearch(query);
  const storedKeys = metricsQuery.data?.map(metric => metric.key);
  return (
    <BottomSheet title="Metric" hasList>
      <View className="px-3">
        <SearchField label="Search, or name a new metric" onSearch={setQuery} />
      </View>
      <QueryList
        query={{...metricsQuery, data: storedKeys && listOptions(storedKeys, query, includesBuiltIn)}}
        emptyState={
          <EmptyState
            icon="chart-timeline-variant"
            title="Name a new metric"
            message="Type a name above, such as revenue."
          />
        }
        renderItem={({id, caption}) => (
          <ChoiceRow
            role="radio"
            title={formatMetricName(id)}
            caption={caption}
            isChecked={id === metricKey}
            onPress={() => {
              closeSheet();
              onPick(id);
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
