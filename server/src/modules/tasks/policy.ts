import type {AuthenticatedUser} from '../../context.ts';
import type {TaskRow} from '../../db/schema/tasks.ts';
import {hasMinimumRole} from '../users/policy.ts';
import type {Task} from './schemas.ts';

type TaskProgress = Partial<Pick<TaskRow, 'dueDate' | 'status'>>;

/** For a member of the task's workspace. */
export function getTaskCapabilities(
  user: AuthenticatedUser,
  task: Pick<TaskRow, 'creatorId' | 'assigneeId'>,
): Task['capabilities'] {
  const canDelete = task.creatorId === user.id || hasMinimumRole(user, 'manager');
  return {canEdit: canDelete || task.assigneeId === user.id, canDelete};
}

export function canAssignToOthers(user: AuthenticatedUser): boolean {
  return hasMinimumRole(user, 'manager');
}

/** An open task may keep a past due date that it already had while open, so that an overdue task stays editable. */
export function isDueDateAllowed(task: TaskProgress, previousTask: TaskProgress | undefined, today: string): boolean {
  if (!task.dueDate || task.dueDate >= today || task.status === 'done') {
    return true;
  }
  return previousTask?.dueDate === task.dueDate && previousTask.status !== 'done';
}
