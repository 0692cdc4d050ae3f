import {useInfiniteQuery, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  addChannelMember,
  createChannel,
  openDirectChannel,
  removeChannelMember,
  renameChannel,
  type Channel,
  type NewChannel,
  type User,
} from '../../api/generated';
import type {PagedQuery} from '../../services/cache/paging';
import {channelsQueryOptions, getChannelMembersQueryOptions} from '../../services/chat/chatQueries';
import {saveNewGroup, type GroupApi} from '../../services/directory/saveNewGroup';
import {useCurrentUser} from '../useCurrentUser';
import {useServerMutation, type ServerMutation} from './useServerMutation';

const CHANNEL_API: GroupApi<NewChannel> = {
  createGroup: createChannel,
  updateGroup: renameChannel,
  addMember: addChannelMember,
  removeMember: removeChannelMember,
};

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

export function useUnreadMessageCount(initialCount = 0): number {
  const {data = initialCount} = useQuery({
    ...channelsQueryOptions,
    select: channels => channels.reduce((sum, channel) => sum + channel.unreadCount, 0),
  });
  return data;
}

export function useChannelMembers(channelId: string, query = ''): PagedQuery<User> {
  return useInfiniteQuery({...getChannelMembersQueryOptions(channelId, query), meta: {isTransient: query !== ''}});
}

export function useCreateChannel(): ServerMutation<string, NewChannel> {
  const user = useCurrentUser();
  return useServerMutation('channel', newChannel => saveNewGroup(CHANNEL_API, newChannel, user.id), {
    isErrorHandled: true,
  });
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
    {successMessage: 'Members added', isErrorHandled: true},
  );
}

export function useRemoveChannelMember(channelId: string): ServerMutation<void, string> {
  return useServerMutation('channel', userId => removeChannelMember(channelId, userId), {isErrorHandled: true});
}
