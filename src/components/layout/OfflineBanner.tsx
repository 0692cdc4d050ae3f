import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import Icon from '../primitives/Icon';
import Text from '../primitives/Text';

interface OfflineBannerProps {
  note?: string;
}

export default function OfflineBanner({
  note = 'Showing what is saved on this device',
}: OfflineBannerProps): ReactElement | null {
  if (useIsOnline()) {
    return null;
  }
  return (
    <View accessible aria-live="polite" className="flex-row items-center gap-1.5 bg-warning-subtle px-3 py-2">
      <Icon name="cloud-off-outline" size={14} color="warning" />
      <Text variant="caption" className="flex-1 font-semibold text-warning">{`Offline · ${note}`}</Text>
    </View>
  );
}
