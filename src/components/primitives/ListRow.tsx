import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {NEEDS_CONNECTION_LABEL, useIsConnectionMissing} from '../../hooks/useIsOnline';
import {mergeClasses} from '../../utils/mergeClasses';
import Button, {type ButtonProps} from './Button';
import Icon from './Icon';
import StatusChip, {type StatusChipProps} from './StatusChip';
import Text from './Text';

const CONTENT_CLASSES = 'min-h-[58px] flex-row items-center gap-3 px-3.5 py-2.5';

export interface ListRowProps {
  /** An element must render inline text. */
  title: string | ReactElement;
  /** Lifts the line limit, for a title that is a sentence or has no screen of its own. */
  isTitleUnabridged?: boolean;
  caption?: string;
  /** An `IconDisc` or an `Avatar`. */
  leading?: ReactNode;
  /** A chip at the end of the row. With large text it moves under the caption. */
  status?: StatusChipProps | false;
  /** An icon or a badge, inside the pressable area. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area. */
  accessory?: ReactNode;
  /** A text button beside the pressable area. With large text it takes a line of its own. */
  link?: ButtonProps | false;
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
  isTitleUnabridged,
  caption,
  leading,
  status,
  trailing,
  accessory,
  link,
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
  const isLargeText = useIsLargeText();
  const maxTitleLineCount = isLargeText ? 4 : 2;
  const isInactive = isDisabled || isConnectionMissing;
  const visibleCaption = isConnectionMissing ? NEEDS_CONNECTION_LABEL : caption;
  const contentClasses = mergeClasses(
    CONTENT_CLASSES,
    Boolean(accessory || (link && !isLargeText)) && 'pr-0',
    link && isLargeText ? 'w-full' : 'flex-1',
  );
  const content = (
    <>
      {leading && <View className={isInactive ? 'opacity-40' : 'opacity-100'}>{leading}</View>}
      <View className="flex-1">
        <Text
          variant="rowTitle"
          numberOfLines={isTitleUnabridged ? undefined : maxTitleLineCount}
          className={isInactive ? 'text-foreground-muted' : undefined}>
          {title}
        </Text>
        {visibleCaption ? (
          <Text variant="caption" numberOfLines={isLargeText ? 8 : 4}>
            {visibleCaption}
          </Text>
        ) : null}
        {status && isLargeText && <StatusChip {...status} className="mt-1 self-start" />}
        {children}
      </View>
      {status && !isLargeText && <StatusChip {...status} />}
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View
      className={mergeClasses(
        'flex-row items-center rounded-xl',
        link && isLargeText && 'flex-wrap',
        isSelected ? 'bg-accent-subtle/60' : 'bg-transparent',
      )}>
      {onPress ? (
        <Pressable
          role={role}
          aria-checked={isChecked}
          aria-selected={isSelected}
          disabled={isInactive}
          onPress={() => onPress()}
          className={mergeClasses(contentClasses, 'active:opacity-60')}>
          {content}
        </Pressable>
      ) : (
        <View className={contentClasses}>{content}</View>
      )}
      {accessory}
      {link && <Button variant="link" className="ml-auto max-w-full" {...link} />}
    </View>
  );
}
