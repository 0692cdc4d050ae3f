import {useInfiniteQuery, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  addWorkspaceMember,
  createWorkspace,
  removeWorkspaceMember,
  updateWorkspace,
  type NewWorkspace,
  type User,
  type Workspace,
  type WorkspaceChanges,
} from '../../api/generated';
import type {PagedQuery} from '../../services/cache/paging';
import {getWorkspaceMembersQueryOptions, workspacesQueryOptions} from '../../services/directory/directoryQueries';
import {saveNewGroup, type GroupApi} from '../../services/directory/saveNewGroup';
import {selectWorkspace, useWorkspaceStore} from '../../stores/useWorkspaceStore';
import {useCurrentUser} from '../useCurrentUser';
import {useServerMutation, type ServerMutation} from './useServerMutation';

const WORKSPACE_API: GroupApi<NewWorkspace> = {
  createGroup: createWorkspace,
  updateGroup: updateWorkspace,
  addMember: addWorkspaceMember,
  removeMember: removeWorkspaceMember,
};

/** For an administrator this includes workspaces of which they are not a member. */
export function useWorkspaces(): UseQueryResult<Workspace[]> {
  return useQuery(workspacesQueryOptions);
}

export function useJoinedWorkspaces(): Workspace[] {
  return useWorkspaces().data?.filter(workspace => workspace.isMember) ?? [];
}

/** The workspace chosen in the switcher, or else the user's first. */
export function useCurrentWorkspace(): Workspace | undefined {
  const workspaces = useJoinedWorkspaces();
  const selectedWorkspaceId = useWorkspaceStore(state => state.selectedWorkspaceId);
  const currentWorkspace = workspaces.find(workspace => workspace.id === selectedWorkspaceId) ?? workspaces[0];
  const currentWorkspaceId = currentWorkspace?.id;

  // The default is stored too. The list is in name order, so a rename or a new membership would otherwise change it.
  useEffect(() => {
    if (currentWorkspaceId) {
      selectWorkspace(currentWorkspaceId);
    }
  }, [currentWorkspaceId]);

  return currentWorkspace;
}

export function useWorkspaceMembers(workspaceId: string): PagedQuery<User> {
  return useInfiniteQuery(getWorkspaceMembersQueryOptions(workspaceId));
}

export function useCreateWorkspace(): ServerMutation<string, NewWorkspace> {
  const user = useCurrentUser();
  return useServerMutation('workspace', newWorkspace => saveNewGroup(WORKSPACE_API, newWorkspace, user.id), {
    successMessage: 'Workspace created',
    isErrorHandled: true,
  });
}

export function useRenameWorkspace(workspaceId: string): ServerMutation<Workspace, string> {
  return useServerMutation('workspace', name => updateWorkspace(workspaceId, {name}), {isErrorHandled: true});
}

export function useSetDefaultLevel(workspaceId: string): ServerMutation<Workspace, WorkspaceChanges['defaultLevel']> {
  return useServerMutation('workspace', defaultLevel => updateWorkspace(workspaceId, {defaultLevel}));
}

export function useAddWorkspaceMembers(workspaceId: string): ServerMutation<unknown, string[]> {
  return useServerMutation(
    'workspace',
    userIds => Promise.all(userIds.map(userId => addWorkspaceMember(workspaceId, userId))),
    {successMessage: 'Members added', isErrorHandled: true},
  );
}

export function useRemoveWorkspaceMember(workspaceId: string): ServerMutation<void, string> {
  return useServerMutation('workspace', userId => removeWorkspaceMember(workspaceId, userId), {
    successMessage: 'Member removed',
    isErrorHandled: true,
  });
}

export function useLeaveWorkspace(workspaceId: string): ServerMutation<void> {
  const user = useCurrentUser();
  return useServerMutation('workspace', () => removeWorkspaceMember(workspaceId, user.id), {
    successMessage: 'You left the workspace',
    isErrorHandled: true,
  });
}
