import type {ReactElement} from 'react';
import SectionTitle from '../../../components/primitives/SectionTitle';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import QueryView from '../../../components/states/QueryView';
import UnavailableState from '../../../components/states/UnavailableState';
import {useWorkspaceMembers, useWorkspaces} from '../../../hooks/queries/workspaces';
import {formatCount} from '../../../utils/text';
import WorkspaceMemberRow from './WorkspaceMemberRow';
import WorkspaceSettings from './WorkspaceSettings';

interface WorkspaceDetailProps {
  workspaceId: string;
  /** Called when the user has left the workspace. */
  onClose: () => void;
}

export default function WorkspaceDetail({workspaceId, onClose}: WorkspaceDetailProps): ReactElement {
  const workspacesQuery = useWorkspaces();
  const workspace = workspacesQuery.data?.find(({id}) => id === workspaceId);
  const membersQuery = useWorkspaceMembers(workspaceId);
  if (!workspace) {
    return (
      <QueryView query={workspacesQuery}>
        {() => <UnavailableState message="You are no longer a member of this workspace." />}
      </QueryView>
    );
  }
  return (
    <QueryList
      query={membersQuery}
      header={
        <>
          <WorkspaceSettings workspace={workspace} />
          <SectionTitle>{formatCount(workspace.memberIds.length, 'member')}</SectionTitle>
        </>
      }
      emptyState={
        <EmptyState
          icon="account-plus-outline"
          title="Nobody here yet"
          message="Add the people who work in this workspace."
        />
      }
      renderItem={member => <WorkspaceMemberRow workspace={workspace} member={member} onLeft={onClose} />}
    />
  );
}
