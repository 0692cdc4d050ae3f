import {createAdapter} from '@socket.io/postgres-adapter';
import {Server, type DefaultEventsMap} from 'socket.io';
import {HEARTBEAT_INTERVAL_MS} from '../db/database.ts';
import type {BaseDependencies} from '../dependencies.ts';
import {MAX_JSON_SIZE_BYTES} from '../limits.ts';
import {createAdapterPool} from './adapterPool.ts';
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
  const {logger} = dependencies;
  // Other instances' events and revocations were missed. Reconnecting authorises each client again and makes it catch up.
  const adapterPool = createAdapterPool(dependencies, () => io.local.disconnectSockets(true));
  const io: SocketIoServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    // Above the event limit, so that an oversized event can be answered with an error.
    maxHttpBufferSize: 2 * MAX_JSON_SIZE_BYTES,
    adapter: createAdapter(adapterPool, {
      heartbeatInterval: HEARTBEAT_INTERVAL_MS,
      errorHandler: error => logger.warn({error}, 'socket adapter failed'),
    }),
  });
  io.on('revalidate', roomName => revalidateRoom(io, dependencies, roomName));

  return {
    io,
    eventPublisher: {
      publish(audience, eventName, payload) {
        const scopes = Array.isArray(audience) ? audience.map(userId => ({userId})) : [audience];
        // An empty room list would broadcast to everyone.
        if (scopes.length > 0) {
          io.to(scopes.map(getRoomName)).emit(eventName, payload);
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
