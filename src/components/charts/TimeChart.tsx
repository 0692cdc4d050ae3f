import {useState, type ReactElement} from 'react';
import {AccessibilityInfo, Platform, useWindowDimensions, View, type AccessibilityActionEvent} from 'react-native';
import {GestureDetector, useCompetingGestures, usePanGesture, useTapGesture} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import type {BucketAxis} from '../../utils/metricDates';
import {formatValue} from '../../utils/metricValues';
import BarMarks from './BarMarks';
import ChartAxes from './ChartAxes';
import ChartTooltip from './ChartTooltip';
import LineMarks from './LineMarks';
import {computePlotLayout, type ChartPoint, type PlotOptions} from './plotLayout';
import {findNearestPoint} from './scale';
import {useMeasuredSize} from './useMeasuredSize';

const LABEL_FONT_SIZE = 12;
// Larger labels would leave no room for the plot. The tooltip and the table scale fully.
const MAX_LABEL_FONT_SCALE = 1.4;
const TOUCH_SLOP = 8;
// VoiceOver also lists these in its actions rotor, by `name` unless they have a `label`.
const ADJUSTABLE_ACTIONS = [
  {name: 'increment', label: 'Next value'},
  {name: 'decrement', label: 'Previous value'},
];

interface TimeChartProps extends Pick<PlotOptions, 'type' | 'points' | 'unit' | 'height'> {
  title: string;
  bucketAxis: BucketAxis;
  color: string;
}

/** A line or bar chart. A tap, a sideways drag or a screen reader's swipe selects a point. */
export default function TimeChart({title, bucketAxis, color, ...plotOptions}: TimeChartProps): ReactElement {
  const {type, unit, height} = plotOptions;
  const {width, onLayout} = useMeasuredSize();
  const fontSize = LABEL_FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const layout = computePlotLayout({...plotOptions, bucketCount: bucketAxis.bucketCount, width, fontSize});
  const [selectedBucketIndex, setSelectedBucketIndex] = useState<number>();
  const selectedPoint = layout.points.find(point => point.bucketIndex === selectedBucketIndex);
  const announcedPoint = selectedPoint ?? layout.points.at(-1);
  const findBucketIndex = (x: number): number | undefined => findNearestPoint(layout.points, x)?.bucketIndex;

  // A vertical movement fails both gestures, which leaves it to the page's scroll view.
  const panGesture = usePanGesture({
    testID: 'chart-pan',
    runOnJS: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onUpdate: ({x}) => setSelectedBucketIndex(findBucketIndex(x)),
  });
  const tapGesture = useTapGesture({
    testID: 'chart-tap',
    runOnJS: true,
    maxDistance: TOUCH_SLOP,
    onActivate: ({x}) =>
      setSelectedBucketIndex(findBucketIndex(x) === selectedBucketIndex ? undefined : findBucketIndex(x)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  function describePoint({value, bucketIndex}: ChartPoint): string {
    return `${formatValue(value, unit)}, ${bucketAxis.formatBucket(bucketIndex)}`;
  }

  function moveSelection({nativeEvent}: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextPoint = layout.points[layout.points.findIndex(point => point === announcedPoint) + offset];
    if (!nextPoint) {
      return;
    }
    setSelectedBucketIndex(nextPoint.bucketIndex);
    // TalkBack reads `aria-valuetext` when it changes. VoiceOver reads it after the swipe, which can precede the render.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(describePoint(nextPoint));
    }
  }

  const Marks = type === 'bar' ? BarMarks : LineMarks;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`${title}, ${type} chart`}
        aria-valuetext={announcedPoint && describePoint(announcedPoint)}
        accessibilityActions={ADJUSTABLE_ACTIONS}
        onAccessibilityAction={moveSelection}
        onLayout={onLayout}
        style={{height}}>
        {width > 0 && (
          <Svg width={width} height={height} aria-hidden>
            <ChartAxes layout={layout} bucketAxis={bucketAxis} fontSize={fontSize} />
            <Marks layout={layout} color={color} selectedPoint={selectedPoint} />
          </Svg>
        )}
        {selectedPoint && (
          <ChartTooltip
            anchor={selectedPoint}
            chartWidth={width}
            valueLabel={formatValue(selectedPoint.value, unit)}
            dateLabel={bucketAxis.formatBucket(selectedPoint.bucketIndex)}
          />
        )}
      </View>
    </GestureDetector>
  );
}
