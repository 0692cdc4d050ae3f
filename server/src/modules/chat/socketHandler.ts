import {z} from 'zod';
import {parseInput} from '../../http/parseInput.ts';
import {MAX_NAME_LENGTH} from '../../limits.ts';
import type {SocketHandler} from '../../realtime/connections.ts';
import {messageSchema, socketMessageSchema} from './schemas.ts';
import {sendMessage} from './sendMessage.ts';

const echoedFieldsSchema = z.object({clientId: z.string().max(MAX_NAME_LENGTH)});

export const newMessageHandler: SocketHandler = {
  eventName: 'message:new',
  replyEventName: 'message:ack',
  async handle(context, payload) {
    const newMessage = parseInput(socketMessageSchema, payload, 'payload');
    const {entity} = await sendMessage(context, newMessage);
    return {clientId: newMessage.clientId, message: messageSchema.parse(entity)};
  },
  createErrorReply: (payload, error) => ({
    clientId: echoedFieldsSchema.safeParse(payload).data?.clientId ?? null,
    error,
  }),
};
