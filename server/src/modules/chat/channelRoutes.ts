import {createPageSchema, pageQuerySchema} from '../../http/pagination.ts';
import {defineRoute, unwrapCreateResult} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {userSchema} from '../users/schemas.ts';
import {memberParamsSchema} from '../workspaces/schemas.ts';
import {getChannel, listChannels} from './channelQueries.ts';
import {createChannel, openDirectChannel, renameChannel} from './channels.ts';
import {addChannelMember, listChannelMembers, removeChannelMember} from './members.ts';
import {markChannelRead} from './readPositions.ts';
import {
  channelChangesSchema,
  channelSchema,
  memberQuerySchema,
  newChannelSchema,
  newDirectChannelSchema,
  readMarkerSchema,
} from './schemas.ts';

export const channelRoutes = [
  defineRoute({
    method: 'get',
    path: '/channels',
    operationId: 'listChannels',
    summary: "List the caller's channels and direct messages, most recently active first",
    query: pageQuerySchema,
    response: createPageSchema('ChannelPage', channelSchema),
    handle: (context, {query}) => listChannels(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/channels',
    operationId: 'createChannel',
    summary: 'Create a channel for members of a workspace, with the caller as a member',
    minimumRole: 'manager',
    body: newChannelSchema,
    status: 201,
    response: channelSchema,
    handle: async (context, {body, response}) => unwrapCreateResult(response, await createChannel(context, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/channels/direct',
    operationId: 'openDirectChannel',
    summary: "Create the caller's direct channel with a user, or return the existing one with 200",
    body: newDirectChannelSchema,
    status: 201,
    response: channelSchema,
    handle: async (context, {body, response}) =>
      unwrapCreateResult(response, await openDirectChannel(context, body.userId)),
  }),
  defineRoute({
    method: 'get',
    path: '/channels/:id',
    operationId: 'getChannel',
    summary: 'Get a channel',
    params: idParamsSchema,
    response: channelSchema,
    handle: (context, {params}) => getChannel(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/channels/:id',
    operationId: 'renameChannel',
    summary: 'Rename a channel',
    minimumRole: 'manager',
    params: idParamsSchema,
    body: channelChangesSchema,
    response: channelSchema,
    handle: (context, {params, body}) => renameChannel(context, params.id, body.name),
  }),
  defineRoute({
    method: 'get',
    path: '/channels/:id/members',
    operationId: 'listChannelMembers',
    summary: "List a channel's members by name",
    params: idParamsSchema,
    query: memberQuerySchema,
    response: createPageSchema('ChannelMemberPage', userSchema),
    handle: (context, {params, query}) => listChannelMembers(context, params.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/channels/:id/members/:userId',
    operationId: 'addChannelMember',
    summary: "Add a member of the channel's workspace to the channel",
    minimumRole: 'manager',
    params: memberParamsSchema,
    handle: (context, {params}) => addChannelMember(context, params.id, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/channels/:id/members/:userId',
    operationId: 'removeChannelMember',
    summary: 'Leave a channel or, as a manager in it, remove a member',
    params: memberParamsSchema,
    handle: (context, {params}) => removeChannelMember(context, params.id, params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/channels/:id/read',
    operationId: 'markChannelRead',
    summary: "Move the caller's read position forward",
    params: idParamsSchema,
    body: readMarkerSchema,
    handle: (context, {params, body}) => markChannelRead(context, params.id, body.sequence),
  }),
];
