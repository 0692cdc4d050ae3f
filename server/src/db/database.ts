import type {Socket} from 'node:net';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from 'pino';
import type {Config} from '../config.ts';

// Parameters, like each session's TimeZone, are in UTC: neither pg nor Date handles a historical offset with seconds.
pg.defaults.parseInputDatesAsUTC = true;

const CONNECTION_TIMEOUT_MS = 10_000;

/** A connection that is held for LISTEN must carry traffic this often, or it would reach `DATABASE_TIMEOUT_MS`. */
export const HEARTBEAT_INTERVAL_MS = 2000;

/** The pool, or a transaction on it. */
export type Database = NodePgDatabase;

/** pg's `query_timeout` would fail the query but return its stalled connection to the pool. */
function closeOnInactivity(client: pg.PoolClient, timeoutMs: number): void {
  const socket = client.connection.stream as Socket;
  socket.setTimeout(timeoutMs, () => {
    const error = new Error(`PostgreSQL did not respond within DATABASE_TIMEOUT_MS (${timeoutMs})`);
    socket.destroy(Object.assign(error, {code: 'ETIMEDOUT'}));
  });
}

/** A `DATABASE_TIMEOUT_MS` of 0 means no timeout. */
export function createPool(
  {DATABASE_URL, DATABASE_TIMEOUT_MS}: Pick<Config, 'DATABASE_URL' | 'DATABASE_TIMEOUT_MS'>,
  logger: Logger,
  maxConnectionCount = 16,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: DATABASE_URL,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A connection sends each statement at once, without waiting for earlier results. PostgreSQL runs them in order.
    pipeline: true,
    // PostgreSQL does not see a stalled connection close, and would keep its row locks for hours.
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
    // The planner charges for subqueries that never run, and would then compile for longer than the query takes.
    options: '-c jit=off -c TimeZone=UTC',
  });
  pool.on('connect', client => closeOnInactivity(client, DATABASE_TIMEOUT_MS));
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
