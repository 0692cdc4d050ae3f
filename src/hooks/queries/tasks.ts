import {getTask, listTasks, type Task} from '../../api/generated';
import {createWholeListOptions} from '../../services/cache/paging';
import type {TaskFilter} from '../../services/tasks/taskFilter';
import {getTasksQueryOptions} from '../../services/tasks/taskQueries';
import {TASK_RECORD_TYPE} from '../../services/tasks/taskRecordType';
import {useRecord, useRecordList, type RecordListQuery, type RecordQuery} from './records';

export function useTasks(filter: TaskFilter): RecordListQuery<Task> {
  return useRecordList(TASK_RECORD_TYPE, filter, getTasksQueryOptions(filter));
}

/** Loads every page at once, so `filter` must keep the list short. */
export function useWholeTaskList(filter: TaskFilter): RecordQuery<Task[]> {
  const options = createWholeListOptions(['task', 'list', filter], page => listTasks({...filter, ...page}));
  return useRecordList(TASK_RECORD_TYPE, filter, options);
}

export function useTask(taskId: string): RecordQuery<Task> {
  return useRecord(TASK_RECORD_TYPE, taskId, {
    queryKey: ['task', taskId],
    queryFn: () => getTask(taskId),
    applyChange: (task, {changedFields}) => ({...task, ...changedFields}),
  });
}
