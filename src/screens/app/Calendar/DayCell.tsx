import {isToday} from 'date-fns/isToday';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import Text from '../../../components/primitives/Text';
import {formatDayHeading} from '../../../utils/dates';
import {mergeClasses} from '../../../utils/mergeClasses';
import {formatCount} from '../../../utils/text';

const DAY_STYLES = {
  empty: {circleClass: 'border-divider bg-surface', textClass: 'font-medium'},
  busy: {circleClass: 'border-accent-subtle bg-accent-subtle', textClass: 'font-bold text-accent'},
  selected: {circleClass: 'border-action bg-action', textClass: 'font-bold text-on-brand'},
};

interface DayCellProps {
  day: Date;
  itemCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export default function DayCell({day, itemCount, isSelected, onPress}: DayCellProps): ReactElement {
  const unselectedStyle = itemCount > 0 ? DAY_STYLES.busy : DAY_STYLES.empty;
  const {circleClass, textClass} = isSelected ? DAY_STYLES.selected : unselectedStyle;
  const labelParts = [formatDayHeading(day), isToday(day) && 'today', itemCount > 0 && formatCount(itemCount, 'item')];
  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-12 flex-1 items-center justify-center active:opacity-60">
      <View
        className={mergeClasses(
          'h-[38px] w-[38px] items-center justify-center rounded-full border',
          circleClass,
          isToday(day) && !isSelected && 'border-2 border-accent',
        )}>
        <Text maxFontSizeMultiplier={1.5} className={textClass}>
          {day.getDate()}
        </Text>
      </View>
    </Pressable>
  );
}
