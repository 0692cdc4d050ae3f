import {listTasks, type Task} from '../../api/generated';
import {createPagedQueryOptions, type PagedQueryOptions} from '../cache/paging';
import type {TaskFilter} from './taskFilter';

export function getTasksQueryOptions(filter: TaskFilter): PagedQueryOptions<Task> {
  return createPagedQueryOptions(['task', 'list', filter], cursor => listTasks({...filter, cursor}));
}
