import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Document} from '../../api/generated';
import {useDocumentSearch} from '../../hooks/queries/documents';
import {useFolderTree} from '../../hooks/queries/folders';
import {useCurrentWorkspace, useWorkspaces} from '../../hooks/queries/workspaces';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import {formatFolderPath} from '../../utils/folderTree';
import SearchField from '../forms/SearchField';
import ListRow from '../primitives/ListRow';
import BottomSheet from '../sheets/BottomSheet';
import EmptyState from '../states/EmptyState';
import QueryList from '../states/QueryList';
import QueryView from '../states/QueryView';
import {formatDocumentCaption} from './documentLabels';
import DocumentLocation from './DocumentLocation';
import FileTypeDisc from './FileTypeDisc';

const NO_DOCUMENTS_STATE = (
  <EmptyState icon="folder-open-outline" title="No documents yet" message="Documents in the workspace appear here." />
);

interface DocumentChoiceListProps {
  workspaceId: string;
  onPick: (document: Document) => void;
}

function DocumentChoiceList({workspaceId, onPick}: DocumentChoiceListProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');
  const documentsQuery = useDocumentSearch(workspaceId, query);
  const tree = useFolderTree(workspaceId).data;
  return (
    <>
      <View className="px-3">
        <SearchField label="Search documents" onSearch={setQuery} />
      </View>
      <QueryList
        query={documentsQuery}
        emptyState={
          query ? <EmptyState icon="magnify" title="No matches" message="Try another word." /> : NO_DOCUMENTS_STATE
        }
        renderItem={document => (
          <ListRow
            title={document.name}
            caption={formatDocumentCaption(document)}
            leading={<FileTypeDisc name={document.name} />}
            onPress={() => {
              closeSheet();
              onPick(document);
            }}>
            <DocumentLocation folderPath={tree && formatFolderPath(tree.getPath(document.folderId))} />
          </ListRow>
        )}
      />
    </>
  );
}

interface DocumentPickerSheetProps {
  title?: string;
  /** Defaults to the current workspace. */
  workspaceId?: string | null;
  onPick: (document: Document) => void;
}

/** Offers a workspace's documents, newest first. */
export default function DocumentPickerSheet({
  title = 'Choose a document',
  workspaceId,
  onPick,
}: DocumentPickerSheetProps): ReactElement {
  const workspacesQuery = useWorkspaces();
  const currentWorkspace = useCurrentWorkspace();
  const listedWorkspaceId = workspaceId ?? currentWorkspace?.id;
  return (
    <BottomSheet title={title} hasList>
      {listedWorkspaceId ? (
        <DocumentChoiceList workspaceId={listedWorkspaceId} onPick={onPick} />
      ) : (
        <QueryView query={workspacesQuery}>{() => NO_DOCUMENTS_STATE}</QueryView>
      )}
    </BottomSheet>
  );
}
