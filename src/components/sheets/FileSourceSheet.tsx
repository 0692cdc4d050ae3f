import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import {usePickFile} from '../../hooks/usePickFile';
import type {FileSource, PickedFile} from '../../types/nativeFiles';
import Tile from '../primitives/Tile';
import ActionMenuSheet, {type MenuAction} from './ActionMenuSheet';

interface FileSourceSheetProps {
  title: string;
  onPick: (file: PickedFile) => void;
  /** Shown as rows under the three sources. */
  otherActions?: (MenuAction | false)[];
}

export default function FileSourceSheet({title, onPick, otherActions = []}: FileSourceSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const pickFile = usePickFile();

  async function pickFrom(source: FileSource): Promise<void> {
    closeSheet();
    const file = await pickFile(source);
    if (file) {
      onPick(file);
    }
  }

  return (
    <ActionMenuSheet
      title={title}
      actions={otherActions}
      header={
        <View className="flex-row flex-wrap">
          <Tile icon="file-outline" label="File" onPress={() => pickFrom('file')} />
          <Tile icon="image-outline" label="Photo" onPress={() => pickFrom('photo')} />
          <Tile icon="camera-outline" label="Camera" onPress={() => pickFrom('camera')} />
        </View>
      }
    />
  );
}
