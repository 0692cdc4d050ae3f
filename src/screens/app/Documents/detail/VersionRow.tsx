import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Document, DocumentVersion} from '../../../../api/generated';
import IconButton from '../../../../components/primitives/IconButton';
import ListRow from '../../../../components/primitives/ListRow';
import Text from '../../../../components/primitives/Text';
import {TONE_STYLES} from '../../../../components/primitives/tones';
import {openSheet} from '../../../../stores/useSheetStore';
import {formatFileSize} from '../../../../utils/bytes';
import {formatDayAndTime} from '../../../../utils/dates';
import {mergeClasses} from '../../../../utils/mergeClasses';
import {joinCaption} from '../../../../utils/text';
import VersionMenuSheet from './VersionMenuSheet';

interface VersionRowProps {
  document: Document;
  version: DocumentVersion;
}

export default function VersionRow({document, version}: VersionRowProps): ReactElement {
  const navigation = useNavigation();
  const isCurrent = version.number >= document.currentVersion;
  const {backgroundClass, textClass} = TONE_STYLES[isCurrent ? 'accent' : 'neutral'];
  const openPreview = (): void =>
    navigation.navigate('Preview', {documentId: document.id, versionId: isCurrent ? undefined : version.id});
  const openMenu = (): void =>
    openSheet(<VersionMenuSheet document={document} version={version} onPreview={openPreview} />);
  return (
    <ListRow
      title={version.uploaderName}
      caption={joinCaption(formatDayAndTime(version.uploadedAt), formatFileSize(version.sizeBytes))}
      leading={
        <View
          className={mergeClasses('min-h-9 min-w-9 items-center justify-center rounded-full px-1', backgroundClass)}>
          <Text
            variant="caption"
            aria-label={`Version ${version.number}`}
            className={mergeClasses('font-bold', textClass)}>
            {`v${version.number}`}
          </Text>
        </View>
      }
      status={isCurrent && {label: 'Current', tone: 'success'}}
      accessory={
        !isCurrent && (
          <IconButton icon="dots-vertical" label={`Actions for version ${version.number}`} onPress={openMenu} />
        )
      }
      onPress={openPreview}
    />
  );
}
