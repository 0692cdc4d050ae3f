export type TaskStackParams = {
  Tasks: undefined;
  Task: {taskId: string};
};
