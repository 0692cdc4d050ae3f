import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {ColorToken} from '../../config/theme';
import {mergeClasses} from '../../utils/mergeClasses';
import CountBadge from './CountBadge';
import Icon, {type IconName} from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `on-brand` in the header. */
  color?: ColorToken;
  badgeCount?: number;
  /** Marks an active filter. */
  hasDot?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  hasDot = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={hasDot}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses('h-12 w-12 items-center justify-center active:opacity-60', isDisabled && 'opacity-40')}>
      <Icon name={icon} size={24} color={color} />
      <CountBadge count={badgeCount} className="absolute right-1 top-1" />
      {hasDot && <View className="absolute right-2 top-2 h-3 w-3 rounded-full border border-on-brand bg-danger-fill" />}
    </Pressable>
  );
}
