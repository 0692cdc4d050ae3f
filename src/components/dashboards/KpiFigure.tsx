import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {WidgetSeries} from '../../api/generated';
import {formatCompactValue, getUnitWord} from '../../utils/metricValues';
import Sparkline from '../charts/Sparkline';
import {useSeriesColor} from '../charts/useSeriesColor';
import Text from '../primitives/Text';
import type {WidgetSettings} from './arrangeWidgets';
import ChangeChip from './ChangeChip';

interface KpiFigureProps {
  widget: WidgetSettings;
  series: WidgetSeries;
  value: number;
}

export default function KpiFigure({widget, series, value}: KpiFigureProps): ReactElement {
  const getColor = useSeriesColor();
  // Neighbouring tiles alternate between the blue and the violet of the series colours.
  const colorIndex = widget.sortIndex % 2 === 0 ? 0 : 3;
  const unitWord = getUnitWord(widget.unit);
  const isUnitInTitle = widget.title.toLowerCase().split(' ').includes(unitWord.toLowerCase());
  return (
    <View className="grow justify-between gap-1 pb-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-1 gap-y-0.5">
        <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1">
          <Text variant="screenTitle">{formatCompactValue(value, widget.unit)}</Text>
          {unitWord !== '' && !isUnitInTitle && (
            <Text variant="caption" className="shrink">
              {unitWord}
            </Text>
          )}
        </View>
        <ChangeChip widget={widget} series={series} />
      </View>
      <Sparkline values={series.points.map(point => point.value)} color={getColor(colorIndex)} />
    </View>
  );
}
