import type {ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import type {Dashboard, LayoutChanges, Widget} from '../../../api/generated';
import MoveButtons from '../../../components/dashboards/MoveButtons';
import PinButton from '../../../components/dashboards/PinButton';
import {WIDGET_TYPES} from '../../../components/dashboards/widgetLabels';
import Button from '../../../components/primitives/Button';
import IconButton from '../../../components/primitives/IconButton';
import RowGroup from '../../../components/primitives/RowGroup';
import Text from '../../../components/primitives/Text';
import {useAppServices} from '../../../hooks/useAppServices';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {listVisibleWidgets, toggleId} from '../../../utils/dashboardLayout';
import {mergeClasses} from '../../../utils/mergeClasses';

interface LayoutEditorProps {
  dashboard: Dashboard;
}

export default function LayoutEditor({dashboard}: LayoutEditorProps): ReactElement {
  const {dashboards} = useAppServices();
  const isLargeText = useIsLargeText();
  const {widgetOrder, hidden, pinnedWidgetIds} = dashboard.layout;
  const visibleWidgets = listVisibleWidgets(dashboard);
  const hiddenWidgets = dashboard.widgets.filter(widget => hidden.includes(widget.id));
  const changeLayout = (changes: Partial<LayoutChanges>): void => dashboards.changeLayout(dashboard, changes);

  function toggleWidget({id: widgetId, title}: Widget): void {
    changeLayout({hidden: toggleId(hidden, widgetId), pinnedWidgetIds: pinnedWidgetIds.filter(id => id !== widgetId)});
    AccessibilityInfo.announceForAccessibility(`${title} ${hidden.includes(widgetId) ? 'added' : 'removed'}`);
  }

  function reorderWidgets(widgetIds: string[], onApplied: () => void): void {
    changeLayout({widgetOrder: widgetIds});
    onApplied();
  }

  function restoreLayout(): void {
    changeLayout({widgetOrder: [], hidden: []});
    AccessibilityInfo.announceForAccessibility('Original layout restored');
  }

  function renderRow(widget: Widget): ReactElement {
    const isHidden = hidden.includes(widget.id);
    return (
      <View key={widget.id} className={isLargeText ? 'flex-col' : 'flex-row items-center'}>
        <View className={mergeClasses('min-h-[58px] flex-row items-center', !isLargeText && 'flex-1')}>
          <IconButton
            icon={isHidden ? 'plus-circle' : 'minus-circle-outline'}
            color={isHidden ? 'success' : 'danger'}
            label={`${isHidden ? 'Add' : 'Remove'} ${widget.title}`}
            onPress={() => toggleWidget(widget)}
          />
          <View accessible className={mergeClasses('flex-1 py-2', (isHidden || isLargeText) && 'pr-3.5')}>
            <Text variant="rowTitle" numberOfLines={3}>
              {widget.title}
            </Text>
            <Text variant="caption">{WIDGET_TYPES[widget.type].label}</Text>
          </View>
        </View>
        {!isHidden && (
          <View className="flex-row justify-end">
            <PinButton widget={widget} />
            <MoveButtons widget={widget} widgetIds={visibleWidgets.map(({id}) => id)} onReorder={reorderWidgets} />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      {visibleWidgets.length > 0 && <RowGroup caption="On your dashboard">{visibleWidgets.map(renderRow)}</RowGroup>}
      {hiddenWidgets.length > 0 && <RowGroup caption="More widgets">{hiddenWidgets.map(renderRow)}</RowGroup>}
      {(widgetOrder.length > 0 || hiddenWidgets.length > 0) && (
        <Button variant="link" icon="restore" label="Restore the original layout" onPress={restoreLayout} />
      )}
    </>
  );
}
