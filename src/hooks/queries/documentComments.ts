import {useInfiniteQuery} from '@tanstack/react-query';
import {deleteDocumentComment, listDocumentComments, type DocumentComment} from '../../api/generated';
import {createPagedQueryOptions, type DerivedList} from '../../services/cache/paging';
import {COMMENT_KIND, getCommentsQueryKey} from '../../services/documents/commentsService';
import type {OutboxEntry} from '../../stores/useOutboxStore';
import {useCurrentUser} from '../useCurrentUser';
import {useOutboxEntries} from '../useOutboxEntries';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export interface ListedComment extends Omit<DocumentComment, 'mentions'> {
  /** Present until the server has the comment. */
  outboxEntry?: OutboxEntry;
}

/** Lists the unsent comments, then the server's, newest first. */
export function useDocumentComments(documentId: string, isEnabled: boolean): DerivedList<ListedComment> {
  const user = useCurrentUser();
  const entries = useOutboxEntries(COMMENT_KIND, payload => payload.documentId === documentId);
  const commentsQuery = useInfiniteQuery({
    ...createPagedQueryOptions(getCommentsQueryKey(documentId), cursor => listDocumentComments(documentId, {cursor})),
    enabled: isEnabled,
  });
  if (!commentsQuery.data && entries.length === 0) {
    return commentsQuery;
  }
  const sentComments = commentsQuery.data ?? [];
  const unsentComments = entries
    .filter(entry => !sentComments.some(comment => comment.clientId === entry.clientId))
    .map((outboxEntry): ListedComment => {
      const {clientId, createdAt, payload} = outboxEntry;
      return {...payload, id: clientId, clientId, createdAt, authorId: user.id, authorName: user.name, outboxEntry};
    });
  return {...commentsQuery, data: [...unsentComments.reverse(), ...sentComments]};
}

export function useDeleteComment(documentId: string): ServerMutation<void, string> {
  return useServerMutation('document', commentId => deleteDocumentComment(documentId, commentId), {
    isErrorHandled: true,
  });
}
