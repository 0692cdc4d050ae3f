import type {ReactElement} from 'react';
import {View} from 'react-native';
import SkeletonFrame from './SkeletonFrame';

const FIELD_COUNT = 3;

export default function FormSkeleton(): ReactElement {
  return (
    <SkeletonFrame>
      <View className="w-full max-w-form gap-6 self-center px-3 py-4">
        {Array.from({length: FIELD_COUNT}, (_, index) => (
          <View key={index} className="gap-2.5">
            <View className="h-3.5 w-1/3 rounded bg-divider" />
            <View className="h-12 rounded-xl bg-divider" />
          </View>
        ))}
      </View>
    </SkeletonFrame>
  );
}
