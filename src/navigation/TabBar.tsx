import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IconName} from '../components/primitives/Icon';
import {useUnreadMessageCount} from '../hooks/queries/chat';
import {openSheet} from '../stores/useSheetStore';
import type {TabParams} from '../types/navigation';
import FeatureMenuSheet from './FeatureMenuSheet';
import TabButton from './TabButton';

const TABS: {name: keyof TabParams; icon: IconName; activeIcon: IconName}[] = [
  {name: 'Home', icon: 'home-outline', activeIcon: 'home'},
  {name: 'Dashboards', icon: 'chart-box-outline', activeIcon: 'chart-box'},
  {name: 'Documents', icon: 'folder-outline', activeIcon: 'folder'},
  {name: 'Chat', icon: 'message-text-outline', activeIcon: 'message-text'},
];

export default function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const activeName = state.routes[state.index]?.name;
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface"
      style={{paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right}}>
      {TABS.map(({name, icon, activeIcon}) => (
        <TabButton
          key={name}
          label={name}
          icon={name === activeName ? activeIcon : icon}
          isActive={name === activeName}
          unreadCount={name === 'Chat' ? unreadMessageCount : 0}
          onPress={() => navigation.navigate(name)}
        />
      ))}
      <TabButton
        label="More"
        icon="dots-horizontal-circle-outline"
        isActive={false}
        onPress={() => openSheet(<FeatureMenuSheet />)}
      />
    </View>
  );
}
