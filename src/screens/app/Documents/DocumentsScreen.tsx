import type {ReactElement} from 'react';
import {View} from 'react-native';
import TabScreenLayout from '../../../components/layout/TabScreenLayout';
import CurrentWorkspaceView from '../../../components/workspaces/CurrentWorkspaceView';
import {useWorkspaceSwitcher} from '../../../components/workspaces/useWorkspaceSwitcher';
import {useCurrentWorkspace} from '../../../hooks/queries/workspaces';
import DocumentShortcuts from './browser/DocumentShortcuts';
import WorkspaceDocuments from './browser/WorkspaceDocuments';

export default function DocumentsScreen(): ReactElement {
  const hasWorkspace = useCurrentWorkspace() !== undefined;
  return (
    <TabScreenLayout title="Documents" {...useWorkspaceSwitcher()}>
      {!hasWorkspace && (
        <View className="px-3 pt-3">
          <DocumentShortcuts />
        </View>
      )}
      <CurrentWorkspaceView>
        {workspace => <WorkspaceDocuments key={workspace.id} workspace={workspace} />}
      </CurrentWorkspaceView>
    </TabScreenLayout>
  );
}
