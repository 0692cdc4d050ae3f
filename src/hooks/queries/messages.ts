import {useMutation, useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  addReaction,
  deleteMessage,
  editMessage,
  removeReaction,
  type Channel,
  type Message,
  type MessageChanges,
  type ReactionType,
} from '../../api/generated';
import {getThreadQueryOptions} from '../../services/chat/chatQueries';
import type {Thread} from '../../services/chat/thread';
import {loadThreadPage, type PageDirection} from '../../services/chat/threadCache';
import {useAppServices} from '../useAppServices';
import type {ServerMutation} from './useServerMutation';

export function useThread(channel: Channel, aroundSequence: number | undefined): UseQueryResult<Thread> {
  const query = useQuery(getThreadQueryOptions(channel, aroundSequence));
  const {data: thread, fetchStatus, error, refetch} = query;
  useEffect(() => {
    if (thread && thread.changeSequence < channel.lastChangeSequence && fetchStatus === 'idle' && !error) {
      void refetch();
    }
  }, [thread, channel.lastChangeSequence, fetchStatus, error, refetch]);
  return query;
}

export function useLoadThreadPage(
  channelId: string,
  aroundSequence: number | undefined,
  direction: PageDirection,
): ServerMutation<void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => loadThreadPage(queryClient, channelId, aroundSequence, direction),
    // Waits while offline, and continues after reconnecting.
    networkMode: 'online',
    meta: {isErrorHandled: true},
  });
}

export function useEditMessage(
  onSaved: (message: Message) => void,
): ServerMutation<Message, MessageChanges & {messageId: string}> {
  const {chat} = useAppServices();
  return useMutation({
    mutationFn: ({messageId, ...changes}) => editMessage(messageId, changes),
    onSuccess(message) {
      chat.storeMessage(message);
      onSaved(message);
    },
  });
}

export function useDeleteMessage(): ServerMutation<Message, string> {
  const {chat} = useAppServices();
  return useMutation({
    mutationFn: messageId => deleteMessage(messageId),
    onSuccess: chat.storeMessage,
    meta: {isErrorHandled: true},
  });
}

export function useSetReaction(messageId: string): ServerMutation<Message, {type: ReactionType; isActive: boolean}> {
  const {chat} = useAppServices();
  return useMutation({
    mutationFn: ({type, isActive}) => (isActive ? addReaction(messageId, type) : removeReaction(messageId, type)),
    onSuccess: chat.storeMessage,
  });
}
