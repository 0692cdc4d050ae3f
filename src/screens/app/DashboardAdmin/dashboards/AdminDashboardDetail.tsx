import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import MoveButtons from '../../../../components/dashboards/MoveButtons';
import {describeAudience, WIDGET_TYPES} from '../../../../components/dashboards/widgetLabels';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import QueryView from '../../../../components/states/QueryView';
import {useDeleteDashboard, useManagedDashboard, useReorderWidgets} from '../../../../hooks/queries/managedDashboards';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {joinCaption} from '../../../../utils/text';
import {formatMetricName} from '../builtInMetrics';
import {confirmDeletion} from '../confirmDeletion';

interface AdminDashboardDetailProps {
  dashboardId: string;
  onDeleted: () => void;
}

export default function AdminDashboardDetail({dashboardId, onDeleted}: AdminDashboardDetailProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const dashboardQuery = useManagedDashboard(dashboardId);
  const reorderWidgets = useReorderWidgets(dashboardId);
  const deleteDashboard = useDeleteDashboard(dashboardId);

  function confirmDashboardDeletion(): void {
    confirmDeletion({
      title: 'Delete this dashboard?',
      message: 'It disappears for everyone, with its widgets. The metrics keep their values.',
      onConfirm: () => deleteDashboard.mutateAsync().then(onDeleted),
    });
  }

  return (
    <QueryView query={dashboardQuery}>
      {dashboard => (
        <ScrollContent isForm>
          <RowGroup caption="Title and audience">
            <ListRow
              title={dashboard.title}
              caption={describeAudience(dashboard)}
              leading={<IconDisc icon="account-eye-outline" tone="warning" />}
              hasChevron
              needsConnection
              onPress={() => navigation.navigate('DashboardEditor', {dashboard})}
            />
          </RowGroup>
          <RowGroup caption="Widgets">
            {dashboard.widgets.map(widget => (
              <ListRow
                key={widget.id}
                title={widget.title}
                caption={joinCaption(WIDGET_TYPES[widget.type].label, formatMetricName(widget.metricKey))}
                leading={<IconDisc icon={WIDGET_TYPES[widget.type].icon} />}
                accessory={
                  <MoveButtons
                    widget={widget}
                    widgetIds={dashboard.widgetIds}
                    isDisabled={!isOnline || reorderWidgets.isPending}
                    onReorder={(widgetIds, onSuccess) => reorderWidgets.mutate(widgetIds, {onSuccess})}
                  />
                }
                needsConnection
                onPress={() => navigation.navigate('WidgetEditor', {dashboardId, widget})}
              />
            ))}
            <ListRow
              title="Add a widget"
              leading={<IconDisc icon="plus" tone="success" />}
              hasChevron
              needsConnection
              onPress={() => navigation.navigate('WidgetEditor', {dashboardId})}
            />
          </RowGroup>
          <Button variant="dangerSubtle" label="Delete dashboard" needsConnection onPress={confirmDashboardDeletion} />
        </ScrollContent>
      )}
    </QueryView>
  );
}
