import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import DashboardRow from '../../../components/dashboards/DashboardRow';
import NoDashboardsState from '../../../components/dashboards/NoDashboardsState';
import SplitLayout from '../../../components/layout/SplitLayout';
import TabScreenLayout from '../../../components/layout/TabScreenLayout';
import QueryList from '../../../components/states/QueryList';
import {useDashboards} from '../../../hooks/queries/dashboards';
import {useDetailSelection} from '../../../hooks/useDetailSelection';
import DashboardDetail from './DashboardDetail';
import {useDashboardView} from './useDashboardView';

// Below this width the pane would have one column, so a dashboard opens on the whole screen and gets two or three.
const SPLIT_MIN_WIDTH = 1050;

export default function DashboardsScreen(): ReactElement {
  const navigation = useNavigation();
  const dashboardsQuery = useDashboards();
  const isSplit = useWindowDimensions().width >= SPLIT_MIN_WIDTH;
  const {selection, openDetail} = useDetailSelection(
    dashboardId => navigation.navigate('Dashboard', {dashboardId}),
    SPLIT_MIN_WIDTH,
  );
  const dashboardIds = dashboardsQuery.data?.map(dashboard => dashboard.id) ?? [];
  const selectedId = isSplit ? (dashboardIds.find(id => id === selection) ?? dashboardIds[0]) : undefined;
  const view = useDashboardView(selectedId);

  const list = (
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
  );
  return (
    <TabScreenLayout title="Dashboards" offlineNote={view.offlineNote}>
      {selectedId ? (
        <SplitLayout detail={<DashboardDetail key={selectedId} view={view} hasTitle />}>{list}</SplitLayout>
      ) : (
        list
      )}
    </TabScreenLayout>
  );
}
