import type {ListTasksParams, Task} from '../../api/generated';

export type TaskFilter = Omit<ListTasksParams, 'cursor' | 'limit'>;

const UNDATED_SORT_DATE = '9999-12-31';

export function matchTaskFilter(task: Task, filter: TaskFilter): boolean {
  const {dueDate} = task;
  const {isDone, dueFrom, dueTo} = filter;
  return (
    (['workspaceId', 'assigneeId', 'creatorId', 'status'] as const).every(
      key => !filter[key] || filter[key] === task[key],
    ) &&
    (isDone === undefined || isDone === (task.status === 'done')) &&
    (!dueFrom || (dueDate !== null && dueDate >= dueFrom)) &&
    (!dueTo || (dueDate !== null && dueDate <= dueTo))
  );
}

function getSortTime({status, dueDate, completedAt, createdAt}: Task): number {
  return status === 'done' ? -Date.parse(completedAt ?? createdAt) : Date.parse(dueDate ?? UNDATED_SORT_DATE);
}

/** The server's order: open tasks by due date, then done tasks, most recently completed first. */
export function compareTasks(first: Task, second: Task): number {
  return (
    Number(first.status === 'done') - Number(second.status === 'done') ||
    getSortTime(first) - getSortTime(second) ||
    (first.id < second.id ? -1 : 1)
  );
}
