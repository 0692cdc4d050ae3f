import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {NEEDS_CONNECTION_LABEL, useIsConnectionMissing} from '../../hooks/useIsOnline';
import {mergeClasses} from '../../utils/mergeClasses';
import Icon from './Icon';
import Text from './Text';

const CONTENT_CLASSES = 'min-h-[58px] flex-1 flex-row items-center gap-3 px-3.5 py-2.5';

export interface ListRowProps {
  /** An element must render inline text. */
  title: string | ReactElement;
  caption?: string;
  /** An `IconDisc` or an `Avatar`. */
  leading?: ReactNode;
  /** A chip or a badge, inside the pressable area. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area. */
  accessory?: ReactNode;
  /** Shown under the caption. */
  children?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  /** Marks the row whose detail is in the other pane. */
  isSelected?: boolean;
  isDisabled?: boolean;
  hasChevron?: boolean;
  needsConnection?: boolean;
}

export default function ListRow({
  title,
  caption,
  leading,
  trailing,
  accessory,
  children,
  onPress,
  role = 'button',
  isChecked,
  isSelected,
  isDisabled,
  hasChevron,
  needsConnection,
}: ListRowProps): ReactElement {
  const isConnectionMissing = useIsConnectionMissing(needsConnection);
  const isInactive = isDisabled || isConnectionMissing;
  const visibleCaption = isConnectionMissing ? NEEDS_CONNECTION_LABEL : caption;
  const contentClasses = mergeClasses(CONTENT_CLASSES, Boolean(accessory) && 'pr-0');
  const content = (
    <>
      {leading && <View className={isInactive ? 'opacity-40' : 'opacity-100'}>{leading}</View>}
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2} className={isInactive ? 'text-foreground-muted' : undefined}>
          {title}
        </Text>
        {visibleCaption ? <Text variant="caption">{visibleCaption}</Text> : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View
      className={mergeClasses(
        'flex-row items-center rounded-xl',
        isSelected ? 'bg-accent-subtle/60' : 'bg-transparent',
      )}>
      {onPress ? (
        <Pressable
          role={role}
          aria-checked={isChecked}
          disabled={isInactive}
          onPress={() => onPress()}
          className={mergeClasses(contentClasses, 'active:opacity-60')}>
          {content}
        </Pressable>
      ) : (
        <View className={contentClasses}>{content}</View>
      )}
      {accessory}
    </View>
  );
}
