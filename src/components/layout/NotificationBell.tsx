import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useUnreadNotificationCount} from '../../hooks/queries/notifications';
import IconButton from '../primitives/IconButton';

export default function NotificationBell(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="bell"
      label={unreadCount > 0 ? `Open notifications, ${unreadCount} unread` : 'Open notifications'}
      color="on-brand"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
