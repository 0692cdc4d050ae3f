import {pageQuerySchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {listDevices} from './queries.ts';
import {revokeDevice, revokeOwnDevice} from './revocation.ts';
import {devicePageSchema, deviceQuerySchema, deviceSchema} from './schemas.ts';

export const deviceRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/devices',
    operationId: 'listMyDevices',
    summary: "List the caller's active devices",
    query: pageQuerySchema,
    response: devicePageSchema,
    handle: (context, {query}) => listDevices(context, {...query, userId: context.user.id, status: 'active'}),
  }),
  defineRoute({
    method: 'post',
    path: '/me/devices/:id/revoke',
    operationId: 'revokeMyDevice',
    summary: "Revoke one of the caller's devices",
    params: idParamsSchema,
    response: deviceSchema,
    handle: (context, {params}) => revokeOwnDevice(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/devices',
    operationId: 'listDevices',
    summary: "List the organisation's devices by their user's name",
    minimumRole: 'admin',
    query: deviceQuerySchema,
    response: devicePageSchema,
    handle: (context, {query}) => listDevices(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/devices/:id/revoke',
    operationId: 'revokeDevice',
    summary: 'Revoke a device, which signs it out and wipes it at its next contact',
    minimumRole: 'admin',
    params: idParamsSchema,
    response: deviceSchema,
    handle: (context, {params}) => revokeDevice(context, params.id),
  }),
];
