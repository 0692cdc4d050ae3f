import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {WidgetSeries} from '../../api/generated';
import {getUnitWord} from '../../utils/metricValues';
import Card from '../primitives/Card';
import Icon from '../primitives/Icon';
import Text from '../primitives/Text';
import {getVisibleData, type QueryState} from '../states/queryData';
import {getWidgetShape, SHAPE_HEIGHTS, type WidgetSettings} from './arrangeWidgets';
import KpiFigure from './KpiFigure';
import SeriesFallback from './SeriesFallback';
import TargetProgress from './TargetProgress';
import WidgetCaption from './WidgetCaption';
import WidgetChart from './WidgetChart';

interface WidgetCardProps {
  widget: WidgetSettings;
  query: QueryState<WidgetSeries>;
  onPress?: () => void;
  /** A button beside the title. A tile has no room for it. */
  accessory?: ReactNode;
}

export default function WidgetCard({widget, query, onPress, accessory}: WidgetCardProps): ReactElement {
  const shape = getWidgetShape(widget);
  const series = getVisibleData(query);

  function renderContent(): ReactElement {
    const height = SHAPE_HEIGHTS[shape].content;
    if (!series || series.currentValue === null) {
      return <SeriesFallback query={query} shape={shape} height={height} />;
    }
    if (shape === 'tile') {
      return <KpiFigure widget={widget} series={series} value={series.currentValue} />;
    }
    if (shape === 'progress') {
      return <TargetProgress widget={widget} value={series.currentValue} />;
    }
    return <WidgetChart widget={widget} series={series} height={height} />;
  }

  if (shape === 'tile') {
    const tile = (
      <Card className="grow gap-0.5">
        <Text variant="caption" numberOfLines={2}>
          {widget.title}
        </Text>
        {renderContent()}
        <WidgetCaption series={series} />
      </Card>
    );
    // Without a series the tile may hold the Retry button, which a screen reader cannot reach inside another button.
    return series && onPress ? (
      <Pressable role="button" onPress={onPress} className="grow active:opacity-70">
        {tile}
      </Pressable>
    ) : (
      tile
    );
  }
  return (
    <Card className="pt-0">
      <View className="-mr-3 flex-row items-start">
        <Pressable
          role={onPress ? 'button' : 'heading'}
          aria-label={widget.title}
          disabled={!onPress}
          onPress={onPress}
          className="min-h-12 flex-1 flex-row items-center gap-0.5 py-2 active:opacity-60">
          <Text variant="cardTitle" numberOfLines={2} className="shrink">
            {widget.title}
          </Text>
          {onPress && <Icon name="chevron-right" size={20} />}
        </Pressable>
        {accessory}
      </View>
      <View className="gap-1.5">
        {renderContent()}
        <WidgetCaption series={series} unitWord={shape === 'timeChart' ? getUnitWord(widget.unit) : ''} />
      </View>
    </Card>
  );
}
