import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import FileTypeDisc from '../../../components/documents/FileTypeDisc';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import {useLinkedDocument} from './useLinkedDocument';

interface LinkedDocumentCardProps {
  documentId: string;
}

export default function LinkedDocumentCard({documentId}: LinkedDocumentCardProps): ReactElement {
  const navigation = useNavigation();
  const {label, isRefused} = useLinkedDocument(documentId);
  return (
    <RowGroup>
      {isRefused ? (
        <ListRow
          title={label}
          caption="It was deleted, or has not been shared with you"
          leading={<IconDisc isSquare icon="lock-outline" tone="neutral" />}
        />
      ) : (
        <ListRow
          title={label}
          caption="Linked document"
          leading={<FileTypeDisc name={label} />}
          hasChevron
          onPress={() => navigation.navigate('Document', {documentId})}
        />
      )}
    </RowGroup>
  );
}
