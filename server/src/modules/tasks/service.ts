import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {applyChangeOnce} from '../../db/applyChangeOnce.ts';
import {insertRowIfAbsent} from '../../db/insertRow.ts';
import {tasks, type TaskRow} from '../../db/schema/tasks.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {CreateResult} from '../../http/route.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {scheduleBuiltInMetrics} from '../metrics/builtInJobs.ts';
import {notifyUsers} from '../notifications/notifyUsers.ts';
import {listJoinedWorkspaceMemberIds, listWorkspaceMemberIds} from '../workspaces/membership.ts';
import {getTaskCapabilities} from './policy.ts';
import {getTask, lockVisibleTask} from './queries.ts';
import type {NewTask, Task, TaskChanges} from './schemas.ts';
import {validateTask} from './validateTask.ts';

function notifyAssignee(
  transaction: RequestContext,
  task: Pick<TaskRow, 'id' | 'title' | 'assigneeId'>,
): Promise<void> {
  return notifyUsers(transaction, [task.assigneeId], {reason: 'task_assigned', refId: task.id, title: task.title});
}

async function applyTaskChange(
  context: RequestContext,
  clientId: string | undefined,
  applyChange: (transaction: RequestContext) => Promise<void>,
): Promise<{isReplay: boolean}> {
  const result = await applyChangeOnce(context, clientId, applyChange);
  // After the commit, so that an organisation's transactions do not wait for each other on the job's row.
  await scheduleBuiltInMetrics(context, context.user.orgId);
  return result;
}

export async function createTask(context: RequestContext, {clientId, ...fields}: NewTask): Promise<CreateResult<Task>> {
  const {user, clock} = context;
  const task = {...fields, id: clientId ?? randomUUID(), orgId: user.orgId, creatorId: user.id, createdAt: clock.now()};
  const {isReplay} = await applyTaskChange(context, clientId, async transaction => {
    const memberIds = await listJoinedWorkspaceMemberIds(transaction, task.workspaceId);
    await validateTask(transaction, task);
    const completedAt = task.status === 'done' ? task.createdAt : null;
    if (!(await insertRowIfAbsent(transaction.db, tasks, {...task, completedAt}))) {
      throw new ApiError('conflict', `clientId ${task.id} belongs to another task`);
    }
    await notifyAssignee(transaction, task);
    publishEntityChange(transaction, memberIds, {entityType: 'task', entityId: task.id});
  });
  return {entity: await getTask(context, task.id), isReplay};
}

export async function updateTask(
  context: RequestContext,
  taskId: string,
  {clientId, ...changes}: TaskChanges,
): Promise<Task> {
  await applyTaskChange(context, clientId, async transaction => {
    const previousTask = await lockVisibleTask(transaction, taskId);
    if (!getTaskCapabilities(context.user, previousTask).canEdit) {
      throw new ApiError('forbidden', `only the creator, the assignee or a manager can change task ${taskId}`);
    }
    const task = {...previousTask, ...changes};
    const memberIds = await listWorkspaceMemberIds(transaction, task.workspaceId);
    await validateTask(transaction, task, previousTask);
    const completedAt = task.status === 'done' ? (previousTask.completedAt ?? context.clock.now()) : null;
    await transaction.db
      .update(tasks)
      .set({...changes, completedAt})
      .where(eq(tasks.id, taskId));

    if (task.assigneeId !== previousTask.assigneeId) {
      await notifyAssignee(transaction, task);
    }
    if (task.status === 'done' && !previousTask.isDone && memberIds.includes(task.creatorId)) {
      await notifyUsers(transaction, [task.creatorId], {reason: 'task_completed', refId: taskId, title: task.title});
    }
    publishEntityChange(transaction, memberIds, {entityType: 'task', entityId: taskId});
  });
  return getTask(context, taskId);
}

export async function deleteTask(context: RequestContext, taskId: string, clientId?: string): Promise<void> {
  await applyTaskChange(context, clientId, async transaction => {
    const task = await lockVisibleTask(transaction, taskId);
    if (!getTaskCapabilities(context.user, task).canDelete) {
      throw new ApiError('forbidden', `only the creator or a manager can delete task ${taskId}`);
    }
    await transaction.db.delete(tasks).where(eq(tasks.id, taskId));
    await recordAuditEntry(transaction, {action: 'deletion', targetType: 'task', targetId: taskId});
    const memberIds = await listWorkspaceMemberIds(transaction, task.workspaceId);
    publishEntityChange(transaction, memberIds, {entityType: 'task', entityId: taskId});
  });
}
