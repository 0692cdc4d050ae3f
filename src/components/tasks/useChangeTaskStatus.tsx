import type {Task, TaskStatus} from '../../api/generated';
import {useAppServices} from '../../hooks/useAppServices';
import {openSheet} from '../../stores/useSheetStore';
import {toPlainDate} from '../../utils/dates';
import Text from '../primitives/Text';
import ActionMenuSheet from '../sheets/ActionMenuSheet';
import {isTaskOverdue} from './taskLabels';

/** Returns a function that changes a task's status. Reopening a task whose due date has passed asks for a new one. */
export function useChangeTaskStatus(): (task: Task, status: TaskStatus) => void {
  const {tasks, nativeServices} = useAppServices();

  function openReopeningSheet(task: Task, status: TaskStatus): void {
    const reopenTask = (dueDate: string | null): void => tasks.updateTask(task, {status, dueDate});
    openSheet(
      <ActionMenuSheet
        title="Reopen this task"
        header={<Text className="text-foreground-muted">Its due date has passed, so it needs a new one.</Text>}
        actions={[
          {icon: 'calendar-today', label: 'Make it due today', onPress: () => reopenTask(toPlainDate(new Date()))},
          {icon: 'calendar-remove-outline', label: 'Remove the due date', onPress: () => reopenTask(null)},
        ]}
      />,
    );
  }

  return (task, status) => {
    if (task.status === 'done' && isTaskOverdue({...task, status})) {
      openReopeningSheet(task, status);
    } else if (status !== task.status) {
      tasks.updateTask(task, {status});
      if (status === 'done') {
        nativeServices.toast.showMessage('Task done');
      }
    }
  };
}
