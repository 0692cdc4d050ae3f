import type {ReactElement} from 'react';
import TabScreenLayout from '../../../components/layout/TabScreenLayout';
import CurrentWorkspaceView from '../../../components/workspaces/CurrentWorkspaceView';
import {useWorkspaceSwitcher} from '../../../components/workspaces/useWorkspaceSwitcher';
import FolderBrowser from './FolderBrowser';

export default function DocumentsScreen(): ReactElement {
  return (
    <TabScreenLayout title="Documents" {...useWorkspaceSwitcher()}>
      <CurrentWorkspaceView>
        {workspace => <FolderBrowser key={workspace.id} workspace={workspace} />}
      </CurrentWorkspaceView>
    </TabScreenLayout>
  );
}
