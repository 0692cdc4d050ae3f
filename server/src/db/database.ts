import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from 'pino';

/** The pool, or a transaction on it. */
export type Database = NodePgDatabase;

export function createPool(connectionString: string, logger: Logger, maxConnectionCount = 16): pg.Pool {
  const pool = new pg.Pool({connectionString, max: maxConnectionCount, connectionTimeoutMillis: 10_000});
  // Without both listeners a dropped connection, idle or checked out, is an uncaught exception.
  pool.on('error', error => logger.warn({error}, 'idle PostgreSQL connection failed'));
  pool.on('connect', client => client.on('error', error => logger.debug({error}, 'PostgreSQL connection failed')));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle(client, {casing: 'snake_case'});
}

/** Memoises `prepareQuery` per database, so that a frequent query is built once and planned once per connection. */
export function definePreparedQuery<Query>(prepareQuery: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return db => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}
