import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import type {RootScreenProps} from '../../../types/navigation';
import WorkspaceDetail from './WorkspaceDetail';

export default function WorkspaceScreen({navigation, route}: RootScreenProps<'Workspace'>): ReactElement {
  return (
    <ScreenLayout isNarrow title="Workspace">
      <WorkspaceDetail workspaceId={route.params.workspaceId} onClose={navigation.goBack} />
    </ScreenLayout>
  );
}
