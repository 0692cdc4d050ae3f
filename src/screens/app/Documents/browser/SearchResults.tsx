import type {ReactElement} from 'react';
import EmptyState from '../../../../components/states/EmptyState';
import {useDocumentSearch} from '../../../../hooks/queries/documents';
import {formatFolderPath} from '../../../../utils/folderTree';
import FolderRow from '../folders/FolderRow';
import {toListEntries} from '../listEntries';
import BrowserList, {type BrowserViewProps} from './BrowserList';

// More would push the documents off the screen.
const MAX_FOLDER_MATCH_COUNT = 5;

interface SearchResultsProps extends BrowserViewProps {
  query: string;
}

export default function SearchResults({
  workspace,
  tree,
  query,
  renderDocument,
  onOpenFolder,
}: SearchResultsProps): ReactElement {
  const formatLocation = (folderId: string | null): string => formatFolderPath(tree.getPath(folderId));
  return (
    <BrowserList
      leadingEntries={toListEntries('folders', tree.searchFolders(query).slice(0, MAX_FOLDER_MATCH_COUNT), folder => (
        <FolderRow folder={folder} caption={formatLocation(folder.parentId)} onPress={() => onOpenFolder(folder.id)} />
      ))}
      documentsQuery={useDocumentSearch(workspace.id, query)}
      renderDocument={document => renderDocument(document, formatLocation(document.folderId))}
      emptyState={
        <EmptyState icon="magnify" title="No matches" message={`No name in ${workspace.name} contains “${query}”.`} />
      }
    />
  );
}
