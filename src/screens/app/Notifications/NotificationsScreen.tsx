import {useState, type ReactElement} from 'react';
import {NotificationKind, type Notification} from '../../../api/generated';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import SplitLayout from '../../../components/layout/SplitLayout';
import IconButton from '../../../components/primitives/IconButton';
import IconDisc from '../../../components/primitives/IconDisc';
import SegmentedControl from '../../../components/primitives/SegmentedControl';
import OptionPickerSheet, {type PickerOption} from '../../../components/sheets/OptionPickerSheet';
import EmptyState from '../../../components/states/EmptyState';
import NoFilterMatchesState from '../../../components/states/NoFilterMatchesState';
import NoSelectionState from '../../../components/states/NoSelectionState';
import QueryList from '../../../components/states/QueryList';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../../hooks/queries/notifications';
import {useDetailSelection} from '../../../hooks/useDetailSelection';
import {useOpenTarget} from '../../../hooks/useOpenTarget';
import {openSheet} from '../../../stores/useSheetStore';
import {getNotificationTarget} from '../../../utils/links';
import TargetPane from '../Search/TargetPane';
import {KIND_STYLES} from './kindStyles';
import NotificationRow from './NotificationRow';
import PermissionBanner from './PermissionBanner';

type KindChoice = NotificationKind | 'all';

const STATUS_SEGMENTS = [
  {value: 'all', label: 'All'},
  {value: 'unread', label: 'Unread'},
] as const;

const KIND_OPTIONS: PickerOption<KindChoice>[] = [
  {value: 'all', label: 'Everything', leading: <IconDisc icon="bell-outline" tone="neutral" />},
  ...Object.values(NotificationKind).map(kind => {
    const {label, icon, tone} = KIND_STYLES[kind];
    return {value: kind, label, leading: <IconDisc icon={icon} tone={tone} />};
  }),
];

export default function NotificationsScreen(): ReactElement {
  const [status, setStatus] = useState<'all' | 'unread'>('all');
  const [kindChoice, setKindChoice] = useState<KindChoice>('all');
  const kind = kindChoice === 'all' ? undefined : kindChoice;
  const notificationsQuery = useNotifications({kind, read: status === 'unread' ? false : undefined});
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const openTarget = useOpenTarget();
  const {selection, openDetail, clearSelection} = useDetailSelection<Notification>(notification =>
    openTarget(getNotificationTarget(notification)),
  );

  function openKindPicker(): void {
    openSheet(<OptionPickerSheet title="Filter" options={KIND_OPTIONS} value={kindChoice} onPick={setKindChoice} />);
  }

  const detail = selection ? (
    <TargetPane key={selection.id} target={getNotificationTarget(selection)} onClose={clearSelection} />
  ) : (
    <NoSelectionState icon="bell-outline" noun="notification" />
  );
  return (
    <ScreenLayout
      title="Notifications"
      subtitle={kind && KIND_STYLES[kind].label}
      actions={
        <>
          <IconButton
            icon="check-all"
            label="Mark all as read"
            color="on-brand"
            isDisabled={unreadCount === 0}
            onPress={markAllRead}
          />
          <IconButton
            icon="filter-variant"
            label="Filter"
            color="on-brand"
            hasDot={kind !== undefined}
            onPress={openKindPicker}
          />
        </>
      }>
      <SplitLayout detail={detail}>
        <QueryList
          query={notificationsQuery}
          header={
            <>
              <PermissionBanner />
              <SegmentedControl segments={STATUS_SEGMENTS} value={status} onChange={setStatus} />
            </>
          }
          emptyState={
            kind ? (
              <NoFilterMatchesState onClearFilter={() => setKindChoice('all')} />
            ) : (
              <EmptyState
                icon="bell-check-outline"
                title={status === 'unread' ? 'You are all caught up' : 'No notifications yet'}
                message="Mentions, tasks, approvals, shared documents and events appear here."
              />
            )
          }
          renderItem={notification => (
            <NotificationRow
              notification={notification}
              isSelected={notification.id === selection?.id}
              onOpen={openDetail}
            />
          )}
        />
      </SplitLayout>
    </ScreenLayout>
  );
}
