import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {hasErrorCode} from '../../../../api/ApiError';
import CsvErrorList from '../../../../components/forms/CsvErrorList';
import Button from '../../../../components/primitives/Button';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import RowsSkeleton from '../../../../components/skeleton/RowsSkeleton';
import EmptyState from '../../../../components/states/EmptyState';
import {useImportUsers, useUserImportPreview} from '../../../../hooks/queries/userImport';
import type {PickedFile} from '../../../../types/nativeFiles';
import {formatFileSize} from '../../../../utils/bytes';
import {formatCount} from '../../../../utils/text';
import UserImportPreview from './UserImportPreview';

interface UserImportReviewProps {
  file: PickedFile;
  onChangeFile: () => void;
}

export default function UserImportReview({file, onChangeFile}: UserImportReviewProps): ReactElement {
  const navigation = useNavigation();
  const previewQuery = useUserImportPreview(file.path);
  const importUsers = useImportUsers(file.path);

  if (importUsers.data) {
    const {importedCount} = importUsers.data;
    return (
      <EmptyState
        icon="account-multiple-check-outline"
        tone="success"
        title={importedCount > 0 ? `${formatCount(importedCount, 'person', 'people')} added` : 'Import finished'}
        message={importedCount > 0 ? 'Their invitations are on the way.' : 'Everyone already had an account.'}
        action={{label: 'Done', onPress: navigation.goBack}}
      />
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          title={file.name}
          caption={formatFileSize(file.sizeBytes)}
          leading={<IconDisc icon="file-delimited-outline" tone="success" isSquare />}
          link={{label: 'Change file', needsConnection: true, isDisabled: importUsers.isPending, onPress: onChangeFile}}
        />
      </RowGroup>
      <CsvErrorList error={previewQuery.error} />
      {previewQuery.isError && !hasErrorCode(previewQuery.error, 'validation_failed', 'file_too_large') && (
        <Button label="Retry" icon="refresh" needsConnection onPress={previewQuery.refetch} />
      )}
      {previewQuery.isPending && <RowsSkeleton />}
      {previewQuery.data && (
        <UserImportPreview
          preview={previewQuery.data}
          importError={importUsers.error}
          isImporting={importUsers.isPending}
          onImport={workspaceId => importUsers.mutate({workspaceId})}
        />
      )}
    </>
  );
}
