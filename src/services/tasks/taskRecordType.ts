import {createTask, deleteTask, updateTask, type Task, type TaskChanges} from '../../api/generated';
import {defineOutboxKind} from '../outbox/types';
import type {RecordType} from '../records/types';
import {compareTasks, matchTaskFilter, type TaskFilter} from './taskFilter';

const CHANGE_VERBS = {create: 'Create', update: 'Change', delete: 'Delete'};

function toRequestFields({title, description, assigneeId, dueDate, status, documentId}: Partial<Task>): TaskChanges {
  return {title, description, assigneeId, dueDate, status, documentId};
}

export const TASK_RECORD_TYPE: RecordType<Task, TaskFilter> = {
  entityType: 'task',
  outboxKind: defineOutboxKind('task_change'),

  describeChange: ({type, record}) => `${CHANGE_VERBS[type]} task “${record.title}”`,

  sendChange({type, record, changedFields}, clientId) {
    if (type === 'create') {
      const task = {...record, ...changedFields};
      const {workspaceId, title, assigneeId} = task;
      return createTask({...toRequestFields(task), workspaceId, title, assigneeId, clientId});
    }
    return type === 'update'
      ? updateTask(record.id, {...toRequestFields(changedFields), clientId})
      : deleteTask(record.id, {clientId});
  },

  applyToList(tasks, {type, record, changedFields}) {
    const otherTasks = tasks.filter(task => task.id !== record.id);
    const listedTask = tasks.find(task => task.id === record.id);
    return type === 'delete' ? otherTasks : [...otherTasks, {...record, ...listedTask, ...changedFields}];
  },

  getItemKey: task => task.id,
  matchFilter: matchTaskFilter,
  compareItems: compareTasks,
};
