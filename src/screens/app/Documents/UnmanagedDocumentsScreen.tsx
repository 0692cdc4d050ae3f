import type {ReactElement} from 'react';
import type {UnmanagedDocument, User} from '../../../api/generated';
import FileTypeDisc from '../../../components/documents/FileTypeDisc';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ListRow from '../../../components/primitives/ListRow';
import Notice from '../../../components/primitives/Notice';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import UserPickerSheet from '../../../components/sheets/UserPickerSheet';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import {useAppointDocumentManager, useUnmanagedDocuments} from '../../../hooks/queries/documentAdministration';
import {openSheet} from '../../../stores/useSheetStore';
import {joinCaption} from '../../../utils/text';

export default function UnmanagedDocumentsScreen(): ReactElement {
  const documentsQuery = useUnmanagedDocuments();
  const appointManager = useAppointDocumentManager();

  function confirmManager(document: UnmanagedDocument, user: User): void {
    openSheet(
      <ConfirmActionSheet
        icon="shield-account"
        needsConnection
        title={`Let ${user.name} manage it?`}
        message={`They will be able to read ${document.name}, set its permissions and delete it. This is recorded in the audit log.`}
        confirmLabel="Name as manager"
        onConfirm={() => appointManager.mutateAsync({documentId: document.id, userId: user.id})}
      />,
    );
  }

  function chooseManager(document: UnmanagedDocument): void {
    openSheet(
      <UserPickerSheet
        title="Choose a manager"
        filter={{minimumRole: 'manager'}}
        onPick={user => confirmManager(document, user)}
      />,
    );
  }

  return (
    <ScreenLayout title="Documents" subtitle="Without a manager" isNarrow>
      <QueryList
        query={documentsQuery}
        header={
          documentsQuery.data?.length ? (
            <Notice message="Nobody can change who has access to these. Choose one to name its manager." />
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title="Every document has a manager"
            message="A document appears here when its last manager leaves or changes role."
          />
        }
        renderItem={document => (
          <ListRow
            title={document.name}
            isTitleUnabridged
            caption={joinCaption(document.workspaceName, `Uploaded by ${document.ownerName}`)}
            leading={<FileTypeDisc name={document.name} />}
            hasChevron
            needsConnection
            onPress={() => chooseManager(document)}
          />
        )}
      />
    </ScreenLayout>
  );
}
