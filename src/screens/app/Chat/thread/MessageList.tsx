import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useState, type ReactElement, type RefObject} from 'react';
import {View} from 'react-native';
import type {Message} from '../../../../api/generated';
import {CARD_SHADOW_STYLE} from '../../../../components/primitives/Card';
import IconButton from '../../../../components/primitives/IconButton';
import MessageRow from './MessageRow';
import {useEndAnchor} from './useEndAnchor';

// As a fraction of the list's height. Within it, the list follows new messages.
const AUTOSCROLL_THRESHOLD = 0.25;
// Leaves the end of the previous message visible above the one that the list opens at.
const INITIAL_SCROLL_PARAMS = {viewOffset: -72};

export interface MessageListProps {
  /** Oldest first. */
  messages: Message[];
  /** The list opens at this message, or else at `firstUnreadMessage`, or else at its end. */
  highlightedMessage?: Message;
  firstUnreadMessage?: Message;
  hasNewer: boolean;
  header: ReactElement;
  footer: ReactElement | null;
  listRef: RefObject<FlashListRef<Message> | null>;
  onStartReached: () => void;
  onEndReached: () => void;
  /** Must keep its identity, because every row receives it. */
  onShowMessage: (sequence: number) => void;
  onShowNewest: () => void;
}

/** Stays the same when a pending message becomes sent. */
function getMessageKey({authorId, clientId}: Message): string {
  return `${authorId}:${clientId}`;
}

export default function MessageList({
  messages,
  highlightedMessage,
  firstUnreadMessage,
  hasNewer,
  header,
  footer,
  listRef,
  onStartReached,
  onEndReached,
  onShowMessage,
  onShowNewest,
}: MessageListProps): ReactElement {
  const initialMessage = highlightedMessage ?? firstUnreadMessage;
  const [initialIndex] = useState(() => initialMessage && messages.indexOf(initialMessage));
  const {isScrolledBack, trackScroll, restoreEnd} = useEndAnchor(listRef, !hasNewer);
  return (
    <View className="flex-1" onLayout={restoreEnd}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={messages}
        keyExtractor={getMessageKey}
        renderItem={({item, index}) => (
          <MessageRow
            message={item}
            previousMessage={messages[index - 1]}
            isHighlighted={item === highlightedMessage}
            isFirstUnread={item === firstUnreadMessage}
            onShowMessage={onShowMessage}
          />
        )}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={initialIndex === undefined ? undefined : INITIAL_SCROLL_PARAMS}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : AUTOSCROLL_THRESHOLD,
        }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        onEndReached={onEndReached}
        onScroll={trackScroll}
        onContentSizeChange={restoreEnd}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{paddingBottom: 10}}
      />
      {(hasNewer || isScrolledBack) && (
        <View
          className="absolute bottom-3 right-3 rounded-full border border-divider bg-surface"
          style={CARD_SHADOW_STYLE}>
          <IconButton icon="chevron-double-down" label="Jump to newest" color="accent" onPress={onShowNewest} />
        </View>
      )}
    </View>
  );
}
