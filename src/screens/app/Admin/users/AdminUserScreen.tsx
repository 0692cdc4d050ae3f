import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import type {RootScreenProps} from '../../../../types/navigation';
import UserDetail from './UserDetail';

export default function AdminUserScreen({route}: RootScreenProps<'AdminUser'>): ReactElement {
  return (
    <ScreenLayout title="User">
      <UserDetail userId={route.params.userId} />
    </ScreenLayout>
  );
}
