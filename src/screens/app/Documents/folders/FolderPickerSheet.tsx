import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {ErrorMessages} from '../../../../api/errorMessages';
import ListRow from '../../../../components/primitives/ListRow';
import BottomSheet from '../../../../components/sheets/BottomSheet';
import SheetButtons from '../../../../components/sheets/SheetButtons';
import {useSheetAction} from '../../../../components/sheets/useSheetAction';
import EmptyState from '../../../../components/states/EmptyState';
import QueryList from '../../../../components/states/QueryList';
import {useFolderTree} from '../../../../hooks/queries/folders';
import Breadcrumbs from './Breadcrumbs';
import FolderDisc from './FolderDisc';

interface FolderPickerSheetProps {
  title: string;
  /** A move needs a connection, and a folder other than `initialFolderId`. */
  purpose: 'move' | 'upload';
  workspaceId: string;
  initialFolderId: string;
  excludedFolderId?: string;
  errorMessages?: ErrorMessages;
  onPick: (folderId: string) => unknown;
}

export default function FolderPickerSheet({
  title,
  purpose,
  workspaceId,
  initialFolderId,
  excludedFolderId,
  errorMessages,
  onPick,
}: FolderPickerSheetProps): ReactElement {
  const [folderId, setFolderId] = useState(initialFolderId);
  const treeQuery = useFolderTree(workspaceId);
  const submission = useSheetAction(onPick);
  const subfolders = treeQuery.data?.listSubfolders(folderId).filter(folder => folder.id !== excludedFolderId);
  const isMove = purpose === 'move';

  function openFolder(id: string): void {
    submission.reset();
    setFolderId(id);
  }

  return (
    <BottomSheet
      title={title}
      hasList
      error={submission.error}
      errorMessages={errorMessages}
      footer={
        <SheetButtons
          label={isMove ? 'Move here' : 'Choose this folder'}
          needsConnection={isMove}
          isDisabled={isMove && folderId === initialFolderId}
          isLoading={submission.isPending}
          onPress={() => submission.mutate(folderId)}
        />
      }>
      <View className="flex-row px-4">
        <Breadcrumbs path={treeQuery.data?.getPath(folderId) ?? []} onOpenFolder={openFolder} />
      </View>
      <QueryList
        query={{...treeQuery, data: subfolders}}
        emptyState={
          <EmptyState
            icon="folder-open-outline"
            title="No folders inside"
            message="Use this folder, or go back up the path."
          />
        }
        renderItem={({id, name}) => (
          <ListRow title={name} leading={<FolderDisc />} hasChevron onPress={() => openFolder(id)} />
        )}
      />
    </BottomSheet>
  );
}
