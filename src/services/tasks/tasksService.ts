import type {Task, UserReference} from '../../api/generated';
import type {CoreServices} from '../coreServices';
import {createChangeQueue} from '../records/changeQueue';
import type {SessionService} from '../sessionService';
import {TASK_RECORD_TYPE} from './taskRecordType';

export type TaskFields = Pick<
  Task,
  'workspaceId' | 'title' | 'description' | 'assigneeId' | 'assigneeName' | 'dueDate' | 'status' | 'documentId'
>;

/** Each change is queued in the outbox. */
export interface TasksService extends SessionService {
  createTask(fields: TaskFields, creator: UserReference): void;
  updateTask(task: Task, changedFields: Partial<TaskFields>): void;
  deleteTask(task: Task): void;
}

function getCompletion(status: Task['status']): Pick<Task, 'completedAt'> {
  return {completedAt: status === 'done' ? new Date().toISOString() : null};
}

export function createTasksService(coreServices: CoreServices): TasksService {
  const enqueueChange = createChangeQueue(coreServices, TASK_RECORD_TYPE);
  return {
    createTask(fields, creator) {
      const record = {
        ...fields,
        ...getCompletion(fields.status),
        id: coreServices.nativeServices.cryptography.generateUuid(),
        creatorId: creator.id,
        creatorName: creator.name,
        createdAt: new Date().toISOString(),
        capabilities: {canEdit: true, canDelete: true},
      };
      enqueueChange({type: 'create', record, changedFields: {}});
    },
    updateTask(record, changedFields) {
      const completion = changedFields.status && getCompletion(changedFields.status);
      enqueueChange({type: 'update', record, changedFields: {...changedFields, ...completion}});
    },
    deleteTask: record => enqueueChange({type: 'delete', record, changedFields: {}}),
  };
}
