import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ROLE_LABELS} from '../../../api/labels';
import TabScreenLayout from '../../../components/layout/TabScreenLayout';
import EmptyState from '../../../components/states/EmptyState';
import CurrentWorkspaceView from '../../../components/workspaces/CurrentWorkspaceView';
import {useWorkspaceSwitcher} from '../../../components/workspaces/useWorkspaceSwitcher';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {getFirstName, joinCaption} from '../../../utils/text';

export default function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const {subtitle, subtitleAction} = useWorkspaceSwitcher();
  const openDocuments = (): void => navigation.navigate('Main', {screen: 'Tabs', params: {screen: 'Documents'}});
  return (
    <TabScreenLayout
      title={`Hi ${getFirstName(user.name)}`}
      subtitle={joinCaption(ROLE_LABELS[user.role], subtitle)}
      subtitleAction={subtitleAction}>
      <CurrentWorkspaceView>
        {workspace => (
          <EmptyState
            icon="folder-outline"
            title={`Welcome to ${workspace.name}`}
            action={{label: 'Open documents', onPress: openDocuments}}
          />
        )}
      </CurrentWorkspaceView>
    </TabScreenLayout>
  );
}
