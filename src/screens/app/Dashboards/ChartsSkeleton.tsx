import type {ReactElement} from 'react';
import {View} from 'react-native';
import SkeletonFrame from '../../../components/skeleton/SkeletonFrame';

interface ChartsSkeletonProps {
  hasTiles?: boolean;
}

/** The range control above a chart. */
export default function ChartsSkeleton({hasTiles = false}: ChartsSkeletonProps): ReactElement {
  return (
    <SkeletonFrame>
      <View className="gap-3 p-3">
        <View className="h-12 rounded-xl bg-divider" />
        {hasTiles && (
          <View className="flex-row gap-3">
            <View className="h-32 flex-1 rounded-xl bg-divider" />
            <View className="h-32 flex-1 rounded-xl bg-divider" />
          </View>
        )}
        <View className="h-60 rounded-xl bg-divider" />
      </View>
    </SkeletonFrame>
  );
}
