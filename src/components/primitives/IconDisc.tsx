import type {ReactElement} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '../../utils/mergeClasses';
import Icon, {type IconName} from './Icon';
import {TONE_STYLES, type Tone} from './tones';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isSquare?: boolean;
}

export default function IconDisc({icon, tone = 'accent', size = 36, isSquare = false}: IconDiscProps): ReactElement {
  const {backgroundClass, color} = TONE_STYLES[tone];
  return (
    <View
      className={mergeClasses('items-center justify-center', isSquare ? 'rounded-lg' : 'rounded-full', backgroundClass)}
      style={{width: size, height: size}}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}
