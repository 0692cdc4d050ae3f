import {receiveMultipart} from '../../http/multipart.ts';
import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {MAX_CSV_SIZE_BYTES} from '../../limits.ts';
import {createUser} from './createUser.ts';
import {decideDeletionRequest} from './deletionRequests.ts';
import {importUsers} from './importUsers.ts';
import {resendInvitation} from './invitation.ts';
import {getManagedUser, listManagedUsers} from './managedUsers.ts';
import {resetUserMfa} from './resetUserMfa.ts';
import {
  deletionDecisionSchema,
  managedUserQuerySchema,
  managedUserSchema,
  newUserSchema,
  userChangesSchema,
  userImportFieldsSchema,
  userImportResultSchema,
  userSchema,
} from './schemas.ts';
import {updateUser} from './updateUser.ts';

export const adminUserRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/users',
    operationId: 'listManagedUsers',
    summary: 'List users by name, deactivated ones included',
    minimumRole: 'admin',
    query: managedUserQuerySchema,
    response: createPageSchema('ManagedUserPage', managedUserSchema),
    handle: (context, {query}) => listManagedUsers(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users',
    operationId: 'createUser',
    summary: 'Add a user and e-mail an invitation',
    minimumRole: 'admin',
    body: newUserSchema,
    status: 201,
    response: userSchema,
    handle: (context, {body}) => createUser(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users/import',
    operationId: 'importUsers',
    summary: 'Add and invite the users in a CSV file',
    minimumRole: 'admin',
    multipartFields: userImportFieldsSchema,
    response: userImportResultSchema,
    handle: (context, {request}) =>
      receiveMultipart(request, {fieldsSchema: userImportFieldsSchema, maxSizeBytes: MAX_CSV_SIZE_BYTES}, upload =>
        importUsers(context, upload),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/users/:id',
    operationId: 'getManagedUser',
    summary: 'Get a user',
    minimumRole: 'admin',
    params: idParamsSchema,
    response: managedUserSchema,
    handle: (context, {params}) => getManagedUser(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/users/:id',
    operationId: 'updateUser',
    summary: 'Edit, deactivate or reactivate a user',
    minimumRole: 'admin',
    params: idParamsSchema,
    body: userChangesSchema,
    response: managedUserSchema,
    handle: (context, {params, body}) => updateUser(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users/:id/invitation',
    operationId: 'resendInvitation',
    summary: 'E-mail the invitation again',
    minimumRole: 'admin',
    params: idParamsSchema,
    handle: (context, {params}) => resendInvitation(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users/:id/reset-mfa',
    operationId: 'resetUserMfa',
    summary: "Remove a user's authenticator and recovery codes",
    minimumRole: 'admin',
    params: idParamsSchema,
    handle: (context, {params}) => resetUserMfa(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users/:id/deletion-decision',
    operationId: 'decideDeletionRequest',
    summary: "Erase a user's personal data as they requested, or reject the request",
    minimumRole: 'admin',
    params: idParamsSchema,
    body: deletionDecisionSchema,
    handle: (context, {params, body}) => decideDeletionRequest(context, params.id, body),
  }),
];
