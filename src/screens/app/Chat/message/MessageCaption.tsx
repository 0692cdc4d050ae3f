import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import type {Message} from '../../../../api/generated';
import Icon from '../../../../components/primitives/Icon';
import Text from '../../../../components/primitives/Text';
import {formatTime} from '../../../../utils/dates';
import {mergeClasses} from '../../../../utils/mergeClasses';
import {joinCaption} from '../../../../utils/text';

interface MessageCaptionProps {
  message: Message;
  isOwn: boolean;
  showsAuthor: boolean;
  onPress: (() => void) | undefined;
}

/** A message's author, and its time or delivery status. */
export default function MessageCaption({message, isOwn, showsAuthor, onPress}: MessageCaptionProps): ReactElement {
  const isSent = message.status === 'sent';
  const statusText = isSent ? joinCaption(formatTime(message.sentAt), message.editedAt && 'Edited') : 'Pending';
  return (
    <Pressable
      role={onPress && 'button'}
      aria-label={`Message from ${isOwn ? 'you' : message.authorName}, ${isSent ? `sent ${statusText}` : 'pending'}`}
      accessibilityHint={onPress && 'Opens the actions for this message'}
      onPress={onPress}
      className={mergeClasses('flex-row items-center gap-1', !showsAuthor && 'justify-end')}>
      {showsAuthor && (
        <Text variant="caption" numberOfLines={1} className="shrink font-bold text-foreground">
          {message.authorName}
        </Text>
      )}
      <Text variant="caption" className="text-foreground/75">
        {statusText}
      </Text>
      {isOwn && <Icon name={isSent ? 'check' : 'clock-outline'} size={14} />}
    </Pressable>
  );
}
