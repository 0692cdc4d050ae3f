import {createAdapter} from '@socket.io/postgres-adapter';
import {Server, type DefaultEventsMap} from 'socket.io';
import {createPool} from '../db/database.ts';
import type {BaseDependencies} from '../dependencies.ts';
import {MAX_JSON_SIZE_BYTES} from '../limits.ts';
import type {EventPublisher} from './eventPublisher.ts';
import {getRoomName, revalidateRoom, type SocketData} from './rooms.ts';

export type SocketIoServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  {revalidate: (roomName: string) => void},
  SocketData
>;

interface SocketServer {
  io: SocketIoServer;
  eventPublisher: EventPublisher;
  /** Also closes the attached HTTP server. */
  close(): Promise<void>;
}

export function createSocketServer(dependencies: BaseDependencies): SocketServer {
  const {config, logger} = dependencies;
  // One connection listens and one publishes. A second publishing connection would reorder events.
  const adapterPool = createPool(config.DATABASE_URL, logger, 2);
  const io: SocketIoServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    // Above the event limit, so that an oversized event can be answered with an error.
    maxHttpBufferSize: 2 * MAX_JSON_SIZE_BYTES,
    adapter: createAdapter(adapterPool, {errorHandler: error => logger.warn({error}, 'socket adapter failed')}),
  });
  io.on('revalidate', roomName => revalidateRoom(io, dependencies, roomName));

  return {
    io,
    eventPublisher: {
      publish(userIds, eventName, payload) {
        // An empty room list would broadcast to everyone.
        if (userIds.length > 0) {
          io.to(userIds.map(userId => getRoomName({userId}))).emit(eventName, payload);
        }
      },
      revalidateSockets(scope) {
        io.serverSideEmit('revalidate', getRoomName(scope));
        void revalidateRoom(io, dependencies, getRoomName(scope));
      },
    },
    async close() {
      await io.close();
      await adapterPool.end();
    },
  };
}
