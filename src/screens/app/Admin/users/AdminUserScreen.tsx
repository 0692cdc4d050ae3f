import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import {RECONNECT_NOTE} from '../../../../hooks/useIsOnline';
import type {RootScreenProps} from '../../../../types/navigation';
import UserDetail from './UserDetail';

export default function AdminUserScreen({route}: RootScreenProps<'AdminUser'>): ReactElement {
  return (
    <ScreenLayout title="User" offlineNote={RECONNECT_NOTE} isNarrow>
      <UserDetail userId={route.params.userId} />
    </ScreenLayout>
  );
}
