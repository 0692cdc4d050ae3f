import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {mergeClasses} from '../utils/mergeClasses';
import ButtonRow from './primitives/ButtonRow';
import Card from './primitives/Card';
import Divider from './primitives/Divider';
import Icon, {type IconName} from './primitives/Icon';
import StatusChip, {type StatusChipProps} from './primitives/StatusChip';
import Text from './primitives/Text';

const MAX_HALF_WIDTH_VALUE_LENGTH = 40;

export interface RecordField {
  icon: IconName;
  label: string;
  value: string;
  isAccented?: boolean;
}

interface RecordCardProps {
  title: string;
  maxTitleFontScale?: number;
  caption: string;
  status?: StatusChipProps;
  fields: RecordField[];
  /** Buttons, shown under a divider. */
  actions?: ReactNode;
  /** Makes the card a summary, which shortens long values. */
  onPress?: () => void;
  isSelected?: boolean;
}

export default function RecordCard({
  title,
  maxTitleFontScale,
  caption,
  status,
  fields,
  actions,
  onPress,
  isSelected,
}: RecordCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const maxLineCount = onPress ? 2 : undefined;
  const isFullWidth = (value: string): boolean =>
    isLargeText || (!onPress && value.length > MAX_HALF_WIDTH_VALUE_LENGTH);
  const content = (
    <View className="gap-3">
      <View className="gap-0.5">
        {/* The chip wraps before the title does, so that an amount stays on one line. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="sectionTitle" maxFontSizeMultiplier={maxTitleFontScale} className="max-w-full">
            {title}
          </Text>
          {status && <StatusChip {...status} />}
        </View>
        <Text variant="caption" numberOfLines={maxLineCount}>
          {caption}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-y-3">
        {fields.map(({icon, label, value, isAccented}) => (
          <View key={label} accessible={!onPress} className={isFullWidth(value) ? 'w-full' : 'w-1/2 pr-1'}>
            <View className="flex-row items-center gap-2">
              <Icon name={icon} size={16} />
              <Text variant="caption" className="flex-1">
                {label}
              </Text>
            </View>
            <Text
              variant="rowTitle"
              numberOfLines={maxLineCount}
              className={mergeClasses('ml-6', isAccented && 'text-accent')}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
  return (
    <Card className={mergeClasses('gap-3 border', isSelected ? 'border-selection' : 'border-surface')}>
      {onPress ? (
        <Pressable role="button" aria-selected={isSelected} onPress={() => onPress()} className="active:opacity-60">
          {content}
        </Pressable>
      ) : (
        content
      )}
      {actions && <Divider />}
      {actions && <ButtonRow>{actions}</ButtonRow>}
    </Card>
  );
}
