import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import type {IconName} from '../../../components/primitives/Icon';
import IconDisc from '../../../components/primitives/IconDisc';
import Text from '../../../components/primitives/Text';
import type {Tone} from '../../../components/primitives/tones';

interface CountButtonProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
  isLowerBound?: boolean;
  onPress: () => void;
}

export default function CountButton({icon, tone, label, count, isLowerBound, onPress}: CountButtonProps): ReactElement {
  const countLabel = count.toLocaleString('en') + (isLowerBound ? '+' : '');
  return (
    <Pressable
      role="button"
      aria-label={`${countLabel} ${label.toLowerCase()}`}
      onPress={() => onPress()}
      className="flex-1 items-center py-3 active:opacity-60">
      <IconDisc icon={icon} tone={tone} />
      <Text variant="sectionTitle">{countLabel}</Text>
      {/* Past this scale "Notifications" no longer fits a third of a small phone. */}
      <Text variant="caption" maxFontSizeMultiplier={1.4} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
