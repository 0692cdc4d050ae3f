import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useTheme} from '../../hooks/useTheme';
import {mergeClasses} from '../../utils/mergeClasses';
import Text from '../primitives/Text';

const SIZE_STYLES = {
  small: {variant: 'caption', repeatCount: 1},
  medium: {variant: 'cardTitle', repeatCount: 1},
  large: {variant: 'screenTitle', repeatCount: 3},
} as const;

interface PreviewWatermarkProps {
  size: keyof typeof SIZE_STYLES;
  /** Adds a light edge, because grey alone is invisible on a photo. */
  isOverImage?: boolean;
}

export default function PreviewWatermark({size, isOverImage}: PreviewWatermarkProps): ReactElement {
  const {email} = useCurrentUser();
  const {colors} = useTheme();
  const {variant, repeatCount} = SIZE_STYLES[size];
  const edgeStyle = {textShadowColor: colors['on-brand'], textShadowOffset: {width: 1, height: 1}, textShadowRadius: 1};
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
          numberOfLines={2}
          adjustsFontSizeToFit
          className={mergeClasses('text-center text-control-outline', isOverImage ? 'opacity-50' : 'opacity-30')}
          style={{transform: [{rotate: '-30deg'}], ...(isOverImage && edgeStyle)}}>
          {email}
        </Text>
      ))}
    </View>
  );
}
