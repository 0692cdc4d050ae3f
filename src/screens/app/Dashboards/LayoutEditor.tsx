import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Dashboard, LayoutChanges, Widget} from '../../../api/generated';
import MoveButtons from '../../../components/dashboards/MoveButtons';
import PinButton from '../../../components/dashboards/PinButton';
import {WIDGET_TYPES} from '../../../components/dashboards/widgetLabels';
import Button from '../../../components/primitives/Button';
import IconButton from '../../../components/primitives/IconButton';
import RowGroup from '../../../components/primitives/RowGroup';
import Text from '../../../components/primitives/Text';
import {useAppServices} from '../../../hooks/useAppServices';
import {listVisibleWidgets, toggleId} from '../../../utils/dashboardLayout';

interface LayoutEditorProps {
  dashboard: Dashboard;
}

export default function LayoutEditor({dashboard}: LayoutEditorProps): ReactElement {
  const {dashboards} = useAppServices();
  const {widgetOrder, hidden, pinnedWidgetIds} = dashboard.layout;
  const visibleWidgets = listVisibleWidgets(dashboard);
  const hiddenWidgets = dashboard.widgets.filter(widget => hidden.includes(widget.id));
  const changeLayout = (changes: Partial<LayoutChanges>): void => dashboards.changeLayout(dashboard, changes);

  function toggleWidget(widgetId: string): void {
    changeLayout({hidden: toggleId(hidden, widgetId), pinnedWidgetIds: pinnedWidgetIds.filter(id => id !== widgetId)});
  }

  function renderRow(widget: Widget): ReactElement {
    const isHidden = hidden.includes(widget.id);
    return (
      <View key={widget.id} className="min-h-[58px] flex-row items-center">
        <IconButton
          icon={isHidden ? 'plus-circle' : 'minus-circle-outline'}
          color={isHidden ? 'success' : 'danger'}
          label={`${isHidden ? 'Add' : 'Remove'} ${widget.title}`}
          onPress={() => toggleWidget(widget.id)}
        />
        <View accessible className="flex-1 py-2">
          <Text variant="rowTitle" numberOfLines={3}>
            {widget.title}
          </Text>
          <Text variant="caption">{WIDGET_TYPES[widget.type].label}</Text>
        </View>
        {!isHidden && (
          <>
            <PinButton widget={widget} />
            <MoveButtons
              widget={widget}
              widgetIds={visibleWidgets.map(({id}) => id)}
              onReorder={widgetIds => changeLayout({widgetOrder: widgetIds})}
            />
          </>
        )}
      </View>
    );
  }

  return (
    <>
      {visibleWidgets.length > 0 && <RowGroup caption="On your dashboard">{visibleWidgets.map(renderRow)}</RowGroup>}
      {hiddenWidgets.length > 0 && <RowGroup caption="More widgets">{hiddenWidgets.map(renderRow)}</RowGroup>}
      {(widgetOrder.length > 0 || hiddenWidgets.length > 0) && (
        <Button
          variant="link"
          icon="restore"
          label="Restore the original layout"
          onPress={() => changeLayout({widgetOrder: [], hidden: []})}
        />
      )}
    </>
  );
}
