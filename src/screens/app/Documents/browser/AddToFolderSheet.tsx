import type {ReactElement} from 'react';
import type {Workspace} from '../../../../api/generated';
import FileSourceSheet from '../../../../components/sheets/FileSourceSheet';
import {useCreateFolder} from '../../../../hooks/queries/folders';
import {openSheet} from '../../../../stores/useSheetStore';
import FolderNameSheet from '../folders/FolderNameSheet';
import NewUploadSheet from '../upload/NewUploadSheet';

interface AddToFolderSheetProps {
  workspace: Workspace;
  folderId: string;
  onOpenFolder: (folderId: string) => void;
}

export default function AddToFolderSheet({workspace, folderId, onOpenFolder}: AddToFolderSheetProps): ReactElement {
  const createFolder = useCreateFolder();

  function promptFolderName(): void {
    openSheet(
      <FolderNameSheet
        title="New folder"
        submitLabel="Create"
        onSubmit={name => createFolder.mutateAsync({parentId: folderId, name})}
      />,
    );
  }

  return (
    <FileSourceSheet
      title="Upload a document"
      onPick={file =>
        openSheet(<NewUploadSheet file={file} workspace={workspace} folderId={folderId} onQueued={onOpenFolder} />)
      }
      otherActions={[
        {icon: 'folder-plus-outline', label: 'New folder', needsConnection: true, onPress: promptFolderName},
      ]}
    />
  );
}
