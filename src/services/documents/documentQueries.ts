import {skipToken, type UseQueryOptions} from '@tanstack/react-query';
import {listDocuments, listFolders, type Document, type DocumentSort, type Folder} from '../../api/generated';
import {createFolderTree, type FolderTree} from '../../utils/folderTree';
import {createPagedQueryOptions, fetchAllPages, type PagedQueryOptions} from '../cache/paging';

export const DOCUMENT_LIST_KEY = ['document', 'list'];

export function getFolderDocumentsQueryOptions(
  folderId: string,
  sort: DocumentSort = 'newest',
): PagedQueryOptions<Document> {
  return createPagedQueryOptions([...DOCUMENT_LIST_KEY, {folderId, sort}], cursor =>
    listDocuments({folderId, sort, cursor}),
  );
}

export function getFolderTreeQueryOptions(
  workspaceId: string | undefined,
): UseQueryOptions<Folder[], Error, FolderTree> {
  return {
    queryKey: ['folder', 'list', workspaceId],
    queryFn: workspaceId ? () => fetchAllPages(params => listFolders({...params, workspaceId})) : skipToken,
    select: createFolderTree,
  };
}
