import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {CARD_SHADOW_STYLE} from '../../../../components/primitives/Card';
import IconDisc from '../../../../components/primitives/IconDisc';
import Text from '../../../../components/primitives/Text';

const SHORTCUTS = [
  {routeName: 'SharedDocuments', label: 'Shared with me', icon: 'account-multiple-outline', tone: 'accent'},
  {routeName: 'OfflineDocuments', label: 'Offline', icon: 'cloud-download-outline', tone: 'success'},
] as const;

export default function DocumentShortcuts(): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-3">
      {SHORTCUTS.map(({routeName, label, icon, tone}) => (
        <Pressable
          key={routeName}
          role="button"
          aria-label={label}
          onPress={() => navigation.navigate(routeName)}
          className="min-h-12 flex-1 flex-row items-center gap-2 rounded-xl bg-surface px-2.5 py-2 active:opacity-60"
          style={CARD_SHADOW_STYLE}>
          <IconDisc icon={icon} tone={tone} size={28} />
          <Text variant="rowTitle" className="shrink">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
