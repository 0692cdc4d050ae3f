import {createPageSchema, pageQuerySchema} from '../../http/pagination.ts';
import {defineRoute, unwrapCreateResult} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {addWorkspaceMember, removeWorkspaceMember} from './members.ts';
import {getWorkspace, listWorkspaces} from './queries.ts';
import {memberParamsSchema, newWorkspaceSchema, workspaceChangesSchema, workspaceSchema} from './schemas.ts';
import {createWorkspace, updateWorkspace} from './service.ts';

export const workspaceRoutes = [
  defineRoute({
    method: 'get',
    path: '/workspaces',
    operationId: 'listWorkspaces',
    summary: "List the caller's workspaces, or all of them for an administrator",
    query: pageQuerySchema,
    response: createPageSchema('WorkspacePage', workspaceSchema),
    handle: (context, {query}) => listWorkspaces(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/workspaces',
    operationId: 'createWorkspace',
    summary: 'Create a workspace, with the caller as a member',
    minimumRole: 'manager',
    body: newWorkspaceSchema,
    status: 201,
    response: workspaceSchema,
    handle: async (context, {body, response}) => unwrapCreateResult(response, await createWorkspace(context, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/:id',
    operationId: 'getWorkspace',
    summary: 'Get a workspace',
    params: idParamsSchema,
    response: workspaceSchema,
    handle: (context, {params}) => getWorkspace(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/workspaces/:id',
    operationId: 'updateWorkspace',
    summary: 'Rename a workspace, or change the level that new documents grant to it',
    minimumRole: 'manager',
    params: idParamsSchema,
    body: workspaceChangesSchema,
    response: workspaceSchema,
    handle: (context, {params, body}) => updateWorkspace(context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/workspaces/:id/members/:userId',
    operationId: 'addWorkspaceMember',
    summary: 'Add a member to a workspace',
    minimumRole: 'manager',
    params: memberParamsSchema,
    handle: (context, {params}) => addWorkspaceMember(context, params.id, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/workspaces/:id/members/:userId',
    operationId: 'removeWorkspaceMember',
    summary: 'Remove a member from a workspace, its channels, its events and its document grants',
    minimumRole: 'manager',
    params: memberParamsSchema,
    handle: (context, {params}) => removeWorkspaceMember(context, params.id, params.userId),
  }),
];
