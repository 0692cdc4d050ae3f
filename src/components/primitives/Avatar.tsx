import type {ReactElement} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '../../utils/mergeClasses';
import {getInitials} from '../../utils/text';
import Text from './Text';
import {TONE_STYLES, type Tone} from './tones';

const AVATAR_TONES: Tone[] = ['accent', 'success', 'warning', 'danger'];

interface AvatarProps {
  name: string;
  size?: number;
}

function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

export default function Avatar({name, size = 36}: AvatarProps): ReactElement {
  const {backgroundClass, textClass} = TONE_STYLES[getNameTone(name)];
  return (
    <View
      aria-hidden
      className={mergeClasses('items-center justify-center rounded-full', backgroundClass)}
      style={{width: size, height: size}}>
      <Text
        allowFontScaling={false}
        className={mergeClasses('font-bold', textClass)}
        style={{fontSize: size * 0.37, lineHeight: size * 0.5}}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
