import {fileURLToPath} from 'node:url';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import type {Dependencies} from '../context.ts';
import {createWorkerLogger} from '../jobs/worker.ts';
import {createDatabase} from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function hasPendingMigrations({pool}: Pick<Dependencies, 'pool'>): Promise<boolean> {
  const journal = await pool.query(`select where to_regclass('drizzle.__drizzle_migrations') is not null`);
  if (journal.rowCount === 0) {
    return true;
  }
  const lastMigration = readMigrationFiles({migrationsFolder: MIGRATIONS_DIRECTORY}).at(-1);
  const {rowCount} = await pool.query('select from drizzle.__drizzle_migrations where created_at >= $1', [
    lastMigration?.folderMillis,
  ]);
  return rowCount === 0;
}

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
