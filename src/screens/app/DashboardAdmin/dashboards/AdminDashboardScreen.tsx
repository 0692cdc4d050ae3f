import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import type {RootScreenProps} from '../../../../types/navigation';
import AdminDashboardDetail from './AdminDashboardDetail';

export default function AdminDashboardScreen({navigation, route}: RootScreenProps<'AdminDashboard'>): ReactElement {
  return (
    <ScreenLayout title="Edit dashboard">
      <AdminDashboardDetail dashboardId={route.params.dashboardId} onDeleted={navigation.goBack} />
    </ScreenLayout>
  );
}
