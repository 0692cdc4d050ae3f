import type {ReactElement} from 'react';
import type {Workspace} from '../../../api/generated';
import SectionTitle from '../../../components/primitives/SectionTitle';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import {useWorkspaceMembers} from '../../../hooks/queries/workspaces';
import {formatCount} from '../../../utils/text';
import WorkspaceMemberRow from './WorkspaceMemberRow';
import WorkspaceSettings from './WorkspaceSettings';

interface WorkspaceContentProps {
  workspace: Workspace;
  onLeft: () => void;
}

export default function WorkspaceContent({workspace, onLeft}: WorkspaceContentProps): ReactElement {
  const membersQuery = useWorkspaceMembers(workspace.id);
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
      renderItem={member => <WorkspaceMemberRow workspace={workspace} member={member} onLeft={onLeft} />}
    />
  );
}
