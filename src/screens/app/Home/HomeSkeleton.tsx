import type {ReactElement} from 'react';
import {View} from 'react-native';
import SkeletonFrame from '../../../components/skeleton/SkeletonFrame';

export default function HomeSkeleton(): ReactElement {
  return (
    <SkeletonFrame>
      <View className="gap-3">
        <View className="flex-row rounded-xl bg-surface p-3.5">
          {Array.from({length: 3}, (_, index) => (
            <View key={index} className="flex-1 items-center gap-2">
              <View className="h-9 w-9 rounded-full bg-divider" />
              <View className="h-4 w-6 rounded bg-divider" />
              <View className="h-2.5 w-2/3 rounded bg-divider" />
            </View>
          ))}
        </View>
        <View className="my-1 h-4 w-20 rounded bg-divider" />
        <View className="flex-row gap-3">
          <View className="h-28 flex-1 rounded-xl bg-divider" />
          <View className="h-28 flex-1 rounded-xl bg-divider" />
        </View>
        <View className="my-1 h-4 w-44 rounded bg-divider" />
        <View className="h-44 rounded-xl bg-divider" />
      </View>
    </SkeletonFrame>
  );
}
