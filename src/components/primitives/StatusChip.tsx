import type {ReactElement} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '../../utils/mergeClasses';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import {TONE_STYLES, type Tone} from './tones';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  className?: string;
}

export default function StatusChip({label, tone, icon, className}: StatusChipProps): ReactElement {
  const {backgroundClass, textClass, color} = TONE_STYLES[tone];
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 rounded-[20px] px-2.5 py-1',
        backgroundClass,
        className,
      )}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" className={mergeClasses('shrink font-semibold', textClass)}>
        {label}
      </Text>
    </View>
  );
}
