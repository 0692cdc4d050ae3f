import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Card from '../../../components/primitives/Card';
import IconButton from '../../../components/primitives/IconButton';
import Text from '../../../components/primitives/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {toDate, toPlainDate} from '../../../utils/dates';
import type {CalendarDay} from './calendarDays';
import DayCell from './DayCell';

const WEEKDAY_LABELS = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT', 'SUN'];

interface MonthGridProps {
  /** The grid shows this date's month. */
  selectedDate: string;
  days: CalendarDay[];
  onSelectDate: (date: string) => void;
}

export default function MonthGrid({selectedDate, days, onSelectDate}: MonthGridProps): ReactElement {
  const month = startOfMonth(toDate(selectedDate));
  const mondays = eachWeekOfInterval({start: month, end: endOfMonth(month)}, {weekStartsOn: 1});
  const itemCounts = new Map(days.map(({id, events, tasks}) => [id, events.length + tasks.length]));
  const monthLabel = format(month, 'MMMM yyyy');
  useAnnouncement(monthLabel);

  function changeMonth(monthOffset: number): void {
    const newMonth = addMonths(month, monthOffset);
    onSelectDate(toPlainDate(isSameMonth(newMonth, new Date()) ? new Date() : newMonth));
  }

  function renderDay(day: Date): ReactElement {
    const date = toPlainDate(day);
    if (!isSameMonth(day, month)) {
      return <View key={date} className="flex-1" />;
    }
    return (
      <DayCell
        key={date}
        day={day}
        itemCount={itemCounts.get(date) ?? 0}
        isSelected={date === selectedDate}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  return (
    <Card className="rounded-3xl px-0 py-2">
      <View className="flex-row items-center">
        <IconButton icon="chevron-left" label="Previous month" color="foreground" onPress={() => changeMonth(-1)} />
        <Text role="heading" aria-live="polite" variant="sectionTitle" className="flex-1 text-center">
          {monthLabel}
        </Text>
        <IconButton icon="chevron-right" label="Next month" color="foreground" onPress={() => changeMonth(1)} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAY_LABELS.map(label => (
          <Text key={label} variant="caption" maxFontSizeMultiplier={1.3} className="flex-1 text-center">
            {label}
          </Text>
        ))}
      </View>
      {mondays.map(monday => (
        <View key={monday.getTime()} className="flex-row">
          {WEEKDAY_LABELS.map((_label, index) => renderDay(addDays(monday, index)))}
        </View>
      ))}
    </Card>
  );
}
