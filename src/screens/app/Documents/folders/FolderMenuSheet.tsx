import type {ReactElement} from 'react';
import type {Folder} from '../../../../api/generated';
import ActionMenuSheet from '../../../../components/sheets/ActionMenuSheet';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useDeleteFolder, useUpdateFolder} from '../../../../hooks/queries/folders';
import {createSheetAction} from '../actions/sheetAction';
import {FOLDER_ERROR_MESSAGES} from './folderErrorMessages';
import FolderNameSheet from './FolderNameSheet';
import FolderPickerSheet from './FolderPickerSheet';

interface FolderMenuSheetProps {
  folder: Folder;
}

export default function FolderMenuSheet({folder}: FolderMenuSheetProps): ReactElement {
  const renameFolder = useUpdateFolder(folder.id, 'Folder renamed');
  const moveFolder = useUpdateFolder(folder.id, 'Folder moved');
  const deleteFolder = useDeleteFolder();

  const renameSheet = (
    <FolderNameSheet
      title="Rename folder"
      submitLabel="Rename"
      initialValue={folder.name}
      onSubmit={name => renameFolder.mutateAsync({name})}
    />
  );
  const moveSheet = (
    <FolderPickerSheet
      title={`Move ${folder.name}`}
      purpose="move"
      workspaceId={folder.workspaceId}
      initialFolderId={folder.parentId ?? folder.id}
      excludedFolderId={folder.id}
      errorMessages={FOLDER_ERROR_MESSAGES}
      onPick={parentId => moveFolder.mutateAsync({parentId})}
    />
  );
  const deleteSheet = (
    <ConfirmActionSheet
      icon="trash-can-outline"
      isDestructive
      needsConnection
      title={`Delete ${folder.name}?`}
      message="Only an empty folder can be deleted."
      confirmLabel="Delete folder"
      errorMessages={FOLDER_ERROR_MESSAGES}
      onConfirm={() => deleteFolder.mutateAsync(folder.id)}
    />
  );

  return (
    <ActionMenuSheet
      title={folder.name}
      actions={[
        createSheetAction('Rename', 'pencil-outline', renameSheet),
        createSheetAction('Move', 'folder-move-outline', moveSheet),
        {...createSheetAction('Delete', 'trash-can-outline', deleteSheet), isDestructive: true},
      ]}
    />
  );
}
