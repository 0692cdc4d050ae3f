import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {mergeClasses} from '../../utils/mergeClasses';
import Icon from './Icon';
import Text from './Text';

export const CARD_SHADOW_STYLE = {boxShadow: '0 1px 2px rgba(15, 23, 42, 0.16)'};

interface CardProps {
  children: ReactNode;
  className?: string;
  /** A tab that hangs beneath the card. */
  link?: {label: string; onPress: () => void};
}

export default function Card({children, className, link}: CardProps): ReactElement {
  const surface = (
    <View className={mergeClasses('rounded-xl bg-surface p-3.5', className)} style={CARD_SHADOW_STYLE}>
      {children}
    </View>
  );
  if (!link) {
    return surface;
  }
  return (
    <View>
      {surface}
      <Pressable
        role="button"
        aria-label={link.label}
        onPress={() => link.onPress()}
        className="min-h-12 w-[91%] self-center active:opacity-80">
        <View className="flex-row items-center justify-center gap-1 rounded-b-3xl bg-action-alternate px-4 py-2">
          <Text variant="rowTitle" className="shrink text-on-brand">
            {link.label}
          </Text>
          <Icon name="chevron-right" size={16} color="on-brand" />
        </View>
      </Pressable>
    </View>
  );
}
