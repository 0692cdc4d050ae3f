import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {mergeClasses} from '../../utils/mergeClasses';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import {TONE_STYLES, type Tone} from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Notice({message, tone = 'accent', icon = 'information-outline'}: NoticeProps): ReactElement {
  const {backgroundClass, textClass, color} = TONE_STYLES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      className={mergeClasses('flex-row gap-2 rounded-xl p-3', backgroundClass)}>
      <Icon name={icon} size={20} color={color} />
      <Text className={mergeClasses('min-w-0 flex-1 font-medium', textClass)}>{message}</Text>
    </View>
  );
}
