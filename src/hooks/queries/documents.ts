import {useInfiniteQuery, useQuery, type UseQueryOptions, type UseQueryResult} from '@tanstack/react-query';
import {getDocument, listDocuments, type Document, type DocumentSort} from '../../api/generated';
import {createPagedQueryOptions, type PagedQuery, type PagedQueryOptions} from './paging';

export type DocumentFilter = {folderId: string} | {workspaceId: string; query: string};

export function getDocumentsQueryOptions(
  filter: DocumentFilter,
  sort: DocumentSort = 'newest',
): PagedQueryOptions<Document> {
  return createPagedQueryOptions(['document', 'list', filter, sort], cursor =>
    listDocuments({...filter, sort, cursor}),
  );
}

export function useDocuments(filter: DocumentFilter, sort?: DocumentSort): PagedQuery<Document> {
  return useInfiniteQuery(getDocumentsQueryOptions(filter, sort));
}

export function getDocumentQueryOptions(documentId: string): UseQueryOptions<Document> {
  return {queryKey: ['document', documentId], queryFn: () => getDocument(documentId)};
}

export function useDocument(documentId: string): UseQueryResult<Document> {
  return useQuery(getDocumentQueryOptions(documentId));
}
