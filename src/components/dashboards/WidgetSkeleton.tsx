import type {ReactElement} from 'react';
import {View} from 'react-native';
import SkeletonFrame from '../skeleton/SkeletonFrame';
import type {WidgetShape} from './arrangeWidgets';

const BAR_HEIGHT_PERCENTS = [45, 65, 55, 80, 60, 90, 75];

const SHAPE_BLOCKS: Record<WidgetShape, ReactElement> = {
  tile: (
    <View className="flex-1 gap-2">
      <View className="h-6 w-1/2 rounded bg-divider" />
      <View className="flex-1 rounded bg-divider" />
    </View>
  ),
  progress: <View className="h-2.5 rounded-full bg-divider" />,
  pie: (
    <View className="flex-row items-center gap-5">
      <View className="h-[120px] w-[120px] rounded-full bg-divider" />
      <View className="flex-1 gap-4">
        <View className="h-3 rounded bg-divider" />
        <View className="h-3 rounded bg-divider" />
        <View className="h-3 w-2/3 rounded bg-divider" />
      </View>
    </View>
  ),
  timeChart: (
    <View className="flex-1 flex-row items-end gap-3">
      {BAR_HEIGHT_PERCENTS.map(percent => (
        <View key={percent} className="flex-1 rounded bg-divider" style={{height: `${percent}%`}} />
      ))}
    </View>
  ),
};

interface WidgetSkeletonProps {
  shape: WidgetShape;
  height: number;
}

export default function WidgetSkeleton({shape, height}: WidgetSkeletonProps): ReactElement {
  return (
    <SkeletonFrame>
      <View className="justify-center" style={{height}}>
        {SHAPE_BLOCKS[shape]}
      </View>
    </SkeletonFrame>
  );
}
