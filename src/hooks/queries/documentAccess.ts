import {useInfiniteQuery, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  listDocumentAccess,
  listDocumentPermissions,
  listDocumentReaders,
  listUsers,
  replaceDocumentPermissions,
  shareDocument,
  type Document,
  type DocumentReader,
  type EffectiveAccess,
  type NewShare,
  type Permission,
} from '../../api/generated';
import {createPagedQueryOptions, type PagedQuery} from '../../services/cache/paging';
import {applyGrantChange, type GrantChange} from '../../utils/grants';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export function useDocumentReaders(documentId: string, query: string): PagedQuery<DocumentReader> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['document', documentId, 'readers', query], cursor =>
      listDocumentReaders(documentId, {query, cursor}),
    ),
    meta: {isTransient: query !== ''},
  });
}

/** A sharer who cannot set permissions chooses among the document's readers. */
export function useShareCandidates({id, capabilities}: Document, query: string): PagedQuery<DocumentReader> {
  const {canSetPermissions} = capabilities;
  return useInfiniteQuery({
    ...createPagedQueryOptions<DocumentReader>(['document', id, 'candidates', {canSetPermissions, query}], cursor =>
      canSetPermissions ? listUsers({query, cursor}) : listDocumentReaders(id, {query, cursor}),
    ),
    meta: {isTransient: true},
  });
}

export function useShareDocument(documentId: string): ServerMutation<void, NewShare> {
  return useServerMutation('document', newShare => shareDocument(documentId, newShare), {
    successMessage: 'Document shared',
    isErrorHandled: true,
  });
}

export function usePermissions(documentId: string): UseQueryResult<Permission[]> {
  return useQuery({
    queryKey: ['document', documentId, 'permissions'],
    queryFn: async () => (await listDocumentPermissions(documentId)).items,
  });
}

export function useEffectiveAccess(documentId: string, query: string): PagedQuery<EffectiveAccess> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['document', documentId, 'access', query], cursor =>
      listDocumentAccess(documentId, {query, cursor}),
    ),
    meta: {isTransient: query !== ''},
  });
}

/** The server takes the whole set, so the change is applied to a fresh copy: a cached one could undo a colleague's. */
async function changeGrants(documentId: string, change: GrantChange): Promise<void> {
  const {items} = await listDocumentPermissions(documentId);
  await replaceDocumentPermissions(documentId, {items: applyGrantChange(items, change)});
}

export function useChangeGrants(documentId: string): ServerMutation<void, GrantChange> {
  return useServerMutation('document', change => changeGrants(documentId, change), {
    successMessage: 'Permissions saved',
    isErrorHandled: true,
  });
}
