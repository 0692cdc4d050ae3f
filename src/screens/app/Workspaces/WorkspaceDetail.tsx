import type {ReactElement} from 'react';
import QueryView from '../../../components/states/QueryView';
import UnavailableState from '../../../components/states/UnavailableState';
import {useWorkspaces} from '../../../hooks/queries/workspaces';
import WorkspaceContent from './WorkspaceContent';

interface WorkspaceDetailProps {
  workspaceId: string;
  /** Called when the user has left the workspace. */
  onClose: () => void;
}

export default function WorkspaceDetail({workspaceId, onClose}: WorkspaceDetailProps): ReactElement {
  const workspacesQuery = useWorkspaces();
  const workspace = workspacesQuery.data?.find(({id}) => id === workspaceId);
  if (!workspace) {
    return (
      <QueryView query={workspacesQuery}>
        {() => <UnavailableState message="You are no longer a member of this workspace." />}
      </QueryView>
    );
  }
  return <WorkspaceContent workspace={workspace} onLeft={onClose} />;
}
