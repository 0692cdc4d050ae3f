/** The user's part in the listed tasks. */
export type TaskScope = 'assignee' | 'creator' | 'all';

export type TaskStackParams = {
  Tasks: {scope: TaskScope} | undefined;
  Task: {taskId: string};
  NewTask: undefined;
  EditTask: {taskId: string};
};
