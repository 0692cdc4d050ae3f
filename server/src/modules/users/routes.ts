import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {getDeletionRequest, requestDataDeletion} from './deletionRequests.ts';
import {getCurrentUser, listActiveUsers} from './directory.ts';
import {currentUserSchema, deletionRequestSchema, userQuerySchema, userSchema} from './schemas.ts';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    response: currentUserSchema,
    handle: context => getCurrentUser(context, context.user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/deletion-request',
    operationId: 'getMyDeletionRequest',
    summary: "Get the state of the caller's data deletion request",
    response: deletionRequestSchema,
    handle: getDeletionRequest,
  }),
  defineRoute({
    method: 'put',
    path: '/me/deletion-request',
    operationId: 'requestDataDeletion',
    summary: "Ask the administrators to erase the caller's personal data",
    response: deletionRequestSchema,
    handle: requestDataDeletion,
  }),
  defineRoute({
    method: 'get',
    path: '/users',
    operationId: 'listUsers',
    summary: 'List active users by name',
    query: userQuerySchema,
    response: createPageSchema('UserPage', userSchema),
    handle: (context, {query}) => listActiveUsers(context, query),
  }),
];
