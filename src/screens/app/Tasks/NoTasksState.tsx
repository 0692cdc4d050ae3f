import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import EmptyState from '../../../components/states/EmptyState';
import NoFilterMatchesState from '../../../components/states/NoFilterMatchesState';
import type {TaskScope} from '../../../types/navigation/tasks';

const SCOPE_MESSAGES: Record<TaskScope, string> = {
  assignee: 'Tasks that are assigned to you appear here.',
  creator: 'Tasks that you create appear here.',
  all: 'The tasks of all your workspaces appear here.',
};

interface NoTasksStateProps {
  scope: TaskScope;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export default function NoTasksState({scope, isFiltered, onClearFilter}: NoTasksStateProps): ReactElement {
  const navigation = useNavigation();
  if (isFiltered) {
    return <NoFilterMatchesState onClearFilter={onClearFilter} />;
  }
  return (
    <EmptyState
      icon="checkbox-marked-circle-outline"
      title="No tasks yet"
      message={SCOPE_MESSAGES[scope]}
      action={{label: 'Create a task', icon: 'plus', onPress: () => navigation.navigate('NewTask')}}
    />
  );
}
