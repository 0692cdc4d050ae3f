import type {QueryClient} from '@tanstack/react-query';
import type {Channel, Message, MessageSummary, ReadPosition} from '../../api/generated';
import {refreshQueries} from '../cache/refreshQueries';

const SUMMARY_LENGTH = 200;

export const CHANNEL_LIST_KEY = ['channel', 'list'];

export function summariseMessage(message: Message): MessageSummary {
  const {id, sequence, authorId, authorName} = message;
  return {
    id,
    sequence,
    authorId,
    authorName,
    body: Array.from(message.body).slice(0, SUMMARY_LENGTH).join(''),
    hasAttachment: message.attachmentDocId !== null,
    isDeleted: message.deletedAt !== null,
  };
}

/** Unless `sequence` is the channel's last, the resulting `unreadCount` is an upper bound. */
export function applyReadPosition(channel: Channel, {channelId, sequence}: ReadPosition): Channel {
  if (channelId !== channel.id || sequence <= channel.readSequence) {
    return channel;
  }
  const unreadCount = Math.min(channel.unreadCount, Math.max(0, channel.lastSequence - sequence));
  return {...channel, readSequence: sequence, unreadCount};
}

function applyNextChange(channel: Channel, message: Message, userId: string | undefined): Channel {
  const unreadIncrement = message.authorId !== userId && message.sequence > channel.readSequence ? 1 : 0;
  const changedChannel = {
    ...channel,
    lastChangeSequence: message.changeSequence,
    lastMessage: message.sequence < channel.lastSequence ? channel.lastMessage : summariseMessage(message),
  };
  if (message.sequence > channel.lastSequence) {
    const unreadCount = channel.unreadCount + unreadIncrement;
    return {...changedChannel, unreadCount, lastSequence: message.sequence, lastActivityAt: message.sentAt};
  }
  return message.deletedAt ? {...changedChannel, unreadCount: channel.unreadCount - unreadIncrement} : changedChannel;
}

export function findCachedChannel(queryClient: QueryClient, channelId: string): Channel | undefined {
  return queryClient.getQueryData<Channel[]>(CHANNEL_LIST_KEY)?.find(channel => channel.id === channelId);
}

function replaceCachedChannel(queryClient: QueryClient, changedChannel: Channel): void {
  queryClient.setQueryData<Channel[]>(CHANNEL_LIST_KEY, channels =>
    channels
      ?.map(channel => (channel.id === changedChannel.id ? changedChannel : channel))
      .sort((first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt)),
  );
  // The response of a fetch in progress would overwrite the change.
  if (queryClient.isFetching({queryKey: CHANNEL_LIST_KEY}) > 0) {
    void refreshQueries(queryClient, CHANNEL_LIST_KEY);
  }
}

/** Updates the channel list without a request, unless the channel is unknown or a change to it was missed. */
export function addMessageToChannelList(queryClient: QueryClient, message: Message, userId: string | undefined): void {
  const channel = findCachedChannel(queryClient, message.channelId);
  if (!channel || message.changeSequence > channel.lastChangeSequence + 1) {
    void refreshQueries(queryClient, CHANNEL_LIST_KEY);
  } else if (message.changeSequence > channel.lastChangeSequence) {
    replaceCachedChannel(queryClient, applyNextChange(channel, message, userId));
  }
}

export function storeReadPosition(queryClient: QueryClient, readPosition: ReadPosition): void {
  const channel = findCachedChannel(queryClient, readPosition.channelId);
  if (channel) {
    replaceCachedChannel(queryClient, applyReadPosition(channel, readPosition));
  }
  if (findCachedChannel(queryClient, readPosition.channelId)?.unreadCount !== 0) {
    void refreshQueries(queryClient, CHANNEL_LIST_KEY);
  }
}
