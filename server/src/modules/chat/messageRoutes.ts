import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute, unwrapCreateResult} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {deleteMessage, editMessage, setReaction} from './changeMessage.ts';
import {listMessages} from './messageQueries.ts';
import {
  messageChangesSchema,
  messageQuerySchema,
  messageSchema,
  newMessageSchema,
  reactionParamsSchema,
} from './schemas.ts';
import {sendMessage} from './sendMessage.ts';

export const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/channels/:id/messages',
    operationId: 'listMessages',
    summary: 'List messages, newest first; with afterChangeSequence, the changed ones, oldest change first',
    params: idParamsSchema,
    query: messageQuerySchema,
    response: createPageSchema('MessagePage', messageSchema),
    handle: (context, {params, query}) => listMessages(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/channels/:id/messages',
    operationId: 'sendMessage',
    summary: 'Send a message',
    params: idParamsSchema,
    body: newMessageSchema,
    status: 201,
    response: messageSchema,
    handle: async (context, {params, body, response}) =>
      unwrapCreateResult(response, await sendMessage(context, {...body, channelId: params.id})),
  }),
  defineRoute({
    method: 'patch',
    path: '/messages/:id',
    operationId: 'editMessage',
    summary: "Edit one of the caller's messages",
    params: idParamsSchema,
    body: messageChangesSchema,
    response: messageSchema,
    handle: (context, {params, body}) => editMessage(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/messages/:id',
    operationId: 'deleteMessage',
    summary: "Delete the content of one of the caller's messages, and return what remains",
    params: idParamsSchema,
    response: messageSchema,
    handle: (context, {params}) => deleteMessage(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/messages/:id/reactions/:type',
    operationId: 'addReaction',
    summary: 'React to a message',
    params: reactionParamsSchema,
    response: messageSchema,
    handle: (context, {params}) => setReaction(context, params.id, params.type, true),
  }),
  defineRoute({
    method: 'delete',
    path: '/messages/:id/reactions/:type',
    operationId: 'removeReaction',
    summary: "Remove the caller's reaction from a message",
    params: reactionParamsSchema,
    response: messageSchema,
    handle: (context, {params}) => setReaction(context, params.id, params.type, false),
  }),
];
