import {useNavigation, useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useUnsentChangeCount} from '../../hooks/useOutboxEntries';
import {mergeClasses} from '../../utils/mergeClasses';
import Icon from '../primitives/Icon';
import Text from '../primitives/Text';

const BANNER_CLASSES = 'flex-row items-center gap-1.5 bg-warning-subtle px-3 py-2';
const ROUTES_THAT_SHOW_UNSENT_CHANGES = ['Home', 'UnsentChanges'];

interface OfflineBannerProps {
  note?: string;
}

export default function OfflineBanner({note = 'Saved data only'}: OfflineBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const route = useRoute();
  const unsentChangeCount = useUnsentChangeCount();
  const isLargeText = useIsLargeText();
  if (useIsOnline()) {
    return null;
  }

  const hasCount = unsentChangeCount > 0 && !ROUTES_THAT_SHOW_UNSENT_CHANGES.includes(route.name);
  const status = (
    <>
      <Icon name="cloud-off-outline" size={14} color="warning" />
      <Text variant="caption" className="flex-1 font-semibold text-warning">
        {hasCount && isLargeText ? 'Offline' : `Offline · ${note}`}
      </Text>
    </>
  );
  if (!hasCount) {
    return (
      <View accessible aria-live="polite" className={BANNER_CLASSES}>
        {status}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('UnsentChanges')}
      className={mergeClasses(BANNER_CLASSES, 'min-h-12 pr-2 active:opacity-70')}>
      {status}
      <View className="flex-row items-center">
        <Text variant="caption" className="font-bold text-warning">{`${unsentChangeCount} unsent`}</Text>
        <Icon name="chevron-right" size={16} color="warning" />
      </View>
    </Pressable>
  );
}
