import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useFileActions, type FileSelection} from '../../../components/documents/useFileActions';
import IconButton from '../../../components/primitives/IconButton';
import ActionMenuSheet from '../../../components/sheets/ActionMenuSheet';
import {useTheme} from '../../../hooks/useTheme';
import {openSheet} from '../../../stores/useSheetStore';

export default function PreviewMenuButton({document, version}: FileSelection): ReactElement {
  const {colors} = useTheme();
  const {download, sendCopy, isPending} = useFileActions({document, version});

  function openMenu(): void {
    const actions = [{...download, caption: 'Save the original file'}, sendCopy];
    openSheet(<ActionMenuSheet title={document.name} actions={actions} />);
  }

  if (isPending) {
    return <ActivityIndicator aria-label="Downloading" color={colors['on-brand']} className="h-12 w-12" />;
  }
  return <IconButton icon="dots-vertical" label="File actions" color="on-brand" onPress={openMenu} />;
}
