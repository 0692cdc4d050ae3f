import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Document} from '../../../../api/generated';
import {formatDocumentCaption} from '../../../../components/documents/documentLabels';
import DocumentLocation from '../../../../components/documents/DocumentLocation';
import FileTypeDisc from '../../../../components/documents/FileTypeDisc';
import NewerVersionChip from '../../../../components/previews/NewerVersionChip';
import Icon from '../../../../components/primitives/Icon';
import ListRow from '../../../../components/primitives/ListRow';
import {useOfflineStatus} from '../../../../hooks/useOfflineStatus';
import DocumentMenuButton from '../actions/DocumentMenuButton';

interface DocumentRowProps {
  document: Document;
  location?: string;
  isSelected: boolean;
  onPress: () => void;
  onDeleted?: () => void;
}

export default function DocumentRow({
  document,
  location,
  isSelected,
  onPress,
  onDeleted,
}: DocumentRowProps): ReactElement {
  const offlineStatus = useOfflineStatus(document);
  return (
    <ListRow
      title={document.name}
      caption={formatDocumentCaption(document)}
      leading={<FileTypeDisc name={document.name} />}
      trailing={
        offlineStatus === 'current' && (
          <View role="img" aria-label="Kept offline">
            <Icon name="check-circle" size={20} color="success" />
          </View>
        )
      }
      accessory={
        <DocumentMenuButton document={document} label={`Actions for ${document.name}`} onDeleted={onDeleted} />
      }
      isSelected={isSelected}
      onPress={onPress}>
      <DocumentLocation folderPath={location} />
      {offlineStatus === 'outdated' && <NewerVersionChip />}
    </ListRow>
  );
}
