import type {ReactElement} from 'react';
import type {Document, DocumentVersion} from '../../../../api/generated';
import {useFileActions} from '../../../../components/documents/useFileActions';
import ActionMenuSheet from '../../../../components/sheets/ActionMenuSheet';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useRestoreVersion} from '../../../../hooks/queries/documents';
import {createSheetAction} from '../actions/sheetAction';

interface VersionMenuSheetProps {
  document: Document;
  version: DocumentVersion;
  onPreview: () => void;
}

export default function VersionMenuSheet({document, version, onPreview}: VersionMenuSheetProps): ReactElement {
  const {download} = useFileActions({document, version});
  const restoreVersion = useRestoreVersion();
  const restoreSheet = (
    <ConfirmActionSheet
      icon="history"
      needsConnection
      title={`Restore version ${version.number}?`}
      message={`It is copied as version ${document.currentVersion + 1}. Every other version stays in the list.`}
      confirmLabel="Restore version"
      onConfirm={() => restoreVersion.mutateAsync(version.id)}
    />
  );
  return (
    <ActionMenuSheet
      title={`Version ${version.number}`}
      actions={[
        {label: 'Preview', icon: 'eye-outline', onPress: onPreview},
        download,
        document.capabilities.canEdit && createSheetAction('Restore as a new version', 'history', restoreSheet),
      ]}
    />
  );
}
