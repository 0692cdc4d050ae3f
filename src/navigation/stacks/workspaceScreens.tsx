import NewWorkspaceScreen from '../../screens/app/Workspaces/NewWorkspaceScreen';
import WorkspaceScreen from '../../screens/app/Workspaces/WorkspaceScreen';
import WorkspacesScreen from '../../screens/app/Workspaces/WorkspacesScreen';
import {RootStack} from '../RootStack';

export const workspaceScreens = (
  <>
    <RootStack.Screen name="Workspaces" component={WorkspacesScreen} />
    <RootStack.Screen name="Workspace" component={WorkspaceScreen} />
    <RootStack.Screen name="NewWorkspace" component={NewWorkspaceScreen} />
  </>
);
