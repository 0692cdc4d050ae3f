import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {Widget, WidgetSeries} from '../../../api/generated';
import FigureText from '../../../components/charts/FigureText';
import ChangeChip from '../../../components/dashboards/ChangeChip';
import SeriesFallback from '../../../components/dashboards/SeriesFallback';
import TargetProgress from '../../../components/dashboards/TargetProgress';
import WidgetCaption from '../../../components/dashboards/WidgetCaption';
import WidgetChart from '../../../components/dashboards/WidgetChart';
import {AGGREGATION_LABELS} from '../../../components/dashboards/widgetLabels';
import Card from '../../../components/primitives/Card';
import Text from '../../../components/primitives/Text';
import {getVisibleData, type QueryState} from '../../../components/states/queryData';
import {formatValue} from '../../../utils/metricValues';

const CHART_HEIGHT = 280;
// At the larger font size, a longer figure would wrap within its digits on a small phone.
const MAX_LARGE_FIGURE_LENGTH = 20;

interface WidgetSummaryCardProps {
  widget: Widget;
  query: QueryState<WidgetSeries>;
}

export default function WidgetSummaryCard({widget, query}: WidgetSummaryCardProps): ReactElement {
  const series = getVisibleData(query);
  const {fontScale} = useWindowDimensions();

  function renderFigure(figure: string): ReactElement {
    const isLong = figure.length * fontScale > MAX_LARGE_FIGURE_LENGTH;
    return <FigureText className={isLong ? 'font-bold text-base' : 'font-bold text-2xl'}>{figure}</FigureText>;
  }

  return (
    <Card className="gap-3">
      {series && series.currentValue !== null ? (
        <>
          <View>
            <Text variant="caption">{AGGREGATION_LABELS[widget.aggregation]}</Text>
            <View className="flex-row flex-wrap items-center gap-x-3">
              {renderFigure(formatValue(series.currentValue, widget.unit))}
              <ChangeChip widget={widget} series={series} />
            </View>
            {series.previousValue !== null && (
              <FigureText variant="caption">{`Previous period: ${formatValue(series.previousValue, widget.unit)}`}</FigureText>
            )}
          </View>
          {widget.type === 'kpi' && <TargetProgress widget={widget} value={series.currentValue} />}
          {series.points.length > 0 && <WidgetChart widget={widget} series={series} height={CHART_HEIGHT} />}
        </>
      ) : (
        <SeriesFallback query={query} shape={widget.type === 'pie' ? 'pie' : 'timeChart'} height={CHART_HEIGHT} />
      )}
      <WidgetCaption series={series} />
    </Card>
  );
}
