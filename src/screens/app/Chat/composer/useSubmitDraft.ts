import {useMutation} from '@tanstack/react-query';
import type {Channel, UserReference} from '../../../../api/generated';
import {useEditMessage} from '../../../../hooks/queries/messages';
import {useAppServices} from '../../../../hooks/useAppServices';
import {useDraftAttachmentStore, type DraftAttachment} from '../../../../stores/useDraftAttachmentStore';
import {finishDraft, finishEdit, getDraft} from '../../../../stores/useDraftStore';

interface DraftSubmission {
  /** Queues the draft as a new message, or saves it as an edit. After a failure the draft and its attachment stay. */
  submitDraft(mentionedUsers: UserReference[]): void;
  isSubmitting: boolean;
}

export function useSubmitDraft(channel: Channel, onMessageQueued: () => void): DraftSubmission {
  const {chat, uploads} = useAppServices();
  const editMessage = useEditMessage(finishEdit);

  function resolveDocumentId(attachment: DraftAttachment): string {
    if ('documentId' in attachment) {
      return attachment.documentId;
    }
    const {name, sizeBytes, file} = attachment;
    return uploads.enqueuePayload({fields: {name}, file, sizeBytes});
  }

  const enqueueMessage = useMutation({
    async mutationFn(mentionedUsers: UserReference[]) {
      const attachment = useDraftAttachmentStore.getState()[channel.id];
      const attachmentDocId = attachment ? resolveDocumentId(attachment) : null;
      const {text, replyTo} = getDraft(channel.id);
      chat.enqueueMessage(channel, {body: text.trim(), mentionedUsers, attachmentDocId, replyTo});
      finishDraft(channel.id);
      useDraftAttachmentStore.setState({[channel.id]: undefined});
      onMessageQueued();
    },
  });

  return {
    isSubmitting: enqueueMessage.isPending || editMessage.isPending,
    submitDraft(mentionedUsers) {
      const {text, edit} = getDraft(channel.id);
      if (edit) {
        editMessage.mutate({messageId: edit.messageId, body: text, mentions: mentionedUsers.map(user => user.id)});
      } else {
        enqueueMessage.mutate(mentionedUsers);
      }
    },
  };
}
