import type {ReactElement} from 'react';
import type {WidgetSeries} from '../../api/generated';
import {useTheme} from '../../hooks/useTheme';
import {createBucketAxis} from '../../utils/metricDates';
import PieChart, {type PieItem} from '../charts/PieChart';
import TimeChart from '../charts/TimeChart';
import {useSeriesColor} from '../charts/useSeriesColor';
import type {WidgetSettings} from './arrangeWidgets';
import {getRemainderLabel, NO_LABEL} from './widgetLabels';

const MAX_SLICE_COUNT = 8;
const MAX_PIE_DIAMETER = 220;

interface WidgetChartProps {
  widget: WidgetSettings;
  series: WidgetSeries;
  height: number;
}

/** Merges the smallest labels, so that each slice has a colour of its own. */
function toPieItems({points, omittedValue}: WidgetSeries, remainder: Omit<PieItem, 'value'>): PieItem[] {
  const items = points.map(({label, value}) => ({label: label ?? NO_LABEL, value}));
  if (items.length <= MAX_SLICE_COUNT) {
    return items;
  }
  const value = items.slice(MAX_SLICE_COUNT - 1).reduce((total, item) => total + item.value, omittedValue ?? 0);
  return [...items.slice(0, MAX_SLICE_COUNT - 1), {...remainder, value}];
}

/** A KPI is drawn as a line. */
export default function WidgetChart({widget, series, height}: WidgetChartProps): ReactElement {
  const {colors} = useTheme();
  const getColor = useSeriesColor();
  if (widget.type === 'pie') {
    const items = toPieItems(series, {label: getRemainderLabel(widget.aggregation), color: colors['control-outline']});
    return <PieChart items={items} unit={widget.unit} diameter={Math.min(height, MAX_PIE_DIAMETER)} />;
  }
  const bucketAxis = createBucketAxis(series);
  return (
    <TimeChart
      // A selected index would mean another date in another period.
      key={`${series.from} ${series.bucketInterval}`}
      type={widget.type === 'bar' ? 'bar' : 'line'}
      title={widget.title}
      points={series.points.map(({date, value}) => ({bucketIndex: bucketAxis.getBucketIndex(date), value}))}
      bucketAxis={bucketAxis}
      unit={widget.unit}
      color={getColor(0)}
      height={height}
    />
  );
}
