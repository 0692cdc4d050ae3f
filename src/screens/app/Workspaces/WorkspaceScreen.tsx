import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import type {RootScreenProps} from '../../../types/navigation';
import WorkspaceDetail from './WorkspaceDetail';

export default function WorkspaceScreen({route}: RootScreenProps<'Workspace'>): ReactElement {
  return (
    <ScreenLayout title="Workspace">
      <WorkspaceDetail workspaceId={route.params.workspaceId} />
    </ScreenLayout>
  );
}
