import type {Folder} from '../api/generated';
import {compareNames} from './documentNames';
import {normalizeForSearch} from './text';

export interface FolderTree {
  findFolder(folderId: string | null | undefined): Folder | undefined;
  /** Sorted by name. */
  listSubfolders(folderId: string): Folder[];
  /** From the root folder down to `folderId`. Empty when the folder is unknown. */
  getPath(folderId: string | null): Folder[];
  searchFolders(query: string): Folder[];
}

export function createFolderTree(folders: Folder[]): FolderTree {
  const foldersById = new Map(folders.map(folder => [folder.id, folder]));
  const subfoldersByParentId = new Map<string | null, Folder[]>(folders.map(folder => [folder.id, []]));
  for (const folder of [...folders].sort((first, second) => compareNames(first.name, second.name))) {
    subfoldersByParentId.get(folder.parentId)?.push(folder);
  }

  const findFolder: FolderTree['findFolder'] = folderId => (folderId ? foldersById.get(folderId) : undefined);

  function getPath(folderId: string | null): Folder[] {
    // Pages fetched around a move can disagree and form a cycle, so the walk stops at a repeated folder.
    const path = new Set<Folder>();
    for (let folder = findFolder(folderId); folder && !path.has(folder); folder = findFolder(folder.parentId)) {
      path.add(folder);
    }
    return [...path].reverse();
  }

  function searchFolders(query: string): Folder[] {
    const searchText = normalizeForSearch(query);
    return folders.filter(folder => folder.parentId !== null && normalizeForSearch(folder.name).includes(searchText));
  }

  return {findFolder, getPath, searchFolders, listSubfolders: folderId => subfoldersByParentId.get(folderId) ?? []};
}

export function formatFolderPath(path: Folder[]): string {
  return path.map(folder => folder.name).join(' › ');
}
