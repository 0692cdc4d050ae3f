import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import CountBadge from './CountBadge';
import Icon, {type IconName} from './Icon';
import Text from './Text';

interface TileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  badgeCount?: number;
}

/** One third of a wrapping row, or one half with large text. */
export default function Tile({icon, label, onPress, badgeCount = 0}: TileProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
      onPress={() => onPress()}
      style={{width: isLargeText ? '50%' : '33.33%'}}
      className="items-center gap-2 py-2.5 active:opacity-60">
      <View className="h-[60px] w-[60px] items-center justify-center rounded-xl border border-accent bg-surface">
        <Icon name={icon} size={34} color="accent" />
        <CountBadge count={badgeCount} className="absolute -right-1.5 -top-1.5" />
      </View>
      <Text variant="caption" className="text-center font-semibold text-foreground">
        {label}
      </Text>
    </Pressable>
  );
}
