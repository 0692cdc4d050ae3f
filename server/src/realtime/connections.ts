import type {Dependencies, RequestContext} from '../context.ts';
import type {ErrorResponse} from '../http/ApiError.ts';
import {resolveClientIp} from '../http/clientIp.ts';
import {reportError} from '../http/errorHandler.ts';
import {authenticateAccessToken} from '../modules/auth/authenticate.ts';
import {getRoomName, revalidateSocket} from './rooms.ts';
import {receiveEvents} from './socketEvents.ts';
import type {SocketIoServer} from './socketServer.ts';

export const REVALIDATION_INTERVAL_MS = 120_000;

/** Handles one event from clients. Each event is answered with `replyEventName`. */
export interface SocketHandler {
  eventName: string;
  replyEventName: string;
  handle(context: RequestContext, payload: unknown): Promise<object>;
  createErrorReply(payload: unknown, error: ErrorResponse): object;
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
    // A revocation between the handshake's check and the join did not find this socket in its rooms.
    void revalidateSocket(socket, dependencies);
    // A revocation's event is lost when its instance fails between the commit and the NOTIFY.
    const timer = setInterval(() => revalidateSocket(socket, dependencies), REVALIDATION_INTERVAL_MS);
    socket.on('disconnect', () => clearInterval(timer));
    receiveEvents(socket, dependencies, handlers);
  });
}
