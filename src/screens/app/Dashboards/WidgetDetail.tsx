import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {RangeName, Widget, WidgetSeries} from '../../../api/generated';
import FigureText from '../../../components/charts/FigureText';
import {getRemainderLabel, NO_LABEL} from '../../../components/dashboards/widgetLabels';
import RangeControl from '../../../components/dashboards/RangeControl';
import SectionTitle from '../../../components/primitives/SectionTitle';
import Text from '../../../components/primitives/Text';
import {getVisibleData} from '../../../components/states/queryData';
import QueryList from '../../../components/states/QueryList';
import {useWidgetSeries} from '../../../hooks/queries/dashboards';
import {createBucketAxis} from '../../../utils/metricDates';
import {formatValue} from '../../../utils/metricValues';
import WidgetSummaryCard from './WidgetSummaryCard';

interface TableRow {
  id: string;
  label: string;
  value: number;
}

interface WidgetDetailProps {
  widget: Widget;
  range: RangeName;
  onRangeChange: (range: RangeName) => void;
}

/** A pie's largest label comes first, and a time series' newest bucket. */
function toTableRows(series: WidgetSeries, {type, aggregation}: Widget): TableRow[] {
  if (type === 'pie') {
    const rows = series.points.map(({label, value}, index) => ({id: String(index), label: label ?? NO_LABEL, value}));
    return series.omittedValue === null
      ? rows
      : [...rows, {id: 'omitted', label: getRemainderLabel(aggregation), value: series.omittedValue}];
  }
  const {formatBucket, getBucketIndex} = createBucketAxis(series);
  return series.points.map(({date, value}) => ({id: date, label: formatBucket(getBucketIndex(date)), value})).reverse();
}

export default function WidgetDetail({widget, range, onRangeChange}: WidgetDetailProps): ReactElement {
  const seriesQuery = useWidgetSeries(widget, range);
  const series = getVisibleData(seriesQuery);
  const isPie = widget.type === 'pie';
  const rows = useMemo(() => (series ? toTableRows(series, widget) : []), [series, widget]);
  return (
    <QueryList
      // The card in the header shows the loading, error and empty states.
      query={{data: rows, error: null, refetch: seriesQuery.refetch}}
      emptyState={null}
      header={
        <>
          <RangeControl value={range} onChange={onRangeChange} />
          <WidgetSummaryCard widget={widget} query={seriesQuery} />
          {rows.length > 0 && <SectionTitle>{`By ${isPie ? 'label' : series?.bucketInterval}`}</SectionTitle>}
        </>
      }
      renderItem={({label, value}) => (
        <View accessible role="row" className="flex-row flex-wrap gap-x-3 p-3.5">
          <Text className="max-w-full">{label}</Text>
          <FigureText className="ml-auto max-w-full text-right font-bold">{formatValue(value, widget.unit)}</FigureText>
        </View>
      )}
    />
  );
}
