import {subDays} from 'date-fns/subDays';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import DateTimeField from '../../../../components/forms/DateTimeField';
import ChoiceRow from '../../../../components/primitives/ChoiceRow';
import SheetScrollView from '../../../../components/sheets/SheetScrollView';
import {toDate, toPlainDate} from '../../../../utils/dates';
import type {DateRange} from './auditFilter';

interface DateRangeChoicesProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

function createRecentRange(dayCount: number): DateRange {
  const today = new Date();
  return {from: toPlainDate(subDays(today, dayCount - 1)), to: toPlainDate(today)};
}

export default function DateRangeChoices({value: {from, to}, onChange}: DateRangeChoicesProps): ReactElement {
  const presets = [
    {label: 'Any date', range: {from: undefined, to: undefined}},
    {label: 'Today', range: createRecentRange(1)},
    {label: 'Last 7 days', range: createRecentRange(7)},
    {label: 'Last 30 days', range: createRecentRange(30)},
  ];

  function changeStart(date: Date): void {
    const newFrom = toPlainDate(date);
    onChange({from: newFrom, to: to && to < newFrom ? newFrom : to});
  }

  return (
    <SheetScrollView>
      {presets.map(({label, range}) => (
        <ChoiceRow
          key={label}
          role="radio"
          title={label}
          isChecked={range.from === from && range.to === to}
          onPress={() => onChange(range)}
        />
      ))}
      <View className="gap-3 border-t border-divider p-3">
        <DateTimeField
          mode="date"
          label="From"
          icon={undefined}
          value={from ? toDate(from) : null}
          onChange={changeStart}
          onClear={() => onChange({from: undefined, to})}
        />
        <DateTimeField
          mode="date"
          label="To"
          icon={undefined}
          value={to ? toDate(to) : null}
          minimumDate={from ? toDate(from) : undefined}
          onChange={date => onChange({from, to: toPlainDate(date)})}
          onClear={() => onChange({from, to: undefined})}
        />
      </View>
    </SheetScrollView>
  );
}
