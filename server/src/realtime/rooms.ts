import type {Server, Socket} from 'socket.io';
import type {BaseDependencies} from '../dependencies.ts';
import type {ApiError} from '../http/ApiError.ts';
import {reportError} from '../http/errorHandler.ts';
import {authoriseSession} from '../modules/auth/authenticate.ts';
import type {SocketScope} from './eventPublisher.ts';

export interface SocketData {
  sessionId: string;
  userId: string;
  orgId: string;
  ip: string;
}

/**
 * A socket joins only its user's and its organisation's room.
 * Each write reads its audience from the database, so no room can hold a stale membership.
 */
export function getRoomName(scope: SocketScope): string {
  return 'userId' in scope ? `user:${scope.userId}` : `org:${scope.orgId}`;
}

/** Tells the client why it is refused, then closes the connection. */
export function rejectSocket(socket: Socket, error: ApiError): void {
  socket.emit('session:error', error.toResponse());
  socket.disconnect(true);
}

export async function revalidateSocket(socket: Socket, dependencies: BaseDependencies): Promise<void> {
  const {sessionId, ip}: SocketData = socket.data;
  try {
    await authoriseSession({...dependencies, ip}, sessionId);
  } catch (error) {
    rejectSocket(socket, reportError(dependencies.logger, error));
  }
}

/** Revalidates this instance's sockets in `roomName`. */
export async function revalidateRoom(io: Server, dependencies: BaseDependencies, roomName: string): Promise<void> {
  const socketIds = [...(io.sockets.adapter.rooms.get(roomName) ?? [])];
  const sockets = socketIds.flatMap(socketId => io.sockets.sockets.get(socketId) ?? []);
  await Promise.all(sockets.map(socket => revalidateSocket(socket, dependencies)));
}
