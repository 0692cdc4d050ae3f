import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {mergeClasses} from '../../utils/mergeClasses';
import Card from './Card';
import Text from './Text';

const SLIDE_DURATION_MS = 160;

interface Segment<Value extends string> {
  value: Value;
  label: string;
  /** Spells out an abbreviated `label`. */
  accessibilityLabel?: string;
  /** The segment's share of the width. Defaults to 1. */
  weight?: number;
}

function sumWeights(segments: readonly Segment<string>[]): number {
  return segments.reduce((sum, {weight = 1}) => sum + weight, 0);
}

interface SegmentedControlProps<Value extends string> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** With large text the segments are as wide as their labels and wrap, so the selected one draws its own pill. */
export default function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  const selectedIndex = segments.findIndex(segment => segment.value === value);
  const percentPerWeight = 100 / sumWeights(segments);
  const widthPercent = percentPerWeight * (segments[selectedIndex]?.weight ?? 1);
  const leftPercent = percentPerWeight * sumWeights(segments.slice(0, selectedIndex));
  const pillStyle = useAnimatedStyle(
    () => ({left: withTiming(`${leftPercent}%` as const, {duration: SLIDE_DURATION_MS})}),
    [leftPercent],
  );
  return (
    <Card className={isLargeText ? 'p-1.5' : 'px-1.5 py-0'}>
      <View role="tablist" className={mergeClasses('flex-row', isLargeText && 'flex-wrap')}>
        {!isLargeText && (
          <Animated.View style={[{position: 'absolute', top: 6, bottom: 6, width: `${widthPercent}%`}, pillStyle]}>
            <View className="flex-1 rounded-xl bg-selection" />
          </Animated.View>
        )}
        {segments.map(segment => (
          <Pressable
            key={segment.value}
            role="tab"
            aria-label={segment.accessibilityLabel}
            aria-selected={segment.value === value}
            onPress={() => onChange(segment.value)}
            style={isLargeText ? {flexGrow: 1} : {flex: segment.weight ?? 1}}
            className={mergeClasses(
              'min-h-12 max-w-full items-center justify-center rounded-xl p-1 active:opacity-70',
              isLargeText && 'px-2',
              isLargeText && segment.value === value ? 'bg-selection' : 'bg-selection/0',
            )}>
            <Text
              variant="rowTitle"
              className={segment.value === value ? 'text-center text-on-brand' : 'text-center text-foreground-muted'}>
              {segment.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
