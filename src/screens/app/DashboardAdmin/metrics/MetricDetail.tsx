import type {ReactElement} from 'react';
import type {Metric, MetricPoint} from '../../../../api/generated';
import IconButton from '../../../../components/primitives/IconButton';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import EmptyState from '../../../../components/states/EmptyState';
import QueryList from '../../../../components/states/QueryList';
import {useDeleteMetric, useDeleteMetricPoint, useMetricPoints} from '../../../../hooks/queries/metrics';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {formatPointTime} from '../../../../utils/metricDates';
import {formatExactValue} from '../../../../utils/metricValues';
import {joinCaption} from '../../../../utils/text';
import {formatMetricName} from '../builtInMetrics';
import {confirmDeletion} from '../confirmDeletion';
import PointRow from '../PointRow';
import AddValuesButtons from './AddValuesButtons';

interface MetricDetailProps {
  metric: Metric;
  onDeleted: () => void;
}

export default function MetricDetail({metric, onDeleted}: MetricDetailProps): ReactElement {
  const isOnline = useIsOnline();
  const pointsQuery = useMetricPoints(metric);
  const deletePoint = useDeleteMetricPoint(metric.id);
  const deleteMetric = useDeleteMetric(metric.id);

  function confirmMetricDeletion(): void {
    confirmDeletion({
      title: 'Delete this metric?',
      message: `Every value of ${metric.key} is deleted for good, and its widgets become empty.`,
      onConfirm: () => deleteMetric.mutateAsync().then(onDeleted),
    });
  }

  function confirmPointDeletion(point: MetricPoint): void {
    confirmDeletion({
      title: 'Delete this value?',
      message: `${formatExactValue(point.value)} on ${formatPointTime(point)} is removed from every chart.`,
      onConfirm: () => deletePoint.mutateAsync(point),
    });
  }

  function renderDeleteButton(label: string, onPress: () => void): ReactElement | null {
    return metric.isBuiltIn ? null : (
      <IconButton icon="trash-can-outline" label={label} isDisabled={!isOnline} onPress={onPress} />
    );
  }

  return (
    <QueryList
      query={pointsQuery}
      header={
        <>
          <RowGroup>
            <ListRow
              title={formatMetricName(metric.key)}
              isTitleUnabridged
              caption={
                metric.isBuiltIn ? 'Portico keeps this up to date' : "Times are in your organisation's time zone"
              }
              leading={<IconDisc icon="chart-timeline-variant" />}
              accessory={renderDeleteButton('Delete metric', confirmMetricDeletion)}
            />
          </RowGroup>
          {!metric.isBuiltIn && <AddValuesButtons metricKey={metric.key} />}
        </>
      }
      emptyState={
        <EmptyState icon="chart-timeline-variant" title="No values" message="New values appear here, newest first." />
      }
      renderItem={point => (
        <PointRow
          point={point}
          accessory={renderDeleteButton(`Delete the value of ${joinCaption(formatPointTime(point), point.label)}`, () =>
            confirmPointDeletion(point),
          )}
        />
      )}
    />
  );
}
