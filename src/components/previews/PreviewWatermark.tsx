import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import Text from '../primitives/Text';

const SIZE_STYLES = {
  small: {variant: 'caption', repeatCount: 1},
  medium: {variant: 'cardTitle', repeatCount: 1},
  large: {variant: 'screenTitle', repeatCount: 3},
} as const;

interface PreviewWatermarkProps {
  size: keyof typeof SIZE_STYLES;
}

export default function PreviewWatermark({size}: PreviewWatermarkProps): ReactElement {
  const {email} = useCurrentUser();
  const {variant, repeatCount} = SIZE_STYLES[size];
  return (
    <View
      aria-hidden
      testID="watermark"
      className="absolute inset-0 items-center justify-around overflow-hidden"
      style={{pointerEvents: 'none'}}>
      {Array.from({length: repeatCount}, (_, index) => (
        <Text
          key={index}
          variant={variant}
          allowFontScaling={false}
          className="text-center text-control-outline opacity-30"
          style={{transform: [{rotate: '-30deg'}]}}>
          {email}
        </Text>
      ))}
    </View>
  );
}
