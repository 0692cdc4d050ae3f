// graphile-worker leaves the jobs of a killed process locked for four hours. To release them sooner, each worker pool
// holds an advisory lock on its own id, which PostgreSQL drops with the connection. A job whose `locked_by` has no such
// lock was abandoned.
import {once} from 'node:events';
import {setTimeout as waitFor} from 'node:timers/promises';
import type {Pool, PoolClient} from 'pg';
import {HEARTBEAT_INTERVAL_MS} from '../db/database.ts';

/** Holds the lock on `client`, a runner's LISTEN connection. Rejects when that connection ends. */
export async function holdLivenessLock(client: PoolClient, workerPoolId: string): Promise<never> {
  // The runner is about to send its LISTEN, and a client runs one query at a time.
  await once(client, 'drain');
  // Without the keepalives PostgreSQL takes over two hours to notice a host that has lost power.
  await client.query(
    `select pg_advisory_lock(hashtextextended($1, 0)),
      set_config('tcp_keepalives_idle', '30', false),
      set_config('tcp_keepalives_interval', '10', false)`,
    [workerPoolId],
  );
  while (true) {
    await waitFor(HEARTBEAT_INTERVAL_MS, undefined, {ref: false});
    await client.query('select 1');
  }
}

/** The minimum age covers a pool that has fetched its first job before taking its lock. */
export async function unlockAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query(`
    with owners as materialized (
      select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '5 seconds'
    )
    select graphile_worker.force_unlock_workers(array[locked_by]) from owners
    where pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`);
}
