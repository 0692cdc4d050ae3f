import type {ReactElement} from 'react';
import type {Message} from '../../../../api/generated';
import DiscardChangeSheet from '../../../../components/records/DiscardChangeSheet';
import ActionMenuSheet from '../../../../components/sheets/ActionMenuSheet';
import {useCopyText} from '../../../../hooks/useCopyText';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {useOutboxEntry} from '../../../../hooks/useOutboxEntries';
import {summariseMessage} from '../../../../services/chat/channelCache';
import {startEdit, startReply} from '../../../../stores/useDraftStore';
import {openSheet} from '../../../../stores/useSheetStore';
import {formatLink} from '../../../../utils/links';
import {confirmLeavingEdit} from '../composer/confirmLeavingEdit';
import DeleteMessageSheet from './DeleteMessageSheet';
import ReactionPicker from './ReactionPicker';

interface MessageActionsSheetProps {
  message: Message;
}

export default function MessageActionsSheet({message}: MessageActionsSheetProps): ReactElement {
  const entry = useOutboxEntry(message.clientId);
  const copyText = useCopyText();
  const {channelId, sequence, body} = message;
  const isSent = message.status === 'sent';
  const canChange = useCurrentUser().id === message.authorId && isSent;
  const link = formatLink({target: {targetType: 'channel', id: channelId, sequence}});

  const beginReply = (): void => confirmLeavingEdit(channelId, () => startReply(channelId, summariseMessage(message)));
  const beginEdit = (): void => confirmLeavingEdit(channelId, () => startEdit(message));

  return (
    <ActionMenuSheet
      header={isSent ? <ReactionPicker message={message} /> : undefined}
      actions={[
        isSent && {icon: 'reply-outline', label: 'Reply', onPress: beginReply},
        body !== '' && {icon: 'content-copy', label: 'Copy text', onPress: () => copyText(body)},
        isSent && {icon: 'link-variant', label: 'Copy link', onPress: () => copyText(link)},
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
