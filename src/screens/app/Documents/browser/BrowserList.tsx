import type {ReactElement} from 'react';
import type {Document, Workspace} from '../../../../api/generated';
import RowsSkeleton from '../../../../components/skeleton/RowsSkeleton';
import {getVisibleData} from '../../../../components/states/queryData';
import QueryFallback from '../../../../components/states/QueryFallback';
import QueryList, {type ListQueryState} from '../../../../components/states/QueryList';
import type {FolderTree} from '../../../../utils/folderTree';
import {toListEntries, type ListEntry} from '../listEntries';
import type {DocumentRenderer} from './DocumentSplitView';

/** What a folder's contents and the search results both receive. */
export interface BrowserViewProps {
  workspace: Workspace;
  tree: FolderTree;
  renderDocument: DocumentRenderer;
  onOpenFolder: (folderId: string) => void;
}

interface BrowserListProps {
  /** Folders and uploads. They stay visible while the documents are loading or unavailable. */
  leadingEntries: ListEntry[];
  documentsQuery: ListQueryState<Document>;
  renderDocument: (document: Document) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
  scrollResetKey?: string;
}

export default function BrowserList({
  leadingEntries,
  documentsQuery,
  renderDocument,
  ...listProps
}: BrowserListProps): ReactElement {
  const documents = getVisibleData(documentsQuery);
  const renderFallback = (): ReactElement => (
    <QueryFallback query={documentsQuery} skeleton={<RowsSkeleton rowCount={3} />} />
  );
  const documentEntries = documents
    ? toListEntries('documents', documents, renderDocument)
    : [{id: 'fallback', group: 'fallback', renderRow: renderFallback}];
  return (
    <QueryList
      {...listProps}
      query={{...documentsQuery, data: [...leadingEntries, ...documentEntries]}}
      getGroup={entry => entry.group}
      renderItem={entry => entry.renderRow()}
    />
  );
}
