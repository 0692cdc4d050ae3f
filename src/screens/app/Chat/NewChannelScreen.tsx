import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import FormSkeleton from '../../../components/skeleton/FormSkeleton';
import CurrentWorkspaceView from '../../../components/workspaces/CurrentWorkspaceView';
import type {RootScreenProps} from '../../../types/navigation';
import NewChannelForm from './NewChannelForm';

export default function NewChannelScreen({navigation}: RootScreenProps<'NewChannel'>): ReactElement {
  return (
    <ScreenLayout title="New channel">
      <CurrentWorkspaceView skeleton={<FormSkeleton />}>
        {workspace => (
          <NewChannelForm
            initialWorkspaceId={workspace.id}
            onCreated={channelId => navigation.replace('Thread', {channelId})}
          />
        )}
      </CurrentWorkspaceView>
    </ScreenLayout>
  );
}
