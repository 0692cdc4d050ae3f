import type {ReactElement} from 'react';
import {View} from 'react-native';
import Button, {type ButtonProps} from '../primitives/Button';
import type {IconName} from '../primitives/Icon';
import IconDisc from '../primitives/IconDisc';
import Text from '../primitives/Text';
import type {Tone} from '../primitives/tones';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export default function EmptyState({icon, tone, title, message, action}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <IconDisc icon={icon} tone={tone} size={70} />
      <Text role="heading" variant="sectionTitle" className="mt-1 text-center">
        {title}
      </Text>
      {message && <Text className="max-w-xs text-center text-foreground-muted">{message}</Text>}
      {action && <Button className="mt-3 min-w-40" {...action} />}
    </View>
  );
}
