import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {createLinePath} from './paths';
import {createLinearScale} from './scale';
import {useMeasuredSize} from './useMeasuredSize';

const HEIGHT = 32;
const DOT_RADIUS = 3;

interface SparklineProps {
  values: number[];
  color: string;
}

/** The shape of a series, without axes. Decorative: the figure beside it carries the meaning. */
export default function Sparkline({values, color}: SparklineProps): ReactElement {
  const {width, onLayout} = useMeasuredSize();
  const scaleIndex = createLinearScale([0, values.length - 1], [DOT_RADIUS, width - DOT_RADIUS]);
  const scaleValue = createLinearScale([Math.min(...values), Math.max(...values)], [HEIGHT - DOT_RADIUS, DOT_RADIUS]);
  const points = values.map((value, index) => ({x: scaleIndex(index), y: scaleValue(value)}));
  const lastPoint = points.at(-1);
  return (
    <View aria-hidden onLayout={onLayout} style={{height: HEIGHT}}>
      {width > 0 && points.length > 1 && lastPoint && (
        <Svg width={width} height={HEIGHT}>
          <Path d={createLinePath(points)} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={color} />
        </Svg>
      )}
    </View>
  );
}
