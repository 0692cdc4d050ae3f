import type {ReactElement} from 'react';
import {View} from 'react-native';
import Text from '../primitives/Text';
import FigureText from './FigureText';
import type {Coordinates} from './paths';
import {useMeasuredSize} from './useMeasuredSize';

const ANCHOR_GAP = 10;

interface ChartTooltipProps {
  anchor: Coordinates;
  chartWidth: number;
  valueLabel: string;
  dateLabel: string;
}

/** Stands above and beside `anchor`, on the side with more room, so that the finger does not cover it. */
export default function ChartTooltip({anchor, chartWidth, valueLabel, dateLabel}: ChartTooltipProps): ReactElement {
  const {width, height, onLayout} = useMeasuredSize();
  const isOnLeft = anchor.x > chartWidth / 2;
  // A tooltip that is wider than its side extends past `anchor`, so that its value stays on one line.
  const inset = Math.min((isOnLeft ? chartWidth - anchor.x : anchor.x) + ANCHOR_GAP, chartWidth - width);
  return (
    <View
      onLayout={onLayout}
      className="absolute rounded-lg bg-tooltip px-2.5 py-1"
      style={{
        [isOnLeft ? 'right' : 'left']: 0,
        top: Math.max(0, anchor.y - height - 2),
        maxWidth: chartWidth,
        transform: [{translateX: isOnLeft ? -inset : inset}],
        pointerEvents: 'none',
      }}>
      <FigureText className="font-bold text-on-brand">{valueLabel}</FigureText>
      <Text variant="caption" className="text-on-brand-muted">
        {dateLabel}
      </Text>
    </View>
  );
}
