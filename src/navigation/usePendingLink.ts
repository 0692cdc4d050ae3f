import {useEffect} from 'react';
import {useAppServices} from '../hooks/useAppServices';
import {useOpenTarget} from '../hooks/useOpenTarget';
import {useLinkStore} from '../stores/useLinkStore';
import {useLockStore} from '../stores/useLockStore';
import {removeAllSheets} from '../stores/useSheetStore';

/** Opens a received link as soon as the app is unlocked. Call it from a screen of the signed-in stack. */
export function usePendingLink(): void {
  const {notifications} = useAppServices();
  const openTarget = useOpenTarget();
  const pendingLink = useLinkStore(state => state.pendingLink);
  const isLocked = useLockStore(state => state.isLocked);

  useEffect(() => {
    if (!pendingLink || isLocked) {
      return;
    }
    useLinkStore.setState({pendingLink: null});
    removeAllSheets();
    openTarget(pendingLink.target);
    if (pendingLink.notificationId) {
      notifications.markRead({notificationIds: [pendingLink.notificationId]});
    }
  }, [pendingLink, isLocked, openTarget, notifications]);
}
