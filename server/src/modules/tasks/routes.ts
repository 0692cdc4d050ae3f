import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute, unwrapCreateResult} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {getTask, listTasks} from './queries.ts';
import {newTaskSchema, taskChangesSchema, taskDeletionSchema, taskQuerySchema, taskSchema} from './schemas.ts';
import {createTask, deleteTask, updateTask} from './service.ts';

export const taskRoutes = [
  defineRoute({
    method: 'get',
    path: '/tasks',
    operationId: 'listTasks',
    summary: "List the tasks of the caller's workspaces: open ones by due date, then done ones",
    query: taskQuerySchema,
    response: createPageSchema('TaskPage', taskSchema),
    handle: (context, {query}) => listTasks(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks',
    operationId: 'createTask',
    summary: 'Create a task',
    body: newTaskSchema,
    status: 201,
    response: taskSchema,
    handle: async (context, {body, response}) => unwrapCreateResult(response, await createTask(context, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/tasks/:id',
    operationId: 'getTask',
    summary: 'Get a task',
    params: idParamsSchema,
    response: taskSchema,
    handle: (context, {params}) => getTask(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/tasks/:id',
    operationId: 'updateTask',
    summary: 'Change the given fields of a task',
    params: idParamsSchema,
    body: taskChangesSchema,
    response: taskSchema,
    handle: (context, {params, body}) => updateTask(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/tasks/:id',
    operationId: 'deleteTask',
    summary: 'Delete a task',
    params: idParamsSchema,
    query: taskDeletionSchema,
    handle: (context, {params, query}) => deleteTask(context, params.id, query.clientId),
  }),
];
