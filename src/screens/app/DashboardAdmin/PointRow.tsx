import type {ReactElement, ReactNode} from 'react';
import type {MetricPoint} from '../../../api/generated';
import ListRow from '../../../components/primitives/ListRow';
import Text from '../../../components/primitives/Text';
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
  return (
    <ListRow
      title={formatPointTime(point)}
      caption={joinCaption(point.label, note)}
      trailing={<Text className="shrink font-bold">{formatExactValue(point.value)}</Text>}
      accessory={accessory}
    />
  );
}
