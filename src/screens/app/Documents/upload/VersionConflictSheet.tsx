import type {ReactElement} from 'react';
import type {Document} from '../../../../api/generated';
import Text from '../../../../components/primitives/Text';
import ActionMenuSheet, {type MenuAction} from '../../../../components/sheets/ActionMenuSheet';
import RowsSkeleton from '../../../../components/skeleton/RowsSkeleton';
import QueryFallback from '../../../../components/states/QueryFallback';
import {useSameNameDocument} from '../../../../hooks/queries/documents';
import {useAppServices} from '../../../../hooks/useAppServices';
import type {UploadPayload} from '../../../../services/documents/uploads';
import type {OutboxEntry} from '../../../../stores/useOutboxStore';
import {incrementNameSuffix} from '../../../../utils/documentNames';
import {useUploadEditor} from './useUploadEditor';

interface VersionConflictSheetProps {
  entry: OutboxEntry<UploadPayload>;
}

export default function VersionConflictSheet({entry}: VersionConflictSheetProps): ReactElement {
  const {fields} = entry.payload;
  const {name, folderId = ''} = fields;
  const {uploads} = useAppServices();
  const editUpload = useUploadEditor(entry);
  const documentQuery = useSameNameDocument(folderId, name);
  const document = documentQuery.data;

  // The cache is what caused the conflict, so only the server's response counts.
  if (document === undefined || documentQuery.isPlaceholderData) {
    const fallback = <QueryFallback query={documentQuery} skeleton={<RowsSkeleton rowCount={2} />} />;
    return <ActionMenuSheet title={name} header={fallback} actions={[]} />;
  }

  const createVersionAction = ({currentVersion}: Document): MenuAction => ({
    icon: 'upload',
    label: `Upload as version ${currentVersion + 1}`,
    caption: 'Everyone who can open that document will be able to read it',
    onPress: () => uploads.requeueUpload(entry, {...fields, baseVersion: currentVersion, isPrivate: false}),
  });

  return (
    <ActionMenuSheet
      title={name}
      header={
        <Text className="text-foreground-muted">
          {document
            ? `Version ${document.currentVersion} of this document was uploaded before your file arrived. It is kept either way.`
            : 'This document was renamed, moved or deleted before your file arrived.'}
        </Text>
      }
      actions={[
        document !== null && document.capabilities.canEdit && createVersionAction(document),
        editUpload !== undefined && {
          icon: 'file-multiple-outline',
          label: document ? 'Keep both' : 'Upload as a new document',
          caption: 'Your file becomes a separate document',
          onPress: () => editUpload(document ? incrementNameSuffix(name) : name),
        },
      ]}
    />
  );
}
