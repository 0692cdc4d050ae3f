import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Channel} from '../../../../api/generated';
import {useAppServices} from '../../../../hooks/useAppServices';
import {useIsAppActive} from '../../../../hooks/useIsAppActive';
import {getFirstSequence, getLastSequence, type Thread} from '../../../../services/chat/thread';
import {useLockStore} from '../../../../stores/useLockStore';
import {useVisibleChannelStore} from '../../../../stores/useVisibleChannelStore';

/** Between a missed event and its catch-up, a thread lacks messages that the user therefore has not seen. */
function hasGap(thread: Thread): boolean {
  return thread.messages.length <= getLastSequence(thread) - getFirstSequence(thread);
}

/** Marks the loaded messages as read for as long as the user can see the thread. */
export function useReadTracking({id: channelId, readSequence, unreadCount}: Channel, thread: Thread | undefined): void {
  const {chat} = useAppServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isLocked = useLockStore(state => state.isLocked);
  const isVisible = isFocused && isAppActive && !isLocked;
  const sequence = thread && !hasGap(thread) ? getLastSequence(thread) : 0;

  useEffect(() => {
    if (isVisible && unreadCount > 0 && sequence > readSequence) {
      chat.markChannelRead({channelId, sequence});
    }
  }, [chat, channelId, isVisible, unreadCount, sequence, readSequence]);

  useEffect(() => {
    if (isVisible) {
      useVisibleChannelStore.setState({channelId});
      return () => useVisibleChannelStore.setState({channelId: null});
    }
  }, [channelId, isVisible]);
}
