import type {ReactElement} from 'react';
import QueryList from '../../../components/states/QueryList';
import TaskRow from '../../../components/tasks/TaskRow';
import {useTasks} from '../../../hooks/queries/tasks';
import type {TaskFilter} from '../../../services/tasks/taskFilter';

interface TaskListProps {
  filter: TaskFilter;
  emptyState: ReactElement;
  selectedId: string | undefined;
  onOpen: (taskId: string) => void;
}

export default function TaskList({filter, emptyState, selectedId, onOpen}: TaskListProps): ReactElement {
  const tasksQuery = useTasks(filter);
  return (
    <QueryList
      key={JSON.stringify(filter)}
      query={tasksQuery}
      emptyState={emptyState}
      renderItem={task => <TaskRow task={task} isSelected={task.id === selectedId} onPress={() => onOpen(task.id)} />}
    />
  );
}
