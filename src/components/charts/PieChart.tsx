import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import Svg, {Circle, Path} from 'react-native-svg';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useTheme} from '../../hooks/useTheme';
import {mergeClasses} from '../../utils/mergeClasses';
import {formatPercentage, formatValue} from '../../utils/metricValues';
import Text from '../primitives/Text';
import FigureText from './FigureText';
import {addSliceAngles, createSlicePath, getPointAngle} from './paths';
import {useSeriesColor} from './useSeriesColor';

// A longer label or value does not fit beside the pie on a phone, so its legend is made wide enough to wrap below.
const MAX_SIDE_LABEL_LENGTH = 24;
const MAX_SIDE_VALUE_LENGTH = 14;

export interface PieItem {
  label: string;
  value: number;
  /** Defaults to the series colour of the item's index. */
  color?: string;
}

interface PieChartProps {
  items: PieItem[];
  unit: string;
  diameter: number;
}

function needsWideLegend({label, value}: PieItem, unit: string): boolean {
  const [figure = ''] = formatValue(value, unit).split(' ');
  return label.length > MAX_SIDE_LABEL_LENGTH || figure.length > MAX_SIDE_VALUE_LENGTH;
}

/** A tap on a slice shows its value. A negative value has no slice, so the legend gives it in place of a share. */
export default function PieChart({items, unit, diameter}: PieChartProps): ReactElement {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const radius = diameter / 2;
  const getColor = useSeriesColor();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const isLegendWide = isLargeText || items.some(item => needsWideLegend(item, unit));
  const slices = addSliceAngles(items.map((item, index) => ({color: getColor(index), ...item})));
  const selectedSlice = slices.find(slice => slice.label === selectedLabel);

  const tapGesture = useTapGesture({
    testID: 'pie-tap',
    runOnJS: true,
    onActivate: point => {
      const angle = getPointAngle(point, radius);
      const tappedSlice = slices.find(slice => angle < slice.end);
      setSelectedLabel(tappedSlice === selectedSlice ? undefined : tappedSlice?.label);
    },
  });

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-3">
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View aria-hidden collapsable={false}>
          <Svg width={diameter} height={diameter}>
            <Circle cx={radius} cy={radius} r={radius} fill={colors['surface-muted']} />
            {slices.map((slice, index) => (
              <Path
                key={index}
                d={createSlicePath(slice, radius)}
                fill={slice.color}
                fillOpacity={selectedSlice && slice !== selectedSlice ? 0.3 : 1}
              />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      <View className={mergeClasses('max-w-form flex-1 gap-2', isLegendWide ? 'min-w-64' : 'min-w-40')}>
        {slices.map((slice, index) => {
          const valueLabel = formatValue(slice.value, unit);
          const shareLabel = formatPercentage(slice.end - slice.start);
          const hasShare = slice.value > 0;
          return (
            <View
              key={index}
              accessible
              aria-label={`${slice.label}, ${valueLabel}${hasShare ? `, ${shareLabel}` : ''}`}>
              <View className="flex-row items-center gap-2">
                <View className="h-2.5 w-2.5 rounded-full" style={{backgroundColor: slice.color}} />
                <Text numberOfLines={isLargeText ? 4 : 2} className="flex-1">
                  {slice.label}
                </Text>
                {hasShare && <Text className="font-bold">{shareLabel}</Text>}
              </View>
              {(slice === selectedSlice || !hasShare) && (
                <FigureText className="ml-[18px] font-bold">{valueLabel}</FigureText>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}
