import {useState, type ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import ScrollContent from '../../../../components/layout/ScrollContent';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import EmptyState from '../../../../components/states/EmptyState';
import {usePickedFile} from '../../../../hooks/usePickedFile';
import type {RootScreenProps} from '../../../../types/navigation';
import {formatFileSize} from '../../../../utils/bytes';
import {splitDocumentName} from '../../../../utils/documentNames';
import {isWritableKey} from '../builtInMetrics';
import MetricField from '../MetricField';
import MetricImportReview from './MetricImportReview';

export default function MetricImportScreen({navigation, route}: RootScreenProps<'MetricImport'>): ReactElement {
  const {file, pickFile} = usePickedFile();
  const [pickedKey, setPickedKey] = useState(route.params.metricKey);
  const {baseName} = splitDocumentName(file?.name ?? '');
  const metricKey = pickedKey ?? (isWritableKey(baseName) ? baseName : '');
  return (
    <ScreenLayout title="Import values">
      <ScrollContent isForm>
        {file ? (
          <>
            <RowGroup>
              <ListRow
                title={file.name}
                caption={formatFileSize(file.sizeBytes)}
                leading={<IconDisc icon="file-delimited-outline" tone="success" isSquare />}
                link={{label: 'Change file', onPress: pickFile}}
              />
            </RowGroup>
            <MetricField metricKey={metricKey} onPick={setPickedKey} />
            {metricKey !== '' && (
              <MetricImportReview
                key={file.path}
                filePath={file.path}
                metricKey={metricKey}
                onImported={navigation.goBack}
              />
            )}
          </>
        ) : (
          <EmptyState
            icon="file-delimited-outline"
            title="Import a spreadsheet"
            message="Save it as “CSV UTF-8”, with a column of dates and a column of values. You see how it was read before anything is saved."
            action={{label: 'Choose a CSV file', icon: 'file-upload-outline', needsConnection: true, onPress: pickFile}}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
