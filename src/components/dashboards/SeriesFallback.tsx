import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {WidgetSeries} from '../../api/generated';
import {useIsOnline} from '../../hooks/useIsOnline';
import Button from '../primitives/Button';
import Icon, {type IconName} from '../primitives/Icon';
import Text from '../primitives/Text';
import {getVisibleData, type QueryState} from '../states/queryData';
import type {WidgetShape} from './arrangeWidgets';
import WidgetSkeleton from './WidgetSkeleton';

interface SeriesFallbackProps {
  query: QueryState<WidgetSeries>;
  shape: WidgetShape;
  height: number;
}

/** What one widget shows in place of its figures: the empty, offline, error or loading state. */
export default function SeriesFallback({query, shape, height}: SeriesFallbackProps): ReactElement {
  const isOnline = useIsOnline();
  const series = getVisibleData(query);

  function renderNote(icon: IconName, message: string, action?: ReactElement): ReactElement {
    return (
      <View className="items-center justify-center gap-1" style={{minHeight: height}}>
        {shape !== 'progress' && <Icon name={icon} />}
        <Text variant="caption" className="text-center">
          {message}
        </Text>
        {action}
      </View>
    );
  }

  if (series) {
    return renderNote('chart-timeline-variant', series.newestPointAt ? 'No data in this period' : 'No data yet');
  }
  if (!isOnline) {
    return renderNote('cloud-off-outline', 'Not available offline');
  }
  if (query.error) {
    const retryButton = <Button variant="link" icon="refresh" label="Retry" onPress={query.refetch} />;
    return renderNote('alert-circle-outline', 'This could not be loaded', retryButton);
  }
  return <WidgetSkeleton shape={shape} height={height} />;
}
