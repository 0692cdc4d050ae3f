import type {ReactElement, ReactNode} from 'react';
import type {MetricPoint} from '../../../api/generated';
import FigureText from '../../../components/charts/FigureText';
import ListRow from '../../../components/primitives/ListRow';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {formatPointTime} from '../../../utils/metricDates';
import {formatExactValue} from '../../../utils/metricValues';
import {joinCaption} from '../../../utils/text';

interface PointRowProps {
  point: MetricPoint;
  /** Follows the point's label in the caption. */
  note?: string;
  accessory?: ReactNode;
}

export default function PointRow({point, note, accessory}: PointRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const value = <FigureText className="shrink font-bold">{formatExactValue(point.value)}</FigureText>;
  return (
    <ListRow
      title={formatPointTime(point)}
      caption={joinCaption(point.label, note)}
      trailing={!isLargeText && value}
      accessory={accessory}>
      {isLargeText && value}
    </ListRow>
  );
}
