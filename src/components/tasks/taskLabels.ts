import type {Task, TaskStatus} from '../../api/generated';
import {formatDay, isPastDate} from '../../utils/dates';
import type {StatusChipProps} from '../primitives/StatusChip';

export const TASK_STATUS_OPTIONS: {value: TaskStatus; label: string}[] = [
  {value: 'todo', label: 'To do'},
  {value: 'in_progress', label: 'In progress'},
  {value: 'done', label: 'Done'},
];

const STATUS_CHIPS: Record<TaskStatus, StatusChipProps> = {
  todo: {label: 'To do', tone: 'neutral'},
  in_progress: {label: 'In progress', tone: 'accent'},
  done: {label: 'Done', tone: 'success', icon: 'check'},
};

export function isTaskOverdue({status, dueDate}: Pick<Task, 'status' | 'dueDate'>): boolean {
  return status !== 'done' && dueDate !== null && isPastDate(dueDate);
}

export function getTaskChip(task: Pick<Task, 'status' | 'dueDate'>): StatusChipProps {
  return isTaskOverdue(task) ? {label: 'Overdue', tone: 'danger'} : STATUS_CHIPS[task.status];
}

/** "Due today" or "Due 5 Jan". */
export function formatDueDate(dueDate: string): string {
  return `Due ${formatDay(dueDate).replace(/^[A-Z]/, initial => initial.toLowerCase())}`;
}
