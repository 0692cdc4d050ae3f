import {isToday} from 'date-fns/isToday';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {Channel} from '../../../api/generated';
import CountBadge from '../../../components/primitives/CountBadge';
import Text from '../../../components/primitives/Text';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useOutboxEntries} from '../../../hooks/useOutboxEntries';
import {MESSAGE_KIND} from '../../../services/chat/outboxKinds';
import {useDraftAttachmentStore} from '../../../stores/useDraftAttachmentStore';
import {useDraftStore} from '../../../stores/useDraftStore';
import {formatMessageSummary} from '../../../utils/chatLabels';
import {formatDay, formatTime} from '../../../utils/dates';
import {mergeClasses} from '../../../utils/mergeClasses';
import {getFirstName, joinCaption} from '../../../utils/text';
import ChannelAvatar from './ChannelAvatar';

interface ChannelRowProps {
  channel: Channel;
  /** Set when the name alone does not identify the channel. */
  workspaceName: string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function describeLastMessage({kind, lastMessage}: Channel, userId: string): string {
  if (!lastMessage) {
    return 'No messages yet';
  }
  const summary = formatMessageSummary(lastMessage);
  if (lastMessage.authorId === userId) {
    return `You: ${summary}`;
  }
  return kind === 'channel' ? `${getFirstName(lastMessage.authorName)}: ${summary}` : summary;
}

/** What is still on this device comes before the channel's last message. */
function useChannelPreview(channel: Channel): {text: string; className?: string} {
  const user = useCurrentUser();
  const attachmentName = useDraftAttachmentStore(attachments => attachments[channel.id]?.name);
  const draftText = useDraftStore(drafts => drafts[channel.id]?.text.trim()) || attachmentName;
  const unsentEntries = useOutboxEntries(MESSAGE_KIND, payload => payload.channelId === channel.id);
  const failedEntry = unsentEntries.find(entry => entry.status === 'failed');
  const pendingEntry = unsentEntries.at(-1);
  if (failedEntry) {
    return {text: `Not sent: ${formatMessageSummary(failedEntry.payload)}`, className: 'text-danger'};
  }
  if (draftText) {
    return {text: `Draft: ${formatMessageSummary({body: draftText})}`, className: 'text-accent'};
  }
  if (pendingEntry) {
    return {text: `Pending: ${formatMessageSummary(pendingEntry.payload)}`};
  }
  return {text: describeLastMessage(channel, user.id)};
}

export default function ChannelRow({channel, workspaceName, isSelected, onPress}: ChannelRowProps): ReactElement {
  const {unreadCount, lastActivityAt} = channel;
  const name = joinCaption(channel.name, workspaceName);
  const preview = useChannelPreview(channel);
  const isLargeText = useIsLargeText();
  const hasUnread = unreadCount > 0;
  const activityLabel = isToday(lastActivityAt) ? formatTime(lastActivityAt) : formatDay(lastActivityAt);
  return (
    <Pressable
      role="button"
      aria-label={[name, hasUnread && `${unreadCount} unread`, preview.text, activityLabel].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'min-h-[68px] flex-row items-center gap-3 rounded-xl px-3.5 py-2.5 active:opacity-60',
        isSelected ? 'bg-accent-subtle/60' : 'bg-transparent',
      )}>
      <ChannelAvatar channel={channel} />
      <View className="flex-1 gap-0.5">
        <View className={isLargeText ? 'gap-0.5' : 'flex-row items-center gap-2'}>
          <Text
            variant="rowTitle"
            numberOfLines={isLargeText ? 2 : 1}
            className={mergeClasses(!isLargeText && 'flex-1', hasUnread && 'font-bold')}>
            {name}
          </Text>
          <Text variant="caption" className={hasUnread ? 'font-semibold text-accent' : undefined}>
            {activityLabel}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            numberOfLines={1}
            className={mergeClasses('flex-1', hasUnread ? 'font-medium' : 'text-foreground-muted', preview.className)}>
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}
