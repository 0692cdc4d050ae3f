import {useQueryClient, type QueryClient} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import type {Channel} from '../../../../api/generated';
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

function getAroundSequence(queryClient: QueryClient, channelId: string, sequence?: number): number | undefined {
  if (sequence === undefined || !useConnectionStore.getState().isOnline) {
    return undefined;
  }
  const cachedMessages = queryClient.getQueryData<Thread>(getThreadKey(channelId))?.messages ?? [];
  const isOnNewestPage = sequence > (findCachedChannel(queryClient, channelId)?.lastSequence ?? 0) - THREAD_PAGE_SIZE;
  return isOnNewestPage || cachedMessages.some(message => message.sequence === sequence) ? undefined : sequence;
}

interface ThreadPositionState {
  position: ThreadPosition;
  /** Moves to a message and highlights it. Without `sequence`, moves to the newest. */
  moveToSequence(sequence: number | undefined): void;
}

export function useThreadPosition(channel: Channel, initialSequence: number | undefined): ThreadPositionState {
  const queryClient = useQueryClient();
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
      const aroundSequence = getAroundSequence(queryClient, channel.id, sequence);
      setPosition(({revision}) => ({revision: revision + 1, aroundSequence, highlightedSequence: sequence}));
    },
    [queryClient, channel.id],
  );
  return {position, moveToSequence};
}
