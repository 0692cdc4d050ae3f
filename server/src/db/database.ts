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

const databasesByConnection = new WeakMap<pg.PoolClient, Database>();
const databasesByTransaction = new WeakMap<Database, Database>();

/**
 * Drizzle's own transaction on a pool would build each prepared query again, and never releases a connection that
 * fails at BEGIN.
 */
export async function runPoolTransaction<Result>(
  pool: pg.Pool,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.connect();
  try {
    const db = databasesByConnection.get(connection) ?? createDatabase(connection);
    databasesByConnection.set(connection, db);
    return await db.transaction(transaction => {
      databasesByTransaction.set(transaction, db);
      return operation(transaction);
    });
  } finally {
    connection.release();
  }
}

/** Memoises `prepareQuery`, so that a frequent query is built and planned at most once per connection. */
export function definePreparedQuery<Query>(prepareQuery: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return poolOrTransaction => {
    const db = databasesByTransaction.get(poolOrTransaction) ?? poolOrTransaction;
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}
