import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {Home} from '../../../api/generated';
import Card from '../../../components/primitives/Card';
import {useUnreadMessageCount} from '../../../hooks/queries/chat';
import type {DueTasks} from '../../../hooks/queries/home';
import {useUnreadNotificationCount} from '../../../hooks/queries/notifications';
import {useApprovalCount} from '../../../hooks/queries/purchaseOrders';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useOpenTab} from '../../../hooks/useOpenTab';
import CountButton from './CountButton';

interface CountStripProps {
  home: Home;
  dueTasks: DueTasks;
}

/** Reads the same hooks as the tab, bell and menu badges, so that they always agree. */
export default function CountStrip({home, dueTasks}: CountStripProps): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {canDecideOrders} = useCurrentUser().capabilities;
  const messageCount = useUnreadMessageCount(home.unreadMessageCount);
  const approvalCount = useApprovalCount(home.approvalCount);
  const notificationCount = useUnreadNotificationCount(home.unreadNotificationCount);

  return (
    <Card className="flex-row px-1.5 py-0">
      <CountButton
        icon="message-text"
        tone="accent"
        label="Unread messages"
        count={messageCount}
        onPress={() => openTab('Chat')}
      />
      {canDecideOrders ? (
        <CountButton
          icon="stamper"
          tone="warning"
          label="To approve"
          count={approvalCount}
          onPress={() => navigation.navigate('Approvals')}
        />
      ) : (
        <CountButton
          icon="checkbox-marked-circle"
          tone="warning"
          label="Tasks due"
          count={dueTasks.items.length}
          isLowerBound={dueTasks.hasMore}
          onPress={() => navigation.navigate('Tasks')}
        />
      )}
      <CountButton
        icon="bell"
        tone="success"
        label="Notifications"
        count={notificationCount}
        onPress={() => navigation.navigate('Notifications')}
      />
    </Card>
  );
}
