import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Document} from '../../api/generated';
import {useOfflineItem} from '../../hooks/useOfflineStatus';
import {formatFileSize} from '../../utils/bytes';
import Card from '../primitives/Card';
import EmptyState from '../states/EmptyState';
import DocumentPreview from './DocumentPreview';

const MAX_AUTOMATIC_DOWNLOAD_SIZE_BYTES = 20 * 1024 * 1024;

interface PreviewCardProps {
  document: Document;
}

/** The top of the current version's preview. A tap opens the whole preview. */
export default function PreviewCard({document}: PreviewCardProps): ReactElement {
  const navigation = useNavigation();
  const {id, currentVersionId, previewStatus, previewKind, sizeBytes} = document;
  const isOnDevice = useOfflineItem(id)?.version.id === currentVersionId;
  const isLargePdf =
    previewStatus === 'ready' && previewKind === 'pdf' && sizeBytes > MAX_AUTOMATIC_DOWNLOAD_SIZE_BYTES;
  const openPreview = (): void => navigation.navigate('Preview', {documentId: id});
  return (
    <Card className="p-0">
      <View className="min-h-60 overflow-hidden rounded-xl border border-divider">
        {isLargePdf && !isOnDevice ? (
          <EmptyState
            icon="file-eye-outline"
            title="Large document"
            message={`It is ${formatFileSize(sizeBytes)}, so it loads only when you open it.`}
            action={{label: 'Open preview', onPress: openPreview}}
          />
        ) : (
          <DocumentPreview document={document} onExpand={openPreview} />
        )}
      </View>
    </Card>
  );
}
