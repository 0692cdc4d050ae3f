import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Tile from '../components/primitives/Tile';
import BottomSheet from '../components/sheets/BottomSheet';
import {useUnreadNotificationCount} from '../hooks/queries/notifications';
import {useApprovalCount} from '../hooks/queries/purchaseOrders';
import {useCloseSheet} from '../hooks/useCloseSheet';
import {useCurrentUser} from '../hooks/useCurrentUser';

export default function FeatureMenuSheet(): ReactElement {
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const {canAdminister} = useCurrentUser().capabilities;
  const approvalCount = useApprovalCount();
  const unreadCount = useUnreadNotificationCount();

  function openScreen(
    screenName: 'Tasks' | 'Calendar' | 'Approvals' | 'Notifications' | 'Workspaces' | 'Admin' | 'Settings',
  ): void {
    closeSheet();
    navigation.navigate(screenName);
  }

  return (
    <BottomSheet>
      <View className="flex-row flex-wrap">
        <Tile icon="checkbox-marked-circle-outline" label="Tasks" onPress={() => openScreen('Tasks')} />
        <Tile icon="calendar-month-outline" label="Calendar" onPress={() => openScreen('Calendar')} />
        <Tile icon="stamper" label="Approvals" badgeCount={approvalCount} onPress={() => openScreen('Approvals')} />
        <Tile
          icon="bell-outline"
          label="Notifications"
          badgeCount={unreadCount}
          onPress={() => openScreen('Notifications')}
        />
        <Tile icon="account-group-outline" label="Workspaces" onPress={() => openScreen('Workspaces')} />
        {canAdminister && <Tile icon="shield-account-outline" label="Admin" onPress={() => openScreen('Admin')} />}
        <Tile icon="cog-outline" label="Settings" onPress={() => openScreen('Settings')} />
      </View>
    </BottomSheet>
  );
}
