import {useEffect, useState, type ReactElement} from 'react';
import {ActivityIndicator, Image, View} from 'react-native';
import type {Document} from '../../api/generated';
import {useNativeServices} from '../../hooks/useAppServices';
import {usePreviewFile} from '../../hooks/usePreviewFile';
import EmptyState from '../states/EmptyState';
import ErrorState from '../states/ErrorState';
import PreviewWatermark from './PreviewWatermark';

interface DocumentPreviewProps {
  document: Document;
  isThumbnail?: boolean;
}

function ImageViewer({path, name}: {path: string; name: string}): ReactElement | null {
  const {fileStore} = useNativeServices();
  const [uri, setUri] = useState<string>();
  useEffect(() => void fileStore.getImageUri(path).then(setUri), [fileStore, path]);
  return uri ? <Image source={{uri}} alt={name} resizeMode="contain" style={{flex: 1}} /> : null;
}

function ReadyPreview({
  document,
  isThumbnail,
  previewSha256,
}: DocumentPreviewProps & {previewSha256: string}): ReactElement {
  const {PdfView} = useNativeServices();
  const {path, error, retryDownload} = usePreviewFile(document.currentVersionId, previewSha256);
  if (error) {
    return <ErrorState error={error} onRetry={retryDownload} />;
  }
  if (!path) {
    return <ActivityIndicator className="flex-1" />;
  }
  return (
    <View className="flex-1">
      {document.previewKind === 'pdf' ? (
        <PdfView path={path} isThumbnail={isThumbnail} style={{flex: 1}} />
      ) : (
        <ImageViewer path={path} name={document.name} />
      )}
      <PreviewWatermark />
    </View>
  );
}

export default function DocumentPreview({document, isThumbnail}: DocumentPreviewProps): ReactElement {
  if (!document.previewSha256) {
    return <EmptyState icon="file-hidden" tone="neutral" title="Preview unavailable" />;
  }
  return <ReadyPreview document={document} isThumbnail={isThumbnail} previewSha256={document.previewSha256} />;
}
