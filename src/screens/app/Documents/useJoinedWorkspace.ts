import type {Workspace} from '../../../api/generated';
import {useJoinedWorkspaces} from '../../../hooks/queries/workspaces';

/** Undefined for the workspace of a document that was shared from outside, whose folders the user cannot see. */
export function useJoinedWorkspace(workspaceId: string | null | undefined): Workspace | undefined {
  return useJoinedWorkspaces().find(workspace => workspace.id === workspaceId);
}
