import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import EmptyState from '../states/EmptyState';

export default function NoDashboardsState(): ReactElement {
  const navigation = useNavigation();
  const {canAdminister} = useCurrentUser().capabilities;
  const createAction = {
    label: 'Create your first dashboard',
    icon: 'plus' as const,
    needsConnection: true,
    onPress: () => navigation.navigate('DashboardEditor', {}),
  };
  return (
    <EmptyState
      icon="chart-box-outline"
      title="No dashboards yet"
      message={
        canAdminister
          ? "Show your company's figures as live numbers and charts."
          : 'Dashboards that an administrator shares with you appear here.'
      }
      action={canAdminister ? createAction : undefined}
    />
  );
}
