import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import type {Channel} from '../../../../api/generated';
import Text from '../../../../components/primitives/Text';
import EmptyState from '../../../../components/states/EmptyState';
import NextPageStatus from '../../../../components/states/NextPageStatus';
import {getVisibleData} from '../../../../components/states/queryData';
import QueryFallback from '../../../../components/states/QueryFallback';
import {useLoadThreadPage, useThread} from '../../../../hooks/queries/messages';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {findFirstUnreadMessage, getFirstSequence} from '../../../../services/chat/thread';
import MessageList, {type MessageListProps} from './MessageList';
import ThreadSkeleton from './ThreadSkeleton';
import {useReadTracking} from './useReadTracking';
import {useThreadMessages} from './useThreadMessages';
import type {ThreadPosition} from './useThreadPosition';

// As high as the `NextPageStatus` that it replaces, so the list does not shift.
const START_MARKER = (
  <View className="min-h-12 items-center justify-center px-3">
    <Text variant="caption">The conversation starts here</Text>
  </View>
);

interface ThreadWindowProps extends Pick<MessageListProps, 'listRef' | 'onShowMessage' | 'onShowNewest'> {
  channel: Channel;
  position: ThreadPosition;
}

/** Loads the messages at `position`, and more in either direction as the list scrolls. */
export default function ThreadWindow({channel, position, ...listProps}: ThreadWindowProps): ReactElement {
  const {aroundSequence, highlightedSequence, readSequence = Infinity} = position;
  const user = useCurrentUser();
  const threadQuery = useThread(channel, aroundSequence);
  const thread = getVisibleData(threadQuery);
  const messages = useThreadMessages(channel.id, thread);
  const olderPage = useLoadThreadPage(channel.id, aroundSequence, 'older');
  const newerPage = useLoadThreadPage(channel.id, aroundSequence, 'newer');
  useReadTracking(channel, thread);

  if (messages.length === 0) {
    return (
      <ScrollView contentContainerStyle={{flexGrow: 1}}>
        {channel.lastSequence === 0 ? (
          <EmptyState icon="message-text-outline" title="No messages yet" message="Write the first one below." />
        ) : (
          <QueryFallback query={threadQuery} skeleton={<ThreadSkeleton />} />
        )}
      </ScrollView>
    );
  }

  const hasOlder = thread ? getFirstSequence(thread) > 1 : channel.lastSequence > 0;
  const hasNewer = thread?.hasNewer ?? false;
  const firstUnreadMessage = thread && findFirstUnreadMessage(thread, readSequence, user.id);
  const highlightedMessage = messages.find(({sequence}) => sequence === highlightedSequence);
  const retryNewer = threadQuery.isError ? threadQuery.refetch : newerPage.mutate;
  return (
    <MessageList
      {...listProps}
      // The message to open at may arrive only with the catch-up, and a list takes its position when it mounts.
      key={(highlightedMessage ?? firstUnreadMessage)?.id}
      messages={messages}
      highlightedMessage={highlightedMessage}
      firstUnreadMessage={firstUnreadMessage}
      hasNewer={hasNewer}
      header={hasOlder ? <NextPageStatus hasFailed={olderPage.isError} onRetry={olderPage.mutate} /> : START_MARKER}
      footer={
        hasNewer || threadQuery.isError ? (
          <NextPageStatus hasFailed={newerPage.isError || threadQuery.isError} onRetry={retryNewer} />
        ) : null
      }
      onStartReached={() => hasOlder && !olderPage.isPending && olderPage.mutate()}
      onEndReached={() => hasNewer && !newerPage.isPending && newerPage.mutate()}
    />
  );
}
