import {useState, type ReactElement} from 'react';
import type {UserImportResult} from '../../../../api/generated';
import CsvErrorList from '../../../../components/forms/CsvErrorList';
import Avatar from '../../../../components/primitives/Avatar';
import Button from '../../../../components/primitives/Button';
import Card from '../../../../components/primitives/Card';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import Text from '../../../../components/primitives/Text';
import {formatCount} from '../../../../utils/text';
import CountRow from '../CountRow';
import {getRoleChip} from '../users/userChips';
import ImportWorkspaceField from './ImportWorkspaceField';

interface UserImportPreviewProps {
  preview: UserImportResult;
  importError: unknown;
  isImporting: boolean;
  onImport: (workspaceId: string | undefined) => void;
}

export default function UserImportPreview({
  preview,
  importError,
  isImporting,
  onImport,
}: UserImportPreviewProps): ReactElement {
  const {importedCount, skippedCount, importedCountByRole, sampleUsers} = preview;
  const [workspaceId, setWorkspaceId] = useState<string>();
  const peopleLabel = formatCount(importedCount, 'person', 'people');
  return (
    <>
      <Card className="gap-3">
        <Text role="heading" variant="cardTitle">
          {importedCount > 0 ? `${peopleLabel} will be added and invited` : 'Everyone in this file is already here'}
        </Text>
        {importedCount > 0 && (
          <CountRow
            counts={[
              {singular: 'Member', plural: 'Members', count: importedCountByRole.member},
              {singular: 'Manager', plural: 'Managers', count: importedCountByRole.manager},
              {singular: 'Administrator', plural: 'Administrators', count: importedCountByRole.admin},
            ]}
          />
        )}
        {skippedCount > 0 && (
          <Text className="text-foreground-muted">
            {`${formatCount(skippedCount, 'row')} will be skipped: already here, or listed twice.`}
          </Text>
        )}
      </Card>
      <ImportWorkspaceField value={workspaceId} onChange={setWorkspaceId} />
      <CsvErrorList error={importError} />
      <Button
        label={importedCount > 0 ? `Add ${peopleLabel}` : 'Add them to the workspace'}
        needsConnection
        isDisabled={importedCount === 0 && !workspaceId}
        isLoading={isImporting}
        onPress={() => onImport(workspaceId)}
      />
      {importedCount > 0 && (
        <RowGroup caption={sampleUsers.length < importedCount ? `The first ${sampleUsers.length}` : 'New people'}>
          {sampleUsers.map(({name, email, role}) => (
            <ListRow
              key={email}
              title={name}
              caption={email}
              leading={<Avatar name={name} />}
              status={getRoleChip(role)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
