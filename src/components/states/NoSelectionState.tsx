import type {ReactElement} from 'react';
import {View} from 'react-native';
import Icon, {type IconName} from '../primitives/Icon';
import Text from '../primitives/Text';

interface NoSelectionStateProps {
  icon: IconName;
  noun: string;
}

/** An empty detail pane. It is muted and asks for nothing, because the list beside it may be empty too. */
export default function NoSelectionState({icon, noun}: NoSelectionStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <Icon name={icon} size={44} color="control-outline" />
      <Text variant="cardTitle" className="text-center text-foreground-muted">{`No ${noun} selected`}</Text>
    </View>
  );
}
