import {queryOptions, useInfiniteQuery, useQuery, type QueryClient, type UseQueryResult} from '@tanstack/react-query';
import {
  addChannelMember,
  createChannel,
  listChannelMembers,
  listChannels,
  openDirectChannel,
  removeChannelMember,
  renameChannel,
  type Channel,
  type NewChannel,
  type User,
} from '../../api/generated';
import {MAX_PAGE_SIZE} from '../../config/limits';
import {applyReadPosition, CHANNEL_LIST_KEY} from '../../services/chat/channelCache';
import {READ_POSITION_KIND} from '../../services/chat/outboxKinds';
import {listOutboxEntries} from '../../services/outbox/entries';
import {createPagedQueryOptions, fetchAllPages, type PagedQuery, type PagedQueryOptions} from './paging';
import {useServerMutation, type ServerMutation} from './useServerMutation';

/** Removes the cached messages and members of the channels to which the user no longer belongs. */
function removeFormerChannels(queryClient: QueryClient, channels: Channel[]): void {
  const channelIds = new Set(channels.map(channel => channel.id));
  queryClient.removeQueries({
    queryKey: ['channel'],
    predicate: ({queryKey: [, , channelId]}) => typeof channelId === 'string' && !channelIds.has(channelId),
  });
}

export const channelsQueryOptions = queryOptions({
  queryKey: CHANNEL_LIST_KEY,
  async queryFn({client}) {
    const channels = await fetchAllPages(listChannels);
    removeFormerChannels(client, channels);
    const unsentPositions = listOutboxEntries(READ_POSITION_KIND).map(entry => entry.payload);
    return channels.map(channel => unsentPositions.reduce(applyReadPosition, channel));
  },
});

/** The user's channels and direct messages, most recently active first. */
export function useChannels(): UseQueryResult<Channel[]> {
  return useQuery(channelsQueryOptions);
}

/** `data` is null when the user is not a member. */
export function useChannel(channelId: string): UseQueryResult<Channel | null> {
  const findChannel = (channels?: Channel[]): Channel | null => channels?.find(({id}) => id === channelId) ?? null;
  return useQuery({
    ...channelsQueryOptions,
    select: findChannel,
    refetchOnMount: query => (findChannel(query.state.data) ? false : 'always'),
  });
}

export function useUnreadMessageCount(): number {
  const {data = 0} = useQuery({
    ...channelsQueryOptions,
    select: channels => channels.reduce((sum, channel) => sum + channel.unreadCount, 0),
  });
  return data;
}

export function getChannelMembersQueryOptions(channelId: string, query = ''): PagedQueryOptions<User> {
  return createPagedQueryOptions(['channel', 'members', channelId, query], cursor =>
    listChannelMembers(channelId, {query: query || undefined, cursor, limit: MAX_PAGE_SIZE}),
  );
}

export function useChannelMembers(channelId: string, query = ''): PagedQuery<User> {
  return useInfiniteQuery({...getChannelMembersQueryOptions(channelId, query), meta: {isTransient: query !== ''}});
}

export function useCreateChannel(): ServerMutation<Channel, NewChannel> {
  return useServerMutation('channel', createChannel, {isErrorHandled: true});
}

export function useOpenDirectChannel(): ServerMutation<Channel, string> {
  return useServerMutation('channel', userId => openDirectChannel({userId}));
}

export function useRenameChannel(channelId: string): ServerMutation<Channel, string> {
  return useServerMutation('channel', name => renameChannel(channelId, {name}), {isErrorHandled: true});
}

export function useAddChannelMembers(channelId: string): ServerMutation<unknown, string[]> {
  return useServerMutation(
    'channel',
    userIds => Promise.all(userIds.map(userId => addChannelMember(channelId, userId))),
    {successMessage: 'Members added'},
  );
}

export function useRemoveChannelMember(channelId: string): ServerMutation<void, string> {
  return useServerMutation('channel', userId => removeChannelMember(channelId, userId), {isErrorHandled: true});
}
