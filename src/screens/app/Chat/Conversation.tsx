import type {FlashListRef} from '@shopify/flash-list';
import {useRef, type ReactElement} from 'react';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import type {Channel, Message} from '../../../api/generated';
import {useBottomInset} from '../../../hooks/useBottomInset';
import Composer from './composer/Composer';
import ThreadWindow from './thread/ThreadWindow';
import {useThreadPosition} from './thread/useThreadPosition';

interface ConversationProps {
  channel: Channel;
  /** The message to open at. Defaults to the first unread one, or else the newest. */
  initialSequence?: number;
}

export default function Conversation({channel, initialSequence}: ConversationProps): ReactElement {
  const listRef = useRef<FlashListRef<Message>>(null);
  const {position, moveToSequence} = useThreadPosition(channel, initialSequence);
  // The open keyboard covers the space that the composer leaves for the home bar.
  const keyboardOffset = -useBottomInset();

  function showNewestMessage(): void {
    if (position.aroundSequence === undefined) {
      // A message that was just sent is laid out by the next frame.
      requestAnimationFrame(() => listRef.current?.scrollToEnd({animated: true}));
    } else {
      moveToSequence(undefined);
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset keyboardVerticalOffset={keyboardOffset} style={{flex: 1}}>
      <ThreadWindow
        key={position.revision}
        channel={channel}
        position={position}
        listRef={listRef}
        onShowMessage={moveToSequence}
        onShowNewest={showNewestMessage}
      />
      <Composer channel={channel} onMessageQueued={showNewestMessage} />
    </KeyboardAvoidingView>
  );
}
