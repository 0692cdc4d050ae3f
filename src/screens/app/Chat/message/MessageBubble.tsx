import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import type {Message} from '../../../../api/generated';
import MentionText from '../../../../components/mentions/MentionText';
import {CARD_SHADOW_STYLE} from '../../../../components/primitives/Card';
import Text from '../../../../components/primitives/Text';
import {openSheet} from '../../../../stores/useSheetStore';
import {DELETED_MESSAGE_LABEL} from '../../../../utils/chatLabels';
import {mergeClasses} from '../../../../utils/mergeClasses';
import MessageActionsSheet from './MessageActionsSheet';
import MessageAttachment from './MessageAttachment';
import MessageCaption from './MessageCaption';
import MessageQuote from './MessageQuote';
import ReactionChips from './ReactionChips';
import SendFailure from './SendFailure';

const LONG_PRESS_DELAY_MS = 300;

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
  /** Whether this is the first of a run of messages by one author. */
  startsGroup: boolean;
  onShowMessage: (sequence: number) => void;
}

export default function MessageBubble({message, isOwn, startsGroup, onShowMessage}: MessageBubbleProps): ReactElement {
  const {body, replyTo, attachmentDocId, deletedAt, status} = message;
  const showsAuthor = startsGroup && !isOwn;
  const openActions = deletedAt
    ? undefined
    : (): void => openSheet(<MessageActionsSheet message={message} onShowMessage={onShowMessage} />);
  const caption = <MessageCaption message={message} isOwn={isOwn} showsAuthor={showsAuthor} />;
  const footer = status === 'failed' ? <SendFailure message={message} /> : caption;
  return (
    // A screen reader reads the content as one label. VoiceOver cannot focus the nested controls, so the sheet repeats each.
    <Pressable
      role={openActions && 'button'}
      accessibilityHint={openActions && 'Opens the actions for this message'}
      focusable={openActions !== undefined}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={openActions}
      onLongPress={openActions}
      style={CARD_SHADOW_STYLE}
      className={mergeClasses(
        'max-w-form shrink gap-1 rounded-xl px-3 py-2 active:opacity-80',
        isOwn ? 'bg-accent-subtle' : 'bg-surface',
        startsGroup && (isOwn ? 'rounded-tr' : 'rounded-tl'),
      )}>
      {showsAuthor && caption}
      {replyTo && <MessageQuote quote={replyTo} onPress={() => onShowMessage(replyTo.sequence)} />}
      {deletedAt && <Text className="text-foreground/75">{DELETED_MESSAGE_LABEL}</Text>}
      {body !== '' && (
        <MentionText text={body} mentionedUsers={message.mentionedUsers} className="text-[15px] leading-[22px]" />
      )}
      {attachmentDocId && <MessageAttachment documentId={attachmentDocId} onLongPress={openActions} />}
      {message.reactions.length > 0 && <ReactionChips message={message} />}
      {!showsAuthor && footer}
    </Pressable>
  );
}
