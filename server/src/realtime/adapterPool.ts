import type {Pool, PoolClient} from 'pg';
import {createPool} from '../db/database.ts';
import type {BaseDependencies} from '../dependencies.ts';

// One connection listens and one publishes. A second publishing connection would reorder events.
const CONNECTION_COUNT = 2;

/** Creates the pool of Socket.IO's adapter. `onListenerRestored` is called when a lost LISTEN connection is back. */
export function createAdapterPool({config, logger}: BaseDependencies, onListenerRestored: () => void): Pool {
  const pool = createPool(config, logger, CONNECTION_COUNT);
  const acquiredClients = new Set<PoolClient>();
  let isListenerLost = false;

  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client => {
    client.on('end', () => {
      // The adapter reconnects without releasing its lost client, which would keep one of the pool's two slots.
      if (acquiredClients.has(client)) {
        logger.warn('socket adapter lost its LISTEN connection');
        isListenerLost = true;
        client.release(true);
      }
    });
    // The adapter's own heartbeat is a notification, so one arrives within seconds of a new LISTEN.
    client.once('notification', () => {
      if (isListenerLost) {
        isListenerLost = false;
        onListenerRestored();
      }
    });
  });
  return pool;
}
