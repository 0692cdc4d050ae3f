import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatCompactValue, getUnitWord} from '../../utils/metricValues';
import Icon from '../primitives/Icon';
import ProgressBar from '../primitives/ProgressBar';
import Text from '../primitives/Text';
import type {WidgetSettings} from './arrangeWidgets';

interface TargetProgressProps {
  widget: WidgetSettings;
  value: number;
}

/** Where lower is better the target is a ceiling, such as a budget, and exceeding it is flagged. */
export default function TargetProgress({widget, value}: TargetProgressProps): ReactElement | null {
  const {title, unit, targetValue, isLowerBetter} = widget;
  if (targetValue === null) {
    return null;
  }
  const isExceeded = isLowerBetter && value > targetValue;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
      <ProgressBar
        fraction={value / targetValue}
        label={`${title}, ${isExceeded ? 'over the limit' : 'progress to the target'}`}
        className="h-2.5 min-w-24 flex-1 bg-surface-muted"
        fillClassName={isExceeded ? 'bg-danger-fill' : 'bg-success'}
      />
      {isExceeded && <Icon name="alert-circle" size={18} color="danger" />}
      {!isLowerBetter && value >= targetValue && <Icon name="check-circle" size={18} color="success" />}
      <Text variant="caption">
        <Text className="font-bold">{formatCompactValue(value, unit)}</Text>
        {` / ${formatCompactValue(targetValue, unit)} ${getUnitWord(unit)}`.trimEnd()}
      </Text>
    </View>
  );
}
