import type {Pool} from 'pg';
import {createBatchingQuery} from '../db/batchingQuery.ts';
import {createPool} from '../db/database.ts';
import type {BaseDependencies} from '../dependencies.ts';

function createListenerPool({config, logger}: BaseDependencies, onListenerRestored: () => void): Pool {
  const pool = createPool(config, logger, 1);
  let isListenerLost = false;

  return pool.on('connect', client => {
    client.on('end', () => {
      // The adapter reconnects without releasing its lost client, which would keep the pool's only slot.
      if (!pool.ending) {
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
}

/**
 * Socket.IO's adapter listens through `connect` and publishes through `query`, and each gets exactly one connection.
 * A second publisher would reorder events. A second listener, which the adapter opens after a failed LISTEN, would
 * duplicate them. `onListenerRestored` is called when a lost LISTEN connection is back.
 */
export function createAdapterPool(dependencies: BaseDependencies, onListenerRestored: () => void): Pool {
  const listenerPool = createListenerPool(dependencies, onListenerRestored);
  const publisherPool = createPool(dependencies.config, dependencies.logger, 1);
  const adapterPool: Pick<Pool, 'connect' | 'query' | 'end'> = {
    connect: listenerPool.connect.bind(listenerPool),
    // At one round trip per event, this connection would fall behind the writes of all the others.
    query: createBatchingQuery(publisherPool) as Pool['query'],
    async end() {
      await Promise.all([listenerPool.end(), publisherPool.end()]);
    },
  };
  return adapterPool as Pool;
}
