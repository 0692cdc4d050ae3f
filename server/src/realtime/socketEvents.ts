import type {Socket} from 'socket.io';
import type {Dependencies} from '../context.ts';
import {ApiError} from '../http/ApiError.ts';
import {reportError} from '../http/errorHandler.ts';
import {MAX_JSON_SIZE_BYTES} from '../limits.ts';
import {createRequestContext} from '../modules/auth/authenticate.ts';
import type {SocketHandler} from './connections.ts';
import {rejectSocket, type SocketData} from './rooms.ts';

const SESSION_ERROR_CODES = ['unauthenticated', 'device_revoked', 'ip_not_allowed'];
const MAX_QUEUE_SIZE_BYTES = 4 * MAX_JSON_SIZE_BYTES;
// Added to each queued payload's size, so that the limit also bounds the number of small events.
const EVENT_OVERHEAD_BYTES = 1024;

function measurePayload(payload: unknown): number {
  try {
    return Buffer.byteLength(JSON.stringify(payload) ?? '');
  } catch {
    throw new ApiError('validation_failed', 'payload is nested too deeply');
  }
}

/** Handles the socket's events one at a time, in the order of their arrival, and authorises each from the database. */
export function receiveEvents(socket: Socket, dependencies: Dependencies, handlers: SocketHandler[]): void {
  const {sessionId, ip}: SocketData = socket.data;
  let previousEvent: Promise<unknown> = Promise.resolve();
  let queueSizeBytes = 0;

  async function enqueueEvent(handler: SocketHandler, payload: unknown): Promise<object> {
    const sizeBytes = measurePayload(payload);
    if (sizeBytes > MAX_JSON_SIZE_BYTES) {
      throw new ApiError('payload_too_large', `event exceeds the limit of ${MAX_JSON_SIZE_BYTES} bytes`);
    }
    if (queueSizeBytes > MAX_QUEUE_SIZE_BYTES) {
      throw new ApiError('rate_limited', `unanswered events exceed the limit of ${MAX_QUEUE_SIZE_BYTES} bytes`);
    }
    queueSizeBytes += sizeBytes + EVENT_OVERHEAD_BYTES;
    const reply = previousEvent.then(async () => {
      queueSizeBytes -= sizeBytes + EVENT_OVERHEAD_BYTES;
      return handler.handle(await createRequestContext({...dependencies, ip, timeZone: 'UTC'}, sessionId), payload);
    });
    previousEvent = Promise.allSettled([reply]);
    return reply;
  }

  for (const handler of handlers) {
    socket.on(handler.eventName, async (payload: unknown) => {
      try {
        socket.emit(handler.replyEventName, await enqueueEvent(handler, payload));
      } catch (error) {
        const apiError = reportError(dependencies.logger, error);
        socket.emit(handler.replyEventName, handler.createErrorReply(payload, apiError.toResponse()));
        if (SESSION_ERROR_CODES.includes(apiError.code)) {
          rejectSocket(socket, apiError);
        }
      }
    });
  }
}
