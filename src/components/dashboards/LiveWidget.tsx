import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {RangeName, Widget} from '../../api/generated';
import {useWidgetSeries} from '../../hooks/queries/dashboards';
import PinButton from './PinButton';
import WidgetCard from './WidgetCard';

interface LiveWidgetProps {
  widget: Widget;
  range: RangeName;
}

/** Owns its query, so that an update to one metric renders only the widgets on it. */
export default function LiveWidget({widget, range}: LiveWidgetProps): ReactElement {
  const navigation = useNavigation();
  return (
    <WidgetCard
      widget={widget}
      query={useWidgetSeries(widget, range)}
      accessory={<PinButton widget={widget} />}
      onPress={() => navigation.navigate('Widget', {dashboardId: widget.dashboardId, widgetId: widget.id, range})}
    />
  );
}
