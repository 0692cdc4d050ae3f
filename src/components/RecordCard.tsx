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

export interface RecordField {
  icon: IconName;
  label: string;
  value: string;
  isAccented?: boolean;
}

interface RecordCardProps {
  title: string;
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
  caption,
  status,
  fields,
  actions,
  onPress,
  isSelected,
}: RecordCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const maxLineCount = onPress ? 2 : undefined;
  const content = (
    <View className="gap-3">
      <View className="gap-0.5">
        <View className={isLargeText ? 'items-start gap-1' : 'flex-row items-start gap-3'}>
          <Text variant="sectionTitle" className={isLargeText ? 'w-full' : 'min-w-0 flex-1'}>
            {title}
          </Text>
          {status && <StatusChip {...status} className="mt-0.5" />}
        </View>
        <Text variant="caption" numberOfLines={maxLineCount}>
          {caption}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-y-3">
        {fields.map(({icon, label, value, isAccented}) => (
          <View
            key={label}
            className={mergeClasses('flex-row gap-2 pr-1', isLargeText ? 'w-full items-center' : 'w-1/2')}>
            <Icon name={icon} size={16} />
            <View className="flex-1">
              <Text variant="caption">{label}</Text>
              <Text variant="rowTitle" numberOfLines={maxLineCount} className={isAccented ? 'text-accent' : undefined}>
                {value}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
  return (
    <Card className={mergeClasses('gap-3 border', isSelected ? 'border-selection' : 'border-surface')}>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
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
