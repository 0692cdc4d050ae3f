import type {ReactElement} from 'react';
import type {Workspace} from '../../../../api/generated';
import ScrollContent from '../../../../components/layout/ScrollContent';
import RowsSkeleton from '../../../../components/skeleton/RowsSkeleton';
import {getVisibleData} from '../../../../components/states/queryData';
import QueryFallback from '../../../../components/states/QueryFallback';
import {useFolderTree} from '../../../../hooks/queries/folders';
import DocumentShortcuts from './DocumentShortcuts';
import DocumentSplitView from './DocumentSplitView';
import FolderBrowser from './FolderBrowser';

interface WorkspaceDocumentsProps {
  workspace: Workspace;
}

export default function WorkspaceDocuments({workspace}: WorkspaceDocumentsProps): ReactElement {
  const treeQuery = useFolderTree(workspace.id);
  const tree = getVisibleData(treeQuery);
  return (
    <DocumentSplitView>
      {renderDocument =>
        tree ? (
          <FolderBrowser workspace={workspace} tree={tree} renderDocument={renderDocument} />
        ) : (
          <ScrollContent>
            <DocumentShortcuts />
            <QueryFallback query={treeQuery} skeleton={<RowsSkeleton />} />
          </ScrollContent>
        )
      }
    </DocumentSplitView>
  );
}
