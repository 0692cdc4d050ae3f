import {isSameDay} from 'date-fns/isSameDay';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Message} from '../../../../api/generated';
import Avatar from '../../../../components/primitives/Avatar';
import StatusChip from '../../../../components/primitives/StatusChip';
import Text from '../../../../components/primitives/Text';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {formatDay} from '../../../../utils/dates';
import {mergeClasses} from '../../../../utils/mergeClasses';
import MessageBubble from '../message/MessageBubble';

const GROUP_INTERVAL_MS = 5 * 60_000;

const UNREAD_MARKER = (
  <View className="mt-2.5 flex-row items-center gap-2 px-3">
    <View className="h-px flex-1 bg-danger/40" />
    <Text role="heading" variant="caption" className="font-bold text-danger">
      New messages
    </Text>
    <View className="h-px flex-1 bg-danger/40" />
  </View>
);

interface MessageRowProps {
  message: Message;
  previousMessage: Message | undefined;
  isHighlighted: boolean;
  isFirstUnread: boolean;
  onShowMessage: (sequence: number) => void;
}

function isSameGroup(message: Message, previousMessage: Message): boolean {
  const intervalMs = Date.parse(message.sentAt) - Date.parse(previousMessage.sentAt);
  return message.authorId === previousMessage.authorId && intervalMs < GROUP_INTERVAL_MS;
}

function MessageRow({
  message,
  previousMessage,
  isHighlighted,
  isFirstUnread,
  onShowMessage,
}: MessageRowProps): ReactElement {
  const isOwn = message.authorId === useCurrentUser().id;
  const startsDay = !previousMessage || !isSameDay(message.sentAt, previousMessage.sentAt);
  const startsGroup = startsDay || isFirstUnread || !isSameGroup(message, previousMessage);
  return (
    <View testID={`message-${message.sequence}`}>
      {startsDay && <StatusChip label={formatDay(message.sentAt)} tone="neutral" className="mt-3 self-center" />}
      {isFirstUnread && UNREAD_MARKER}
      <View
        testID={isHighlighted ? 'highlighted-message' : undefined}
        className={mergeClasses(
          'flex-row gap-2 py-0.5',
          isOwn ? 'justify-end pl-16 pr-3' : 'pl-3 pr-10',
          startsGroup && 'mt-2',
          isHighlighted ? 'bg-warning-subtle py-2' : 'bg-transparent',
        )}>
        {!isOwn && <View className="w-9">{startsGroup && <Avatar name={message.authorName} />}</View>}
        <MessageBubble message={message} isOwn={isOwn} startsGroup={startsGroup} onShowMessage={onShowMessage} />
      </View>
    </View>
  );
}

export default memo(MessageRow);
