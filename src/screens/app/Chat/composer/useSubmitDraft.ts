import {useMutation} from '@tanstack/react-query';
import type {Channel, UserReference} from '../../../../api/generated';
import {useEditMessage} from '../../../../hooks/queries/messages';
import {useAppServices} from '../../../../hooks/useAppServices';
import {finishDraft, finishEdit, getDraft} from '../../../../stores/useDraftStore';
import type {Attachment} from './useAttachmentChoice';

interface DraftReferences {
  mentionedUsers: UserReference[];
  attachment: Attachment | undefined;
}

interface DraftSubmission {
  /** Queues the draft as a new message, or saves it as an edit. After a failure the draft stays. */
  submitDraft(references: DraftReferences): void;
  isSubmitting: boolean;
}

export function useSubmitDraft(channel: Channel, onMessageQueued: () => void): DraftSubmission {
  const {chat, uploads} = useAppServices();
  const editMessage = useEditMessage(finishEdit);

  async function resolveDocumentId(attachment: Attachment): Promise<string> {
    return 'path' in attachment ? uploads.enqueueUpload(attachment, {name: attachment.name}) : attachment.id;
  }

  const enqueueMessage = useMutation({
    async mutationFn({mentionedUsers, attachment}: DraftReferences) {
      const attachmentDocId = attachment ? await resolveDocumentId(attachment) : null;
      const {text, replyTo} = getDraft(channel.id);
      chat.enqueueMessage(channel, {body: text.trim(), mentionedUsers, attachmentDocId, replyTo});
      finishDraft(channel.id);
      onMessageQueued();
    },
  });

  return {
    isSubmitting: enqueueMessage.isPending || editMessage.isPending,
    submitDraft(references) {
      const {text, edit} = getDraft(channel.id);
      if (edit) {
        const mentions = references.mentionedUsers.map(user => user.id);
        editMessage.mutate({messageId: edit.messageId, body: text, mentions});
      } else {
        enqueueMessage.mutate(references);
      }
    },
  };
}
