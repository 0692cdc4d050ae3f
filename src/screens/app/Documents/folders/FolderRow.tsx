import type {ReactElement} from 'react';
import type {Folder} from '../../../../api/generated';
import IconButton from '../../../../components/primitives/IconButton';
import ListRow from '../../../../components/primitives/ListRow';
import {openSheet} from '../../../../stores/useSheetStore';
import FolderDisc from './FolderDisc';
import FolderMenuSheet from './FolderMenuSheet';

interface FolderRowProps {
  folder: Folder;
  caption: string | undefined;
  onPress: () => void;
}

export default function FolderRow({folder, caption, onPress}: FolderRowProps): ReactElement {
  return (
    <ListRow
      title={folder.name}
      caption={caption}
      leading={<FolderDisc />}
      accessory={
        <IconButton
          icon="dots-vertical"
          label={`Actions for ${folder.name}`}
          onPress={() => openSheet(<FolderMenuSheet folder={folder} />)}
        />
      }
      onPress={onPress}
    />
  );
}
