import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {DocumentSort, Workspace} from '../../../../api/generated';
import SearchField from '../../../../components/forms/SearchField';
import FloatingButton from '../../../../components/primitives/FloatingButton';
import {useHardwareBack} from '../../../../hooks/useHardwareBack';
import {openSheet} from '../../../../stores/useSheetStore';
import type {FolderTree} from '../../../../utils/folderTree';
import Breadcrumbs from '../folders/Breadcrumbs';
import AddToFolderSheet from './AddToFolderSheet';
import type {DocumentRenderer} from './DocumentSplitView';
import FolderContents from './FolderContents';
import SearchResults from './SearchResults';
import SortButton from './SortButton';

interface FolderBrowserProps {
  workspace: Workspace;
  tree: FolderTree;
  renderDocument: DocumentRenderer;
}

export default function FolderBrowser({workspace, tree, renderDocument}: FolderBrowserProps): ReactElement {
  const [openedFolderId, setOpenedFolderId] = useState(workspace.rootFolderId);
  const [sort, setSort] = useState<DocumentSort>('newest');
  const [query, setQuery] = useState('');
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  // A colleague may delete the open folder.
  const {id: folderId, parentId} = tree.findFolder(openedFolderId) ?? {id: workspace.rootFolderId, parentId: null};
  const backFolderId = query ? folderId : parentId;

  function openFolder(id: string): void {
    setOpenedFolderId(id);
    setQuery('');
    setSearchFieldKey(searchFieldKey + 1);
  }

  useHardwareBack(backFolderId ? () => openFolder(backFolderId) : undefined);

  const openAddSheet = (): void =>
    openSheet(<AddToFolderSheet workspace={workspace} folderId={folderId} onOpenFolder={setOpenedFolderId} />);
  const listProps = {workspace, tree, renderDocument, onOpenFolder: openFolder};
  return (
    <>
      <View className="px-3 pt-3">
        <SearchField key={searchFieldKey} label="Search documents" onSearch={setQuery} />
      </View>
      {query ? (
        <SearchResults {...listProps} query={query} />
      ) : (
        <>
          <View className="z-10 -mb-3 flex-row items-center gap-2 bg-background px-3">
            <Breadcrumbs path={tree.getPath(folderId)} onOpenFolder={openFolder} />
            <SortButton sort={sort} onChange={setSort} />
          </View>
          <FolderContents key={folderId} {...listProps} folderId={folderId} sort={sort} onUpload={openAddSheet} />
          <FloatingButton label="Add a document or folder" onPress={openAddSheet} />
        </>
      )}
    </>
  );
}
