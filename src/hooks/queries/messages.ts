import {useMutation, useQuery, useQueryClient, type UseQueryOptions, type UseQueryResult} from '@tanstack/react-query';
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
import {syncThread, type Thread} from '../../services/chat/thread';
import {getThreadKey, loadThreadPage, type PageDirection} from '../../services/chat/threadCache';
import {useAppServices} from '../useAppServices';
import type {ServerMutation} from './useServerMutation';

/** The channel's newest messages, or those around `aroundSequence`. A refetch asks only for what has changed. */
export function getThreadQueryOptions(channel: Channel, aroundSequence?: number): UseQueryOptions<Thread> {
  return {
    queryKey: getThreadKey(channel.id, aroundSequence),
    queryFn: ({client, queryKey}) => syncThread(channel, aroundSequence, () => client.getQueryData(queryKey)),
    // Merging already keeps unchanged messages, and a deep comparison of a long thread is slow.
    structuralSharing: false,
    ...(aroundSequence !== undefined && {gcTime: 0, meta: {isTransient: true}}),
  };
}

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
