import type {ReactElement} from 'react';
import type {Message} from '../../../../api/generated';
import {useLinkActions} from '../../../../components/mentions/useLinkActions';
import DiscardChangeSheet from '../../../../components/records/DiscardChangeSheet';
import ActionMenuSheet from '../../../../components/sheets/ActionMenuSheet';
import {useAppServices} from '../../../../hooks/useAppServices';
import {useCopyText} from '../../../../hooks/useCopyText';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {useOutboxEntry} from '../../../../hooks/useOutboxEntries';
import {summariseMessage} from '../../../../services/chat/channelCache';
import {canRetryEntry} from '../../../../services/outbox/entries';
import {startEdit, startReply} from '../../../../stores/useDraftStore';
import {openSheet} from '../../../../stores/useSheetStore';
import {formatLink} from '../../../../utils/links';
import {confirmLeavingEdit} from '../composer/confirmLeavingEdit';
import DeleteMessageSheet from './DeleteMessageSheet';
import ReactionPicker from './ReactionPicker';
import {useOpenAttachment} from './useOpenAttachment';

interface MessageActionsSheetProps {
  message: Message;
  onShowMessage: (sequence: number) => void;
}

export default function MessageActionsSheet({message, onShowMessage}: MessageActionsSheetProps): ReactElement {
  const {channelId, sequence, body, attachmentDocId, replyTo} = message;
  const {outbox} = useAppServices();
  const entry = useOutboxEntry(message.clientId);
  const copyText = useCopyText();
  const linkActions = useLinkActions(body);
  const openAttachment = useOpenAttachment();
  const isSent = message.status === 'sent';
  const canChange = useCurrentUser().id === message.authorId && isSent;
  const link = formatLink({target: {targetType: 'channel', id: channelId, sequence}});

  const beginReply = (): void => confirmLeavingEdit(channelId, () => startReply(channelId, summariseMessage(message)));
  const beginEdit = (): void => confirmLeavingEdit(channelId, () => startEdit(message));

  return (
    <ActionMenuSheet
      header={isSent ? <ReactionPicker message={message} /> : undefined}
      actions={[
        entry !== undefined &&
          canRetryEntry(entry) && {icon: 'refresh', label: 'Retry', onPress: () => outbox.retryEntry(entry.clientId)},
        isSent && {icon: 'reply-outline', label: 'Reply', onPress: beginReply},
        ...linkActions,
        isSent &&
          attachmentDocId !== null && {
            icon: 'paperclip',
            label: 'Open attachment',
            onPress: () => openAttachment(attachmentDocId),
          },
        replyTo !== null && {
          icon: 'arrow-up',
          label: 'Show quoted message',
          onPress: () => onShowMessage(replyTo.sequence),
        },
        body !== '' && {icon: 'content-copy', label: 'Copy text', onPress: () => copyText(body)},
        isSent && {icon: 'link-variant', label: 'Copy link to message', onPress: () => copyText(link)},
        canChange && {icon: 'pencil-outline', label: 'Edit', needsConnection: true, onPress: beginEdit},
        canChange && {
          icon: 'trash-can-outline',
          label: 'Delete',
          isDestructive: true,
          needsConnection: true,
          onPress: () => openSheet(<DeleteMessageSheet messageId={message.id} />),
        },
        entry !== undefined && {
          icon: 'trash-can-outline',
          label: 'Discard',
          isDestructive: true,
          onPress: () => openSheet(<DiscardChangeSheet entry={entry} noun="message" />),
        },
      ]}
    />
  );
}
