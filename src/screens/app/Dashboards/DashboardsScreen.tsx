import type {ReactElement} from 'react';
import TabScreenLayout from '../../../components/layout/TabScreenLayout';

export default function DashboardsScreen(): ReactElement {
  return <TabScreenLayout title="Dashboards">{null}</TabScreenLayout>;
}
