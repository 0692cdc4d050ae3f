import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import Text from '../../../components/primitives/Text';
import {getVisibleData} from '../../../components/states/queryData';
import QueryView from '../../../components/states/QueryView';
import {useDashboard} from '../../../hooks/queries/dashboards';
import type {RootScreenProps} from '../../../types/navigation';
import LayoutEditor from './LayoutEditor';
import UnsavedLayoutNotice from './UnsavedLayoutNotice';

export default function CustomiseDashboardScreen({route}: RootScreenProps<'CustomiseDashboard'>): ReactElement {
  const dashboardQuery = useDashboard(route.params.dashboardId);
  return (
    <ScreenLayout
      title="Customise"
      subtitle={getVisibleData(dashboardQuery)?.title}
      offlineNote="Changes reach your other devices when you reconnect">
      <QueryView query={dashboardQuery}>
        {dashboard => (
          <ScrollContent isForm>
            <Text className="px-1 text-foreground-muted">
              Only you see these changes, on all your devices. Pinned widgets appear on Home and stay available offline.
            </Text>
            <UnsavedLayoutNotice dashboardId={dashboard.id} />
            <LayoutEditor dashboard={dashboard} />
          </ScrollContent>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
