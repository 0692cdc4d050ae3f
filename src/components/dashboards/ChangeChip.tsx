import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {WidgetSeries} from '../../api/generated';
import {formatCompactValue, formatPercentage} from '../../utils/metricValues';
import StatusChip from '../primitives/StatusChip';
import type {WidgetSettings} from './arrangeWidgets';

const MAX_CHANGE_FRACTION = 10;

interface ChangeChipProps {
  widget: WidgetSettings;
  series: WidgetSeries;
}

/** The change since the previous period: a percentage, or the amount where that would exceed 1,000%. */
export default function ChangeChip({
  widget,
  series: {currentValue, previousValue},
}: ChangeChipProps): ReactElement | null {
  if (currentValue === null || previousValue === null) {
    return null;
  }
  const change = currentValue - previousValue;
  if (change === 0) {
    return <StatusChip label="No change" tone="neutral" className="px-2" />;
  }
  const isIncrease = change > 0;
  const fraction = Math.abs(change / previousValue);
  const label =
    fraction > MAX_CHANGE_FRACTION ? formatCompactValue(Math.abs(change), widget.unit) : formatPercentage(fraction);
  return (
    <View accessible aria-label={`${isIncrease ? 'Up' : 'Down'} ${label} on the previous period`}>
      <StatusChip
        label={label}
        icon={isIncrease ? 'arrow-up' : 'arrow-down'}
        tone={isIncrease === widget.isLowerBetter ? 'danger' : 'success'}
        className="gap-0.5 px-2"
      />
    </View>
  );
}
