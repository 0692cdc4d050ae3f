import type {ServerModule} from '../serverModule.ts';
import {channelRoutes} from './channelRoutes.ts';
import {messageRoutes} from './messageRoutes.ts';
import {messageAcknowledgementSchema, readPositionSchema, socketMessageSchema} from './schemas.ts';
import {newMessageHandler} from './socketHandler.ts';

export const chatModule: ServerModule = {
  routes: [...channelRoutes, ...messageRoutes],
  socketHandlers: [newMessageHandler],
  componentSchemas: {
    SocketMessage: socketMessageSchema,
    MessageAcknowledgement: messageAcknowledgementSchema,
    ReadPosition: readPositionSchema,
  },
};
