import {queryOptions, type QueryClient, type UseQueryOptions} from '@tanstack/react-query';
import {listChannelMembers, listChannels, type Channel, type User} from '../../api/generated';
import {MAX_PAGE_SIZE} from '../../config/limits';
import {createPagedQueryOptions, fetchAllPages, type PagedQueryOptions} from '../cache/paging';
import {listOutboxEntries} from '../outbox/entries';
import {applyReadPosition, CHANNEL_LIST_KEY} from './channelCache';
import {READ_POSITION_KIND} from './outboxKinds';
import {syncThread, type Thread} from './thread';
import {getThreadKey} from './threadCache';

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

export function getChannelMembersQueryOptions(channelId: string, query = ''): PagedQueryOptions<User> {
  return createPagedQueryOptions(['channel', 'members', channelId, query], cursor =>
    listChannelMembers(channelId, {query: query || undefined, cursor, limit: MAX_PAGE_SIZE}),
  );
}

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
