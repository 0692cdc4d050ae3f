import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  createFolder,
  deleteFolder,
  getSubfolderDocumentCounts,
  updateFolder,
  type Folder,
  type FolderChanges,
  type NewFolder,
  type SubfolderDocumentCounts,
} from '../../api/generated';
import {getFolderTreeQueryOptions} from '../../services/documents/documentQueries';
import type {FolderTree} from '../../utils/folderTree';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export function useFolderTree(workspaceId: string | undefined): UseQueryResult<FolderTree> {
  return useQuery(getFolderTreeQueryOptions(workspaceId));
}

export function useSubfolderDocumentCounts(
  folderId: string,
  subfolderCount: number,
): SubfolderDocumentCounts | undefined {
  return useQuery({
    // With `subfolderCount` in the key, a folder that is moved here gets its count.
    queryKey: ['document', 'counts', folderId, subfolderCount],
    queryFn: () => getSubfolderDocumentCounts(folderId),
    enabled: subfolderCount > 0,
    placeholderData: previousCounts => previousCounts,
  }).data;
}

export function useCreateFolder(): ServerMutation<Folder, NewFolder> {
  return useServerMutation('folder', createFolder, {successMessage: 'Folder created', isErrorHandled: true});
}

export function useUpdateFolder(folderId: string, successMessage: string): ServerMutation<Folder, FolderChanges> {
  return useServerMutation('folder', changes => updateFolder(folderId, changes), {
    successMessage,
    isErrorHandled: true,
  });
}

export function useDeleteFolder(): ServerMutation<void, string> {
  return useServerMutation('folder', deleteFolder, {successMessage: 'Folder deleted', isErrorHandled: true});
}
