import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useOfflineProgressStore} from '../../stores/useOfflineProgressStore';
import ProgressBar from '../primitives/ProgressBar';
import Text from '../primitives/Text';

interface OfflineSaveProgressProps {
  documentId: string;
}

export default function OfflineSaveProgress({documentId}: OfflineSaveProgressProps): ReactElement | null {
  const fraction = useOfflineProgressStore(state => state[documentId]);
  if (fraction === undefined) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-2">
      <ProgressBar fraction={fraction} label="Saving to this device" className="flex-1" />
      <Text variant="caption">{`Saving ${Math.round(fraction * 100)}%`}</Text>
    </View>
  );
}
