import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {Notification} from '../../../api/generated';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import Text from '../../../components/primitives/Text';
import {useAppServices} from '../../../hooks/useAppServices';
import {formatDayAndTime} from '../../../utils/dates';
import {describeNotification} from '../../../utils/notificationLabels';
import {KIND_STYLES} from './kindStyles';

interface NotificationRowProps {
  notification: Notification;
  isSelected: boolean;
  onOpen: (notification: Notification) => void;
}

export default function NotificationRow({notification, isSelected, onOpen}: NotificationRowProps): ReactElement {
  const {notifications} = useAppServices();
  const {id, kind, read, createdAt} = notification;
  const {title, body} = describeNotification(notification);
  const {icon, tone} = KIND_STYLES[kind];

  function markRead(): void {
    if (!read) {
      notifications.markRead({notificationIds: [id]});
    }
  }

  function openNotification(): void {
    markRead();
    onOpen(notification);
  }

  return (
    <ListRow
      title={title}
      isTitleUnabridged
      leading={<IconDisc icon={icon} tone={read ? 'neutral' : tone} />}
      isSelected={isSelected}
      onPress={openNotification}
      accessory={
        read ? (
          // Reserves the button's width, so that the title does not rewrap and move the rows below.
          <View className="w-12" />
        ) : (
          <Pressable
            role="button"
            aria-label={`Mark as read: ${title}`}
            onPress={markRead}
            className="min-h-12 w-12 items-center justify-center self-stretch active:opacity-60">
            <View className="h-2.5 w-2.5 rounded-full bg-selection" />
          </Pressable>
        )
      }>
      <Text numberOfLines={2} className={read ? 'text-foreground-muted' : undefined}>
        {body}
      </Text>
      <Text variant="caption">{formatDayAndTime(createdAt)}</Text>
    </ListRow>
  );
}
