import type {ReactElement} from 'react';
import type {RangeName} from '../../api/generated';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import SegmentedControl from '../primitives/SegmentedControl';

const RANGES: {value: RangeName; label: string; shortLabel: string; weight?: number}[] = [
  {value: '7d', label: '7 days', shortLabel: '7d'},
  {value: '30d', label: '30 days', shortLabel: '30d', weight: 1.15},
  {value: '90d', label: '90 days', shortLabel: '90d', weight: 1.15},
  {value: '1y', label: '1 year', shortLabel: '1y'},
  {value: 'all', label: 'All', shortLabel: 'All', weight: 0.8},
];

interface RangeControlProps {
  value: RangeName;
  onChange: (range: RangeName) => void;
}

export default function RangeControl(controlProps: RangeControlProps): ReactElement {
  const segments = useIsLargeText()
    ? RANGES.map(range => ({...range, label: range.shortLabel, accessibilityLabel: range.label}))
    : RANGES;
  return <SegmentedControl segments={segments} {...controlProps} />;
}
