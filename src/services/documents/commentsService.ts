import type {InfiniteData, QueryKey} from '@tanstack/react-query';
import {
  createDocumentComment,
  type DocumentComment,
  type DocumentCommentPage,
  type UserReference,
} from '../../api/generated';
import {saveCommentDraft, useCommentDraftStore, type CommentDraft} from '../../stores/useCommentDraftStore';
import {findMentionedUsers} from '../../utils/mentions';
import type {CoreServices} from '../coreServices';
import {defineOutboxKind} from '../outbox/types';
import type {SessionService} from '../sessionService';
import {persistStore} from '../storage/persistStore';

export interface CommentPayload {
  documentId: string;
  body: string;
  mentionedUsers: UserReference[];
}

export const COMMENT_KIND = defineOutboxKind<CommentPayload>('comment');

export interface CommentsService extends SessionService {
  /** Queues `draft` as a comment, and clears it. */
  enqueueComment(document: {id: string; name: string}, draft: CommentDraft): void;
}

type CommentPages = InfiniteData<DocumentCommentPage>;

export function getCommentsQueryKey(documentId: string): QueryKey {
  return ['document', documentId, 'comments'];
}

function prependComment(data: CommentPages, comment: DocumentComment): CommentPages {
  const isListed = data.pages.some(page => page.items.some(item => item.id === comment.id));
  const pages = data.pages.map((page, index) => (index === 0 ? {...page, items: [comment, ...page.items]} : page));
  return isListed ? data : {...data, pages};
}

export function createCommentsService({nativeServices, outbox, queryClient}: CoreServices): CommentsService {
  outbox.registerHandler(COMMENT_KIND, {
    async sendEntry({clientId, payload: {documentId, body, mentionedUsers}}) {
      const mentions = mentionedUsers.map(user => user.id);
      const comment = await createDocumentComment(documentId, {clientId, body, mentions});
      queryClient.setQueryData<CommentPages>(
        getCommentsQueryKey(documentId),
        data => data && prependComment(data, comment),
      );
      await queryClient.invalidateQueries({queryKey: ['document', documentId]});
    },
  });

  return {
    ...persistStore(nativeServices, 'comment-drafts', useCommentDraftStore),

    enqueueComment({id, name}, {text, pickedUsers}) {
      const payload = {documentId: id, body: text.trim(), mentionedUsers: findMentionedUsers(text, pickedUsers)};
      outbox.enqueueEntry(COMMENT_KIND, {queueKey: `comments:${id}`, title: `Comment on ${name}`, payload});
      saveCommentDraft(id, undefined);
    },
  };
}
