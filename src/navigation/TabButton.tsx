import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import CountBadge from '../components/primitives/CountBadge';
import Icon, {type IconName} from '../components/primitives/Icon';
import Text from '../components/primitives/Text';

// The largest scale at which five labels fit a window of 360 dp.
const MAX_LABEL_FONT_SCALE = 1.25;

interface TabButtonProps {
  label: string;
  icon: IconName;
  isActive: boolean;
  unreadCount?: number;
  onPress: () => void;
}

export default function TabButton({label, icon, isActive, unreadCount = 0, onPress}: TabButtonProps): ReactElement {
  return (
    <Pressable
      role="tab"
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      aria-selected={isActive}
      onPress={onPress}
      className="min-h-14 min-w-12 shrink grow items-center justify-center py-1.5 active:opacity-60">
      <View className="w-14 items-center">
        <Icon name={icon} color={isActive ? 'accent' : 'foreground-muted'} />
        <CountBadge count={unreadCount} className="absolute -top-1.5 left-7" />
      </View>
      <Text
        variant="caption"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className={isActive ? 'font-bold text-accent' : undefined}>
        {label}
      </Text>
    </Pressable>
  );
}
