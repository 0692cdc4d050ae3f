import {useNavigation} from '@react-navigation/native';
import type {Document} from '../../../../api/generated';
import {useFileActions} from '../../../../components/documents/useFileActions';
import type {MenuAction} from '../../../../components/sheets/ActionMenuSheet';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import TextPromptSheet from '../../../../components/sheets/TextPromptSheet';
import {useDeleteDocument, useUpdateDocument} from '../../../../hooks/queries/documents';
import {openSheet} from '../../../../stores/useSheetStore';
import {createDocumentNameRule, keepExtension} from '../../../../utils/documentNames';
import FolderPickerSheet from '../folders/FolderPickerSheet';
import ShareMenuSheet from '../sharing/ShareMenuSheet';
import NewVersionSheet from '../upload/NewVersionSheet';
import {useJoinedWorkspace} from '../useJoinedWorkspace';
import {createSheetAction} from './sheetAction';

const ERROR_MESSAGES = {
  name_taken: 'That folder already has a document with this name.',
  executable_refused: 'A document cannot be named like a program or a script.',
};

type ActionName = 'share' | 'newVersion' | 'permissions' | 'download' | 'rename' | 'move' | 'deletion';

/** Each action is false when the user may not take it. */
export function useDocumentActions(document: Document, onDeleted?: () => void): Record<ActionName, MenuAction | false> {
  const {id, name, folderId, capabilities} = document;
  const navigation = useNavigation();
  const workspace = useJoinedWorkspace(document.workspaceId);
  const {download} = useFileActions({document});
  const renameDocument = useUpdateDocument(id, 'Document renamed');
  const moveDocument = useUpdateDocument(id, 'Document moved');
  const deleteDocument = useDeleteDocument();

  const renameSheet = (
    <TextPromptSheet
      title="Rename document"
      label="Name"
      icon="file-outline"
      submitLabel="Rename"
      initialValue={name}
      rule={createDocumentNameRule(name)}
      errorMessages={ERROR_MESSAGES}
      onSubmit={typedName => renameDocument.mutateAsync({name: keepExtension(typedName, name)})}
    />
  );
  const moveSheet = workspace !== undefined && folderId !== null && (
    <FolderPickerSheet
      title={`Move ${name}`}
      purpose="move"
      workspaceId={workspace.id}
      initialFolderId={folderId}
      errorMessages={ERROR_MESSAGES}
      onPick={destinationId => moveDocument.mutateAsync({folderId: destinationId})}
    />
  );
  const deleteSheet = (
    <ConfirmActionSheet
      icon="trash-can-outline"
      isDestructive
      needsConnection
      title={`Delete ${name}?`}
      message="It will be removed for everyone, with all its versions. An administrator can restore it for 30 days."
      confirmLabel="Delete document"
      onConfirm={() => deleteDocument.mutateAsync(id).then(() => onDeleted?.())}
    />
  );

  return {
    share: capabilities.canShare && createSheetAction('Share', 'share-variant', <ShareMenuSheet document={document} />),
    newVersion: capabilities.canEdit && {
      label: 'New version',
      icon: 'upload',
      onPress: () => openSheet(<NewVersionSheet document={document} />),
    },
    permissions: capabilities.canSetPermissions && {
      label: 'Permissions',
      icon: 'shield-account',
      needsConnection: true,
      onPress: () => navigation.navigate('DocumentPermissions', {documentId: id}),
    },
    download,
    rename: capabilities.canEdit && createSheetAction('Rename', 'pencil-outline', renameSheet),
    move: capabilities.canEdit && moveSheet && createSheetAction('Move', 'folder-move-outline', moveSheet),
    deletion: capabilities.canDelete && {
      ...createSheetAction('Delete', 'trash-can-outline', deleteSheet),
      isDestructive: true,
    },
  };
}
