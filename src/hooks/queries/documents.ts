import {useInfiniteQuery, useQuery, type UseQueryOptions, type UseQueryResult} from '@tanstack/react-query';
import {getDocument, listDocuments, type Document} from '../../api/generated';
import {createPagedQueryOptions, type PagedQuery} from './paging';

export function useDocuments(folderId: string): PagedQuery<Document> {
  return useInfiniteQuery(
    createPagedQueryOptions(['document', 'list', {folderId}], cursor => listDocuments({folderId, cursor})),
  );
}

export function getDocumentQueryOptions(documentId: string): UseQueryOptions<Document> {
  return {queryKey: ['document', documentId], queryFn: () => getDocument(documentId)};
}

export function useDocument(documentId: string): UseQueryResult<Document> {
  return useQuery(getDocumentQueryOptions(documentId));
}
