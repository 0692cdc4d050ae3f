import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import EmptyState from '../states/EmptyState';

export default function NoWorkspaceState(): ReactElement {
  const navigation = useNavigation();
  if (!useCurrentUser().capabilities.canCreateWorkspace) {
    return (
      <EmptyState
        icon="account-group-outline"
        title="No workspaces yet"
        message="Ask a manager to add you to your team's workspace."
      />
    );
  }
  return (
    <EmptyState
      icon="account-group-outline"
      title="No workspaces yet"
      message="A workspace holds a team's documents, channels and tasks."
      action={{
        label: 'Create your first workspace',
        icon: 'plus',
        needsConnection: true,
        onPress: () => navigation.navigate('NewWorkspace'),
      }}
    />
  );
}
