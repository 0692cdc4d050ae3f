import type {ReactElement, ReactNode} from 'react';
import type {MetricPoint} from '../../../api/generated';
import ListRow from '../../../components/primitives/ListRow';
import Text from '../../../components/primitives/Text';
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
  const value = <Text className="shrink font-bold">{formatExactValue(point.value)}</Text>;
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
