import {useContext, type ReactElement} from 'react';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';
import type {ColorToken} from '../../config/theme';
import {NEEDS_CONNECTION_LABEL, useIsConnectionMissing} from '../../hooks/useIsOnline';
import {useTheme} from '../../hooks/useTheme';
import {mergeClasses} from '../../utils/mergeClasses';
import {ButtonSizeContext} from './ButtonRow';
import Icon, {type IconName} from './Icon';
import Text from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSubtle' | 'link';

const VARIANT_STYLES: Record<ButtonVariant, {backgroundClass: string; textClass: string; color: ColorToken}> = {
  primary: {backgroundClass: 'bg-action', textClass: 'text-on-brand', color: 'on-brand'},
  secondary: {
    backgroundClass: 'border border-divider bg-surface-muted py-[7px]',
    textClass: 'text-foreground',
    color: 'foreground',
  },
  danger: {backgroundClass: 'bg-danger-fill', textClass: 'text-on-brand', color: 'on-brand'},
  dangerSubtle: {backgroundClass: 'bg-danger-subtle', textClass: 'text-danger', color: 'danger'},
  link: {backgroundClass: 'bg-transparent', textClass: 'text-accent', color: 'accent'},
};

export interface ButtonProps {
  label: string;
  /** Tells apart buttons that share a `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline, with the note "Needs connection". */
  needsConnection?: boolean;
  className?: string;
}

export default function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  needsConnection,
  className,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const sizeClassName = useContext(ButtonSizeContext);
  const isConnectionMissing = useIsConnectionMissing(needsConnection);
  const {backgroundClass, textClass, color} = VARIANT_STYLES[variant];
  return (
    <View className={sizeClassName ?? className}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading || isConnectionMissing}
        onPress={() => onPress()}
        className={mergeClasses(
          'min-h-12 justify-center rounded-xl px-4 py-2 active:opacity-70',
          backgroundClass,
          (isDisabled || isConnectionMissing) && 'opacity-40',
        )}>
        {/* The label stays under the spinner, so that the button keeps its size. */}
        <View className="flex-row items-center justify-center gap-2" style={{opacity: isLoading ? 0 : 1}}>
          {icon && <Icon name={icon} size={18} color={color} />}
          <Text variant="rowTitle" className={mergeClasses('shrink text-center', textClass)}>
            {label}
          </Text>
        </View>
        {isLoading && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
      </Pressable>
      {isConnectionMissing && (
        <Text
          variant="caption"
          className={mergeClasses('text-center', variant === 'link' ? '-mt-2 px-3 pb-2' : 'mt-1')}>
          {NEEDS_CONNECTION_LABEL}
        </Text>
      )}
    </View>
  );
}
