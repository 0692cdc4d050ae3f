import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {mergeClasses} from '../utils/mergeClasses';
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
  /** Buttons with `className="flex-1"`, shown under a divider. */
  actions?: ReactNode;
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
  const content = (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="sectionTitle">{title}</Text>
          <Text variant="caption" numberOfLines={2}>
            {caption}
          </Text>
        </View>
        {status && <StatusChip {...status} />}
      </View>
      <View className="flex-row flex-wrap gap-y-3">
        {fields.map(({icon, label, value, isAccented}) => (
          <View key={label} className="w-1/2 flex-row gap-2 pr-2">
            <Icon name={icon} size={16} />
            <View className="flex-1">
              <Text variant="caption">{label}</Text>
              <Text variant="rowTitle" numberOfLines={2} className={isAccented ? 'text-accent' : undefined}>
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
      {actions && <View className="flex-row gap-3">{actions}</View>}
    </Card>
  );
}
