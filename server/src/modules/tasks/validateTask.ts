import type {RequestContext} from '../../context.ts';
import type {TaskRow} from '../../db/schema/tasks.ts';
import {ApiError, createFieldError} from '../../http/ApiError.ts';
import {toPlainDate} from '../../plainDates.ts';
import {findDocument} from '../documents/queries.ts';
import {lockActiveMembers} from '../workspaces/membership.ts';
import {canAssignToOthers, isDueDateAllowed} from './policy.ts';
import type {NewTask} from './schemas.ts';

/** Checks the fields in which `task` differs from `previousTask`, or all of them for a new task. */
export async function validateTask(context: RequestContext, task: NewTask, previousTask?: TaskRow): Promise<void> {
  const {user, clock, timeZone} = context;
  const {assigneeId, documentId, dueDate} = task;
  if (assigneeId !== previousTask?.assigneeId && assigneeId !== user.id) {
    if (!canAssignToOthers(user)) {
      throw new ApiError('forbidden', `role "${user.role}" cannot set assigneeId to another user`);
    }
    await lockActiveMembers(context, task.workspaceId, [assigneeId], 'assigneeId');
  }
  const today = toPlainDate(clock.now(), timeZone);
  if (!isDueDateAllowed(task, previousTask, today)) {
    throw createFieldError('dueDate', `${dueDate} is before today (${today}), which requires status "done"`);
  }
  if (documentId && documentId !== previousTask?.documentId && !(await findDocument(context, documentId))) {
    throw createFieldError('documentId', `${documentId} is not a document that the caller can read`);
  }
}
