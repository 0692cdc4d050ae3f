import {useIsMutating, useMutation} from '@tanstack/react-query';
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
  // A file's encryption can outlast the composer that started it, so its state is looked up by key.
  const mutationKey = ['enqueueMessage', channel.id];
  const isEnqueueing = useIsMutating({mutationKey}) > 0;

  async function resolveDocumentId(attachment: DraftAttachment): Promise<string> {
    return 'path' in attachment ? uploads.enqueueUpload(attachment, {name: attachment.name}) : attachment.id;
  }

  const enqueueMessage = useMutation({
    mutationKey,
    async mutationFn(mentionedUsers: UserReference[]) {
      const attachment = useDraftAttachmentStore.getState()[channel.id];
      const attachmentDocId = attachment ? await resolveDocumentId(attachment) : null;
      const {text, replyTo} = getDraft(channel.id);
      chat.enqueueMessage(channel, {body: text.trim(), mentionedUsers, attachmentDocId, replyTo});
      finishDraft(channel.id);
      useDraftAttachmentStore.setState({[channel.id]: undefined});
      onMessageQueued();
    },
  });

  return {
    isSubmitting: isEnqueueing || editMessage.isPending,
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
