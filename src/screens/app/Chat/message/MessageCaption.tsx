import type {ReactElement} from 'react';
import {View} from 'react-native';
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
}

/** A message's author, and its time or delivery status. A screen reader hears the author of every message. */
export default function MessageCaption({message, isOwn, showsAuthor}: MessageCaptionProps): ReactElement {
  const isSent = message.status === 'sent';
  const isEdited = message.editedAt !== null && message.deletedAt === null;
  const statusText = isSent ? joinCaption(formatTime(message.sentAt), isEdited && 'Edited') : 'Pending';
  const authorLabel = showsAuthor ? '' : `Message from ${isOwn ? 'you' : message.authorName}, `;
  return (
    <View className={mergeClasses('flex-row items-center gap-1', !showsAuthor && 'justify-end')}>
      {showsAuthor && (
        <Text variant="caption" numberOfLines={1} className="shrink font-bold text-foreground">
          {message.authorName}
        </Text>
      )}
      <Text
        aria-label={authorLabel + (isSent ? `sent ${statusText}` : 'pending')}
        variant="caption"
        className="shrink-0 text-foreground/75">
        {statusText}
      </Text>
      {isOwn && <Icon name={isSent ? 'check' : 'clock-outline'} size={14} />}
    </View>
  );
}
