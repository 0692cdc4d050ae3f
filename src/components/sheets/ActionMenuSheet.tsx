import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import type {IconName} from '../primitives/Icon';
import IconDisc from '../primitives/IconDisc';
import ListRow from '../primitives/ListRow';
import BottomSheet from './BottomSheet';

export interface MenuAction {
  icon: IconName;
  label: string;
  caption?: string;
  onPress: () => void;
  isDestructive?: boolean;
  needsConnection?: boolean;
}

interface ActionMenuSheetProps {
  title?: string;
  header?: ReactElement;
  /** A false entry is left out, so that a capability can guard it. */
  actions: (MenuAction | false)[];
}

export default function ActionMenuSheet({title, header, actions}: ActionMenuSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <BottomSheet title={title}>
      {header}
      <View className="-mx-3.5">
        {actions
          .filter(action => action !== false)
          .map(({icon, label, caption, onPress, isDestructive, needsConnection}, index) => (
            <ListRow
              key={index}
              title={label}
              caption={caption}
              leading={<IconDisc icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
              needsConnection={needsConnection}
              onPress={() => {
                closeSheet();
                onPress();
              }}
            />
          ))}
      </View>
    </BottomSheet>
  );
}
