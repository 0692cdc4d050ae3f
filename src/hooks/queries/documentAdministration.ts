import {useInfiniteQuery} from '@tanstack/react-query';
import {
  appointDocumentManager,
  listDeletedDocuments,
  listUnmanagedDocuments,
  restoreDocument,
  type DeletedDocument,
  type RestoredDocument,
  type UnmanagedDocument,
} from '../../api/generated';
import {createPagedQueryOptions, type PagedQuery} from '../../services/cache/paging';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export function useDeletedDocuments(): PagedQuery<DeletedDocument> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['document', 'deleted'], cursor => listDeletedDocuments({cursor})),
    ...ADMIN_QUERY_OPTIONS,
  });
}

export function useRestoreDocument(): ServerMutation<RestoredDocument, string> {
  return useServerMutation('document', restoreDocument, {isErrorHandled: true});
}

export function useUnmanagedDocuments(): PagedQuery<UnmanagedDocument> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['document', 'unmanaged'], cursor => listUnmanagedDocuments({cursor})),
    ...ADMIN_QUERY_OPTIONS,
  });
}

export function useAppointDocumentManager(): ServerMutation<void, {documentId: string; userId: string}> {
  return useServerMutation('document', ({documentId, userId}) => appointDocumentManager(documentId, {userId}), {
    successMessage: 'Manager named',
    isErrorHandled: true,
  });
}
