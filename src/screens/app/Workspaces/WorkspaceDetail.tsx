import type {ReactElement} from 'react';
import SectionTitle from '../../../components/primitives/SectionTitle';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import UnavailableState from '../../../components/states/UnavailableState';
import {useWorkspaceMembers, useWorkspaces} from '../../../hooks/queries/workspaces';
import {formatCount} from '../../../utils/text';
import WorkspaceMemberRow from './WorkspaceMemberRow';
import WorkspaceSettings from './WorkspaceSettings';

interface WorkspaceDetailProps {
  workspaceId: string;
}

export default function WorkspaceDetail({workspaceId}: WorkspaceDetailProps): ReactElement {
  const workspace = useWorkspaces().data?.find(({id}) => id === workspaceId);
  const membersQuery = useWorkspaceMembers(workspaceId);
  if (!workspace) {
    return <UnavailableState message="You are no longer a member of this workspace." />;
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
      renderItem={member => <WorkspaceMemberRow workspace={workspace} member={member} />}
    />
  );
}
