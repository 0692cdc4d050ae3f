import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import type {ReactElement} from 'react';
import type {DeletedDocument} from '../../../api/generated';
import FileTypeDisc from '../../../components/documents/FileTypeDisc';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ListRow from '../../../components/primitives/ListRow';
import StatusChip from '../../../components/primitives/StatusChip';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import {useDeletedDocuments, useRestoreDocument} from '../../../hooks/queries/documentAdministration';
import {useNativeServices} from '../../../hooks/useAppServices';
import {openSheet} from '../../../stores/useSheetStore';
import {toDate} from '../../../utils/dates';
import {formatCount, joinCaption} from '../../../utils/text';

const WARNING_DAY_COUNT = 7;

function RemainingDaysChip({purgeAt}: Pick<DeletedDocument, 'purgeAt'>): ReactElement {
  const dayCount = differenceInCalendarDays(toDate(purgeAt), new Date());
  return (
    <StatusChip
      label={dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Last day'}
      tone={dayCount > WARNING_DAY_COUNT ? 'neutral' : 'warning'}
      icon="clock-outline"
      className="mt-1 self-start"
    />
  );
}

export default function DeletedDocumentsScreen(): ReactElement {
  const {toast} = useNativeServices();
  const restoreDocument = useRestoreDocument();

  async function submitRestoration({id, name}: DeletedDocument): Promise<void> {
    const restoredDocument = await restoreDocument.mutateAsync(id);
    toast.showMessage(restoredDocument.name === name ? 'Document restored' : `Restored as ${restoredDocument.name}`);
  }

  function confirmRestoration(document: DeletedDocument): void {
    openSheet(
      <ConfirmActionSheet
        icon="delete-restore"
        needsConnection
        title={`Restore ${document.name}?`}
        message={`It returns to ${document.workspaceName} with its versions, comments and permissions.`}
        confirmLabel="Restore document"
        onConfirm={() => submitRestoration(document)}
      />,
    );
  }

  return (
    <ScreenLayout title="Deleted documents" subtitle="Erased for good after 30 days" isNarrow>
      <QueryList
        query={useDeletedDocuments()}
        emptyState={
          <EmptyState
            icon="trash-can-outline"
            title="No deleted documents"
            message="A deleted document stays here for 30 days, and you can restore it."
          />
        }
        renderItem={document => (
          <ListRow
            title={document.name}
            isTitleUnabridged
            caption={joinCaption(
              document.workspaceName,
              document.deletedByName && `Deleted by ${document.deletedByName}`,
            )}
            leading={<FileTypeDisc name={document.name} />}
            link={{
              label: 'Restore',
              accessibilityLabel: `Restore ${document.name}`,
              needsConnection: true,
              onPress: () => confirmRestoration(document),
            }}>
            <RemainingDaysChip purgeAt={document.purgeAt} />
          </ListRow>
        )}
      />
    </ScreenLayout>
  );
}
