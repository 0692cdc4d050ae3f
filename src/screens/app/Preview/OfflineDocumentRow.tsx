import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import FileTypeDisc from '../../../components/documents/FileTypeDisc';
import NewerVersionChip from '../../../components/previews/NewerVersionChip';
import OfflineSaveProgress from '../../../components/previews/OfflineSaveProgress';
import {useOfflineCopyRemoval} from '../../../components/previews/useOfflineCopyRemoval';
import IconButton from '../../../components/primitives/IconButton';
import ListRow from '../../../components/primitives/ListRow';
import ActionMenuSheet from '../../../components/sheets/ActionMenuSheet';
import {useSaveOfflineCopy} from '../../../hooks/queries/offlineCopies';
import {useOfflineStatus} from '../../../hooks/useOfflineStatus';
import type {OfflineItem} from '../../../stores/useOfflineStore';
import {openSheet} from '../../../stores/useSheetStore';
import {formatFileSize} from '../../../utils/bytes';
import {formatDay} from '../../../utils/dates';
import {joinCaption} from '../../../utils/text';

interface OfflineDocumentRowProps {
  item: OfflineItem;
  isSelected: boolean;
  onPress: () => void;
}

export default function OfflineDocumentRow({item, isSelected, onPress}: OfflineDocumentRowProps): ReactElement {
  const {document, version, sizeBytes, savedAt} = item;
  const navigation = useNavigation();
  const isOutdated = useOfflineStatus(document) === 'outdated';
  const canUpdate = isOutdated && document.previewStatus === 'ready';
  const {mutate: saveCopy} = useSaveOfflineCopy();
  const removeCopy = useOfflineCopyRemoval(document.id);

  function openMenu(): void {
    openSheet(
      <ActionMenuSheet
        title={document.name}
        actions={[
          canUpdate && {
            icon: 'update',
            label: `Update to version ${document.currentVersion}`,
            needsConnection: true,
            onPress: () => saveCopy(document),
          },
          {
            icon: 'information-outline',
            label: 'Details',
            onPress: () => navigation.navigate('Document', {documentId: document.id}),
          },
          {icon: 'cloud-off-outline', label: 'Remove from this device', isDestructive: true, onPress: removeCopy},
        ]}
      />,
    );
  }

  return (
    <ListRow
      title={document.name}
      caption={joinCaption(`Version ${version.number}`, formatFileSize(sizeBytes), formatDay(savedAt))}
      leading={<FileTypeDisc name={document.name} />}
      accessory={<IconButton icon="dots-vertical" label={`Actions for ${document.name}`} onPress={openMenu} />}
      isSelected={isSelected}
      onPress={onPress}>
      {isOutdated && <NewerVersionChip />}
      <OfflineSaveProgress documentId={document.id} />
    </ListRow>
  );
}
