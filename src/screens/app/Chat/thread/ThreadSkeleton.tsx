import type {ReactElement} from 'react';
import {View} from 'react-native';
import SkeletonFrame from '../../../../components/skeleton/SkeletonFrame';

export default function ThreadSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end p-3">
      <SkeletonFrame>
        {['h-16 w-2/3', 'h-20 w-3/5'].map(sizeClasses => (
          <View key={sizeClasses} className="gap-3 pt-3">
            <View className="flex-row gap-2">
              <View className="h-9 w-9 rounded-full bg-divider" />
              <View className={`rounded-xl bg-divider ${sizeClasses}`} />
            </View>
            <View className="h-14 w-1/2 self-end rounded-xl bg-divider" />
          </View>
        ))}
      </SkeletonFrame>
    </View>
  );
}
