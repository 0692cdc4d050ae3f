import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import IconButton from '../../../components/primitives/IconButton';
import ActionMenuSheet from '../../../components/sheets/ActionMenuSheet';
import {useSaveFile, type FileSelection} from '../../../hooks/useSaveFile';
import {useSendCopy} from '../../../hooks/useSendCopy';
import {useTheme} from '../../../hooks/useTheme';
import {openSheet} from '../../../stores/useSheetStore';

export default function PreviewMenuButton({document, version}: FileSelection): ReactElement {
  const {colors} = useTheme();
  const saveFile = useSaveFile();
  const sendCopy = useSendCopy();

  function openMenu(): void {
    openSheet(
      <ActionMenuSheet
        title={document.name}
        actions={[
          {
            icon: 'download',
            label: 'Download',
            caption: 'Save the original file',
            needsConnection: true,
            onPress: () => saveFile.mutate({document, version}),
          },
          document.capabilities.canShare && {
            icon: 'export-variant',
            label: 'Send a copy',
            caption: 'Through another app. This is recorded in its activity',
            needsConnection: true,
            onPress: () => sendCopy.mutate({document, version}),
          },
        ]}
      />,
    );
  }

  if (saveFile.isPending || sendCopy.isPending) {
    return <ActivityIndicator aria-label="Downloading" color={colors['on-brand']} className="h-12 w-12" />;
  }
  return <IconButton icon="dots-vertical" label="File actions" color="on-brand" onPress={openMenu} />;
}
