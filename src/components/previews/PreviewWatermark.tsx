import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import Text from '../primitives/Text';

export default function PreviewWatermark(): ReactElement {
  const {email} = useCurrentUser();
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center overflow-hidden"
      style={{pointerEvents: 'none'}}>
      <Text variant="screenTitle" className="text-control-outline opacity-30" style={{transform: [{rotate: '-30deg'}]}}>
        {email}
      </Text>
    </View>
  );
}
