import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import UnsentChangesRow from '../../../components/records/UnsentChangesRow';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import {useClearOfflineData, useOfflineDataSize} from '../../../hooks/queries/offlineData';
import {openSheet} from '../../../stores/useSheetStore';
import {formatFileSize} from '../../../utils/bytes';
import {joinCaption} from '../../../utils/text';

export default function OfflineDataGroup(): ReactElement {
  const navigation = useNavigation();
  const {fileSizeBytes, cacheSizeBytes} = useOfflineDataSize();
  const clearOfflineData = useClearOfflineData();

  function confirmClearing(): void {
    openSheet(
      <ConfirmActionSheet
        icon="broom"
        isDestructive
        title="Clear offline data?"
        message="Offline documents and saved records are removed from this device. Unsent changes are kept."
        confirmLabel="Clear data"
        onConfirm={clearOfflineData.mutateAsync}
      />,
    );
  }

  return (
    <RowGroup caption="Offline">
      <UnsentChangesRow />
      <ListRow
        title="Offline storage used"
        caption={joinCaption(`Files ${formatFileSize(fileSizeBytes)}`, `Records ${formatFileSize(cacheSizeBytes)}`)}
        leading={<IconDisc icon="cloud-download-outline" tone="success" />}
        status={{label: formatFileSize(fileSizeBytes + cacheSizeBytes), tone: 'neutral'}}
        hasChevron
        onPress={() => navigation.navigate('OfflineDocuments')}
      />
      <ListRow
        title="Clear offline data"
        leading={<IconDisc icon="broom" tone="warning" />}
        onPress={confirmClearing}
      />
    </RowGroup>
  );
}
