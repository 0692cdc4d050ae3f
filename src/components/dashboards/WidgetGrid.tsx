import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {RangeName, Widget} from '../../api/generated';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useMeasuredSize} from '../charts/useMeasuredSize';
import {distributeRows, groupIntoRows} from './arrangeWidgets';
import LiveWidget from './LiveWidget';

const MIN_COLUMN_WIDTH = 330;
const MAX_COLUMN_COUNT = 3;

interface WidgetGridProps {
  widgets: Widget[];
  range: RangeName;
}

export default function WidgetGrid({widgets, range}: WidgetGridProps): ReactElement {
  const {width, onLayout} = useMeasuredSize();
  const rows = groupIntoRows(widgets, useIsLargeText() ? 1 : 2);
  const columnCount = Math.max(1, Math.min(Math.floor(width / MIN_COLUMN_WIDTH), MAX_COLUMN_COUNT, rows.length));
  return (
    <View onLayout={onLayout} className="flex-row items-start gap-3">
      {distributeRows(rows, columnCount).map((columnRows, columnIndex) => (
        <View key={columnIndex} className="flex-1 gap-3">
          {columnRows.map(row => (
            <View key={row[0]?.id} className="flex-row gap-3">
              {row.map(widget => (
                <View key={widget.id} className="flex-1">
                  <LiveWidget widget={widget} range={range} />
                </View>
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
