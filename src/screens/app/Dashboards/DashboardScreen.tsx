import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import IconButton from '../../../components/primitives/IconButton';
import {getVisibleData} from '../../../components/states/queryData';
import type {RootScreenProps} from '../../../types/navigation';
import DashboardDetail from './DashboardDetail';
import {useDashboardView} from './useDashboardView';

export default function DashboardScreen({navigation, route}: RootScreenProps<'Dashboard'>): ReactElement {
  const view = useDashboardView(route.params.dashboardId);
  const dashboard = getVisibleData(view.query);
  return (
    <ScreenLayout
      title={dashboard?.title ?? 'Dashboard'}
      offlineNote={view.offlineNote}
      actions={
        Boolean(dashboard?.widgets.length) && (
          <IconButton
            icon="tune-variant"
            label="Customise"
            color="on-brand"
            onPress={() => navigation.navigate('CustomiseDashboard', route.params)}
          />
        )
      }>
      <DashboardDetail view={view} />
    </ScreenLayout>
  );
}
