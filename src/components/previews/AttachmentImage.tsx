import type {ReactElement} from 'react';
import {ActivityIndicator, Image, View} from 'react-native';
import {useDocument} from '../../hooks/queries/documents';
import {useImageUri} from '../../hooks/useImageUri';
import {NEEDS_CONNECTION_LABEL, useIsOnline} from '../../hooks/useIsOnline';
import {usePreviewFile} from '../../hooks/usePreviewFile';
import {useTheme} from '../../hooks/useTheme';
import {mergeClasses} from '../../utils/mergeClasses';
import {toVersionFile, type VersionFile} from '../../utils/versionFiles';
import Icon from '../primitives/Icon';
import Text from '../primitives/Text';
import {getVisibleData} from '../states/queryData';
import PreviewWatermark from './PreviewWatermark';

interface AttachmentImageProps {
  documentId: string;
  className?: string;
}

function ImagePlaceholder({isLoading}: {isLoading: boolean}): ReactElement {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  return (
    <View className="flex-1 items-center justify-center">
      {isLoading && isOnline ? <ActivityIndicator color={colors.accent} /> : <Icon name="image-outline" size={36} />}
      {!isOnline && (
        <Text variant="caption" className="text-center text-foreground">
          {NEEDS_CONNECTION_LABEL}
        </Text>
      )}
    </View>
  );
}

function LoadedImage({version}: {version: VersionFile}): ReactElement {
  const {file, error} = usePreviewFile(version, 'inline');
  const uri = useImageUri(file?.path);
  if (!uri) {
    return <ImagePlaceholder isLoading={!error} />;
  }
  return (
    <>
      <Image source={{uri}} alt={version.name} resizeMode="cover" resizeMethod="resize" style={{flex: 1}} />
      <PreviewWatermark size="small" isOverImage />
    </>
  );
}

/** An attached image, cropped to a fixed frame so that a list does not shift when it loads. */
export default function AttachmentImage({documentId, className}: AttachmentImageProps): ReactElement {
  const documentQuery = useDocument(documentId);
  const document = getVisibleData(documentQuery);
  return (
    <View className={mergeClasses('h-[168px] w-56 max-w-full overflow-hidden rounded-lg bg-backdrop', className)}>
      {document?.previewStatus === 'ready' && document.previewKind === 'image' ? (
        <LoadedImage key={document.currentVersionId} version={toVersionFile(document)} />
      ) : (
        <ImagePlaceholder isLoading={documentQuery.isPending || document?.previewStatus === 'pending'} />
      )}
    </View>
  );
}
