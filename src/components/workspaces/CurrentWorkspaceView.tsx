import type {ReactElement, ReactNode} from 'react';
import type {Workspace} from '../../api/generated';
import {useCurrentWorkspace, useWorkspaces} from '../../hooks/queries/workspaces';
import QueryView from '../states/QueryView';
import NoWorkspaceState from './NoWorkspaceState';

interface CurrentWorkspaceViewProps {
  children: (workspace: Workspace) => ReactNode;
}

/** Renders content that needs a workspace, or the first step towards having one. */
export default function CurrentWorkspaceView({children}: CurrentWorkspaceViewProps): ReactElement {
  const workspacesQuery = useWorkspaces();
  const workspace = useCurrentWorkspace();
  return (
    <QueryView query={workspacesQuery}>{() => (workspace ? children(workspace) : <NoWorkspaceState />)}</QueryView>
  );
}
