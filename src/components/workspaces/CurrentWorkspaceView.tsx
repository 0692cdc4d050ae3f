import type {ReactElement, ReactNode} from 'react';
import type {Workspace} from '../../api/generated';
import {useCurrentWorkspace, useWorkspaces} from '../../hooks/queries/workspaces';
import ScrollContent from '../layout/ScrollContent';
import QueryView from '../states/QueryView';
import NoWorkspaceState from './NoWorkspaceState';

interface CurrentWorkspaceViewProps {
  skeleton?: ReactElement;
  children: (workspace: Workspace) => ReactNode;
}

/** Renders content that needs a workspace, or the first step towards having one. */
export default function CurrentWorkspaceView({skeleton, children}: CurrentWorkspaceViewProps): ReactElement {
  const workspacesQuery = useWorkspaces();
  const workspace = useCurrentWorkspace();
  return (
    <QueryView query={workspacesQuery} skeleton={skeleton}>
      {() =>
        workspace ? (
          children(workspace)
        ) : (
          <ScrollContent>
            <NoWorkspaceState />
          </ScrollContent>
        )
      }
    </QueryView>
  );
}
