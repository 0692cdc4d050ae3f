import {useQueryClient, type QueryClient} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import type {Channel} from '../../../../api/generated';
import {useNativeServices} from '../../../../hooks/useAppServices';
import {findCachedChannel} from '../../../../services/chat/channelCache';
import {THREAD_PAGE_SIZE, type Thread} from '../../../../services/chat/thread';
import {getThreadKey} from '../../../../services/chat/threadCache';
import {useConnectionStore} from '../../../../stores/useConnectionStore';

export interface ThreadPosition {
  /** Counts the moves. Each one starts a new list. */
  revision: number;
  /** Set when the position is too far back for the thread of the newest messages. */
  aroundSequence?: number;
  highlightedSequence?: number;
  /** The read position at opening, if anything was unread. The "New messages" marker follows it. */
  readSequence?: number;
}

function isMessageCached(queryClient: QueryClient, channelId: string, sequence: number): boolean {
  const cachedMessages = queryClient.getQueryData<Thread>(getThreadKey(channelId))?.messages ?? [];
  return cachedMessages.some(message => message.sequence === sequence);
}

function getAroundSequence(queryClient: QueryClient, channelId: string, sequence?: number): number | undefined {
  if (sequence === undefined || !useConnectionStore.getState().isOnline) {
    return undefined;
  }
  const isOnNewestPage = sequence > (findCachedChannel(queryClient, channelId)?.lastSequence ?? 0) - THREAD_PAGE_SIZE;
  return isOnNewestPage || isMessageCached(queryClient, channelId, sequence) ? undefined : sequence;
}

interface ThreadPositionState {
  position: ThreadPosition;
  /** Moves to a message and highlights it. Without `sequence`, moves to the newest. */
  moveToSequence(sequence: number | undefined): void;
}

export function useThreadPosition(channel: Channel, initialSequence: number | undefined): ThreadPositionState {
  const queryClient = useQueryClient();
  const {toast} = useNativeServices();
  const [position, setPosition] = useState((): ThreadPosition => {
    const hasUnread = channel.unreadCount > 0;
    const firstSequence = initialSequence ?? (hasUnread ? channel.readSequence + 1 : undefined);
    return {
      revision: 0,
      aroundSequence: getAroundSequence(queryClient, channel.id, firstSequence),
      highlightedSequence: initialSequence,
      readSequence: hasUnread ? channel.readSequence : undefined,
    };
  });

  const moveToSequence = useCallback(
    (sequence: number | undefined) => {
      const {isOnline} = useConnectionStore.getState();
      if (sequence !== undefined && !isOnline && !isMessageCached(queryClient, channel.id, sequence)) {
        toast.showMessage('That message is not available offline.');
        return;
      }
      const aroundSequence = getAroundSequence(queryClient, channel.id, sequence);
      setPosition(({revision}) => ({revision: revision + 1, aroundSequence, highlightedSequence: sequence}));
    },
    [queryClient, channel.id, toast],
  );
  return {position, moveToSequence};
}
