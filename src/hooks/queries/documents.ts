import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  deleteDocument,
  getDocument,
  listDocumentActivity,
  listDocuments,
  listDocumentVersions,
  listSharedDocuments,
  restoreVersion,
  updateDocument,
  type Document,
  type DocumentActivity,
  type DocumentChanges,
  type DocumentSort,
  type DocumentVersion,
} from '../../api/generated';
import {createPagedQueryOptions, type DerivedList, type Page, type PagedQuery} from '../../services/cache/paging';
import {DOCUMENT_LIST_KEY, getFolderDocumentsQueryOptions} from '../../services/documents/documentQueries';
import {findOfflineItem} from '../../stores/useOfflineStore';
import {toNameKey} from '../../utils/documentNames';
import {sortDocuments} from '../../utils/sortDocuments';
import {normalizeForSearch} from '../../utils/text';
import {useIsOnline} from '../useIsOnline';
import {useServerMutation, type ServerMutation} from './useServerMutation';

/** Returns the documents of each cached list that matches `listKey`, the most recently fetched list last. */
function getCachedLists(queryClient: QueryClient, listKey: QueryKey): Document[][] {
  return queryClient
    .getQueryCache()
    .findAll({queryKey: listKey})
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({queryKey}) => queryClient.getQueryData<InfiniteData<Page<Document>>>(queryKey) ?? [])
    .map(({pages}) => pages.flatMap(page => page.items));
}

/** Returns each document that a cached list holds, as the most recently fetched list has it. */
function listCachedDocuments(queryClient: QueryClient): Document[] {
  const documents = getCachedLists(queryClient, DOCUMENT_LIST_KEY).flat();
  return [...new Map(documents.map(document => [document.id, document])).values()];
}

/** Offline, a folder that is cached in another order is sorted on the device. */
export function useFolderDocuments(folderId: string, sort: DocumentSort): DerivedList<Document> {
  const queryClient = useQueryClient();
  const documentsQuery = useInfiniteQuery(getFolderDocumentsQueryOptions(folderId, sort));
  if (useIsOnline() || documentsQuery.data) {
    return documentsQuery;
  }
  const cachedDocuments = getCachedLists(queryClient, [...DOCUMENT_LIST_KEY, {folderId}]).at(-1);
  return {...documentsQuery, data: cachedDocuments && sortDocuments(cachedDocuments, sort)};
}

/** Offline, searches the documents in cached lists. They are incomplete, so without a match `data` stays undefined. */
export function useDocumentSearch(workspaceId: string, query: string): DerivedList<Document> {
  const queryClient = useQueryClient();
  const searchQuery = useInfiniteQuery({
    ...createPagedQueryOptions([...DOCUMENT_LIST_KEY, {workspaceId, query}], cursor =>
      listDocuments({workspaceId, query, cursor}),
    ),
    gcTime: 0,
    meta: {isTransient: true},
  });
  if (useIsOnline() || searchQuery.data) {
    return searchQuery;
  }
  const matches = listCachedDocuments(queryClient).filter(
    document =>
      document.workspaceId === workspaceId && normalizeForSearch(document.name).includes(normalizeForSearch(query)),
  );
  return matches.length > 0 ? {...searchQuery, data: matches} : searchQuery;
}

export function useSharedDocuments(): PagedQuery<Document> {
  return useInfiniteQuery(
    createPagedQueryOptions([...DOCUMENT_LIST_KEY, 'shared'], cursor => listSharedDocuments({cursor})),
  );
}

/** `data` is the readable document that an upload of `name` would add a version to, or null. */
export function useSameNameDocument(folderId: string, name: string): UseQueryResult<Document | null> {
  const queryClient = useQueryClient();
  const nameKey = toNameKey(name);
  const isSameName = (document: Document): boolean =>
    document.folderId === folderId && toNameKey(document.name) === nameKey;
  return useQuery({
    queryKey: ['document', 'same-name', folderId, nameKey],
    queryFn: async () => (await listDocuments({folderId, name})).items[0] ?? null,
    placeholderData: () => listCachedDocuments(queryClient).find(isSameName),
    enabled: nameKey !== '',
    gcTime: 0,
    meta: {isTransient: true},
  });
}

export function getDocumentQueryOptions(documentId: string): UseQueryOptions<Document> {
  return {
    queryKey: ['document', documentId],
    queryFn: () => getDocument(documentId),
    // An offline copy opens without the server, also after its query was evicted.
    initialData: () => findOfflineItem(documentId)?.document,
    initialDataUpdatedAt: 0,
  };
}

export function useDocument(documentId: string): UseQueryResult<Document> {
  const queryClient = useQueryClient();
  return useQuery({
    ...getDocumentQueryOptions(documentId),
    placeholderData: () => listCachedDocuments(queryClient).find(document => document.id === documentId),
  });
}

export function useDocumentVersions(documentId: string, isEnabled: boolean): PagedQuery<DocumentVersion> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['document', documentId, 'versions'], cursor =>
      listDocumentVersions(documentId, {cursor}),
    ),
    enabled: isEnabled,
  });
}

export function useDocumentActivity(documentId: string, isEnabled: boolean): PagedQuery<DocumentActivity> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['document', documentId, 'activity'], cursor =>
      listDocumentActivity(documentId, {cursor}),
    ),
    enabled: isEnabled,
    // Views and downloads publish no change event.
    staleTime: 0,
  });
}

export function useUpdateDocument(
  documentId: string,
  successMessage: string,
): ServerMutation<Document, DocumentChanges> {
  return useServerMutation('document', changes => updateDocument(documentId, changes), {
    successMessage,
    isErrorHandled: true,
  });
}

export function useDeleteDocument(): ServerMutation<void, string> {
  return useServerMutation('document', deleteDocument, {successMessage: 'Document deleted', isErrorHandled: true});
}

export function useRestoreVersion(): ServerMutation<Document, string> {
  return useServerMutation('document', restoreVersion, {successMessage: 'Version restored', isErrorHandled: true});
}
