import type {ReactElement} from 'react';
import {G, Line, Text as SvgText} from 'react-native-svg';
import {FONT_FAMILIES} from '../../config/theme';
import {useTheme} from '../../hooks/useTheme';
import type {BucketAxis} from '../../utils/metricDates';
import {CHARACTER_WIDTH_RATIO, type PlotLayout} from './plotLayout';
import {selectLabelIndexes} from './scale';

// The width that one date label needs with its spacing, relative to the font size.
const DATE_LABEL_SPACING_RATIO = 7;

interface ChartAxesProps {
  layout: PlotLayout;
  bucketAxis: BucketAxis;
  fontSize: number;
}

export default function ChartAxes({layout, bucketAxis, fontSize}: ChartAxesProps): ReactElement {
  const {colors} = useTheme();
  const {left, right, bottom, baselineY, ticks} = layout;
  const textProps = {fontSize, fontFamily: FONT_FAMILIES.normal, fill: colors['foreground-muted']};
  const maxLabelCount = Math.floor((right - left) / (fontSize * DATE_LABEL_SPACING_RATIO));

  /** Centres a label under its bucket, unless it would then reach past an edge. */
  function alignLabel(x: number, label: string): {x: number; textAnchor: 'start' | 'middle' | 'end'} {
    const halfWidth = (label.length * fontSize * CHARACTER_WIDTH_RATIO) / 2;
    if (x - halfWidth < left) {
      return {x: left, textAnchor: 'start'};
    }
    return x + halfWidth > right ? {x: right, textAnchor: 'end'} : {x, textAnchor: 'middle'};
  }

  return (
    <G>
      {ticks.map(({label, y}) => (
        <G key={label}>
          <Line
            x1={left}
            x2={right}
            y1={y}
            y2={y}
            stroke={colors.divider}
            strokeDasharray={y === baselineY ? undefined : [3, 3]}
          />
          <SvgText {...textProps} x={left - 6} y={y + fontSize / 3} textAnchor="end">
            {label}
          </SvgText>
        </G>
      ))}
      {selectLabelIndexes(bucketAxis.bucketCount, maxLabelCount).map(bucketIndex => {
        const label = bucketAxis.formatAxisLabel(bucketIndex);
        return (
          <SvgText
            key={bucketIndex}
            {...textProps}
            {...alignLabel(layout.getBucketX(bucketIndex), label)}
            y={bottom + fontSize + 8}>
            {label}
          </SvgText>
        );
      })}
    </G>
  );
}
