import type {Socket} from 'socket.io';
import type {Dependencies, RequestContext} from '../context.ts';
import {ApiError, type ErrorResponse} from '../http/ApiError.ts';
import {resolveClientIp} from '../http/clientIp.ts';
import {reportError} from '../http/errorHandler.ts';
import {MAX_JSON_SIZE_BYTES} from '../limits.ts';
import {authenticateAccessToken, createRequestContext} from '../modules/auth/authenticate.ts';
import {getRoomName, rejectSocket, type SocketData} from './rooms.ts';
import type {SocketIoServer} from './socketServer.ts';

const SESSION_ERROR_CODES = ['unauthenticated', 'device_revoked', 'ip_not_allowed'];

/** Handles one event from clients. Each event is answered with `replyEventName`. */
export interface SocketHandler {
  eventName: string;
  replyEventName: string;
  handle(context: RequestContext, payload: unknown): Promise<object>;
  createErrorReply(payload: unknown, error: ErrorResponse): object;
}

async function handleEvent(
  socket: Socket,
  dependencies: Dependencies,
  handler: SocketHandler,
  payload: unknown,
): Promise<void> {
  const {sessionId, ip}: SocketData = socket.data;
  try {
    const context = await createRequestContext({...dependencies, ip, timeZone: 'UTC'}, sessionId);
    if (Buffer.byteLength(JSON.stringify(payload) ?? '') > MAX_JSON_SIZE_BYTES) {
      throw new ApiError('payload_too_large', `event exceeds the limit of ${MAX_JSON_SIZE_BYTES} bytes`);
    }
    socket.emit(handler.replyEventName, await handler.handle(context, payload));
  } catch (error) {
    const apiError = reportError(dependencies.logger, error);
    socket.emit(handler.replyEventName, handler.createErrorReply(payload, apiError.toResponse()));
    if (SESSION_ERROR_CODES.includes(apiError.code)) {
      rejectSocket(socket, apiError);
    }
  }
}

export function acceptConnections(io: SocketIoServer, dependencies: Dependencies, handlers: SocketHandler[]): void {
  io.use(async (socket, next) => {
    try {
      const ip = resolveClientIp(socket.request, dependencies.config.TRUSTED_PROXIES);
      const {token} = socket.handshake.auth;
      const {sessionId, user} = await authenticateAccessToken(
        {...dependencies, ip, timeZone: 'UTC'},
        typeof token === 'string' ? token : '',
      );
      socket.data = {sessionId, userId: user.id, orgId: user.orgId, ip};
      next();
    } catch (error) {
      const apiError = reportError(dependencies.logger, error);
      next(Object.assign(new Error(apiError.message), {data: apiError.toResponse()}));
    }
  });

  io.on('connection', socket => {
    void socket.join([getRoomName({userId: socket.data.userId}), getRoomName({orgId: socket.data.orgId})]);
    // One socket's events are handled in the order of their arrival.
    let previousEvent = Promise.resolve();
    for (const handler of handlers) {
      socket.on(handler.eventName, (payload: unknown) => {
        previousEvent = previousEvent.then(() => handleEvent(socket, dependencies, handler, payload));
      });
    }
  });
}
