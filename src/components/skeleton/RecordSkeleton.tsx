import type {ReactElement} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '../../utils/mergeClasses';
import SkeletonFrame from './SkeletonFrame';

const FIELD_COUNT = 4;

interface RecordSkeletonProps {
  className?: string;
}

/** Shaped like a `RecordCard`. */
export default function RecordSkeleton({className}: RecordSkeletonProps): ReactElement {
  return (
    <SkeletonFrame>
      <View className={mergeClasses('gap-3 rounded-xl bg-surface p-3.5', className)}>
        <View className="h-5 w-1/2 rounded bg-divider" />
        <View className="h-3 w-1/3 rounded bg-divider" />
        <View className="flex-row flex-wrap">
          {Array.from({length: FIELD_COUNT}, (_, index) => (
            <View key={index} className="w-1/2 gap-2 py-2">
              <View className="h-3 w-1/2 rounded bg-divider" />
              <View className="h-3 w-3/4 rounded bg-divider" />
            </View>
          ))}
        </View>
      </View>
    </SkeletonFrame>
  );
}
