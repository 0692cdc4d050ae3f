import type {ReactElement} from 'react';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {formatAge} from '../../utils/metricDates';
import {joinCaption} from '../../utils/text';
import Text from '../primitives/Text';

interface WidgetCaptionProps {
  newestPointAt: string | null | undefined;
  /** A unit that the figures above do not show. */
  unitWord?: string;
}

/** The age of the metric's newest point, which keeps counting while a feed is silent. */
export default function WidgetCaption({newestPointAt, unitWord}: WidgetCaptionProps): ReactElement {
  const nowMs = useCurrentTime().getTime();
  return (
    <Text variant="caption" className="min-h-4">
      {newestPointAt && joinCaption(unitWord && `In ${unitWord}`, `Updated ${formatAge(newestPointAt, nowMs)}`)}
    </Text>
  );
}
