import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {Dashboard} from '../../../api/generated';
import EmptyState from '../../../components/states/EmptyState';
import {useCurrentUser} from '../../../hooks/useCurrentUser';

interface NoWidgetsStateProps {
  dashboard: Dashboard;
}

export default function NoWidgetsState({dashboard}: NoWidgetsStateProps): ReactElement {
  const navigation = useNavigation();
  const {canAdminister} = useCurrentUser().capabilities;
  const params = {dashboardId: dashboard.id};
  if (dashboard.widgets.length > 0) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="You have removed every widget"
        message="Add back the ones you want to follow."
        action={{label: 'Add widgets', onPress: () => navigation.navigate('CustomiseDashboard', params)}}
      />
    );
  }
  const addAction = {
    label: 'Add a widget',
    needsConnection: true,
    onPress: () => navigation.navigate('WidgetEditor', params),
  };
  return (
    <EmptyState
      icon="chart-box-plus-outline"
      title="No widgets yet"
      message={
        canAdminister
          ? 'Each widget shows one metric as a number or a chart.'
          : 'They appear here when an administrator adds them.'
      }
      action={canAdminister ? addAction : undefined}
    />
  );
}
