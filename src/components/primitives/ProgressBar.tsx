import type {ReactElement} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '../../utils/mergeClasses';

interface ProgressBarProps {
  fraction: number;
  label: string;
  className?: string;
  fillClassName?: string;
}

export default function ProgressBar({fraction, label, className, fillClassName}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClasses('h-1.5 overflow-hidden rounded-full bg-divider', className)}>
      <View
        className={mergeClasses('h-full rounded-full bg-selection', fillClassName)}
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
