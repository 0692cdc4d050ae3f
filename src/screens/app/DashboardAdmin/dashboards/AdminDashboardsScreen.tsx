import type {ReactElement} from 'react';
import DashboardRow from '../../../../components/dashboards/DashboardRow';
import NoDashboardsState from '../../../../components/dashboards/NoDashboardsState';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import SplitLayout from '../../../../components/layout/SplitLayout';
import FloatingButton from '../../../../components/primitives/FloatingButton';
import NoSelectionState from '../../../../components/states/NoSelectionState';
import QueryList from '../../../../components/states/QueryList';
import {useManagedDashboards} from '../../../../hooks/queries/managedDashboards';
import {useDetailSelection} from '../../../../hooks/useDetailSelection';
import type {RootScreenProps} from '../../../../types/navigation';
import AdminDashboardDetail from './AdminDashboardDetail';

export default function AdminDashboardsScreen({navigation}: RootScreenProps<'AdminDashboards'>): ReactElement {
  const dashboardsQuery = useManagedDashboards();
  const {
    selection: selectedId,
    openDetail,
    clearSelection,
  } = useDetailSelection(dashboardId => navigation.navigate('AdminDashboard', {dashboardId}));
  return (
    <ScreenLayout title="Dashboards and widgets">
      <SplitLayout
        detail={
          selectedId ? (
            <AdminDashboardDetail key={selectedId} dashboardId={selectedId} onDeleted={clearSelection} />
          ) : (
            <NoSelectionState icon="chart-box-outline" noun="dashboard" />
          )
        }>
        <QueryList
          query={dashboardsQuery}
          emptyState={<NoDashboardsState />}
          renderItem={dashboard => (
            <DashboardRow
              dashboard={dashboard}
              isSelected={dashboard.id === selectedId}
              onPress={() => openDetail(dashboard.id)}
            />
          )}
        />
        <FloatingButton
          label="New dashboard"
          needsConnection
          onPress={() => navigation.navigate('DashboardEditor', {})}
        />
      </SplitLayout>
    </ScreenLayout>
  );
}
