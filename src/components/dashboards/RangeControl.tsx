import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import type {RangeName} from '../../api/generated';
import SegmentedControl from '../primitives/SegmentedControl';

// Above this, a word no longer fits a fifth of a phone's width.
const MAX_FULL_LABEL_FONT_SCALE = 1.6;

const RANGES: {value: RangeName; label: string; shortLabel: string}[] = [
  {value: '7d', label: '7 days', shortLabel: '7d'},
  {value: '30d', label: '30 days', shortLabel: '30d'},
  {value: '90d', label: '90 days', shortLabel: '90d'},
  {value: '1y', label: '1 year', shortLabel: '1y'},
  {value: 'all', label: 'All', shortLabel: 'All'},
];

interface RangeControlProps {
  value: RangeName;
  onChange: (range: RangeName) => void;
}

export default function RangeControl(controlProps: RangeControlProps): ReactElement {
  const isAbbreviated = useWindowDimensions().fontScale > MAX_FULL_LABEL_FONT_SCALE;
  const segments = RANGES.map(({value, label, shortLabel}) => ({value, label: isAbbreviated ? shortLabel : label}));
  return <SegmentedControl segments={segments} {...controlProps} />;
}
