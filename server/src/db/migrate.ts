import {fileURLToPath} from 'node:url';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import type {Dependencies} from '../context.ts';
import {createWorkerLogger} from '../jobs/worker.ts';
import {createDatabase} from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. An advisory lock makes concurrent calls safe. */
export async function migrateDatabase({pool, logger}: Pick<Dependencies, 'pool' | 'logger'>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('portico_migrations'))`);
    await runMigrations({pgPool: pool, logger: createWorkerLogger(logger)});
    await migrate(createDatabase(client), {migrationsFolder: MIGRATIONS_DIRECTORY});
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
