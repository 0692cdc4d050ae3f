import type {ReactElement} from 'react';
import type {WidgetSeries} from '../../api/generated';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {formatAge, formatDayAge} from '../../utils/metricDates';
import {joinCaption} from '../../utils/text';
import Text from '../primitives/Text';

interface WidgetCaptionProps {
  series: WidgetSeries | undefined;
  /** A unit that the figures above do not show. */
  unitWord?: string;
}

/** The age of the metric's newest point, which keeps counting while a feed is silent. */
export default function WidgetCaption({series, unitWord}: WidgetCaptionProps): ReactElement {
  const nowMs = useCurrentTime().getTime();
  const formatPointAge = series?.isNewestPointWholeDay ? formatDayAge : formatAge;
  return (
    <Text variant="caption" className="min-h-4">
      {series?.newestPointAt &&
        joinCaption(unitWord && `In ${unitWord}`, `Updated ${formatPointAge(series.newestPointAt, nowMs)}`)}
    </Text>
  );
}
