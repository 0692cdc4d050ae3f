import type {ReactElement} from 'react';
import {View} from 'react-native';
import SkeletonFrame from './SkeletonFrame';

interface RowsSkeletonProps {
  rowCount?: number;
}

export default function RowsSkeleton({rowCount = 5}: RowsSkeletonProps): ReactElement {
  return (
    <SkeletonFrame>
      <View className="gap-5 rounded-xl bg-surface p-3.5">
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <View className="h-9 w-9 rounded-full bg-divider" />
            <View className="flex-1 gap-2">
              <View className="h-3 w-2/3 rounded bg-divider" />
              <View className="h-2.5 w-1/3 rounded bg-divider" />
            </View>
          </View>
        ))}
      </View>
    </SkeletonFrame>
  );
}
