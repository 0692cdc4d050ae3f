import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import pg from 'pg';
import {describeError} from '../src/fatalError.ts';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const DATABASE_URL_HINT =
  'Set DATABASE_URL in the environment or in server/.env, for example:\n  DATABASE_URL=postgres://user:password@localhost:5432/portico';

/** Loads `server/.env`, if it exists, and returns DATABASE_URL. */
export function loadDatabaseUrl(): string {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl || !URL.canParse(databaseUrl) || !getDatabaseName(databaseUrl)) {
    throw new Error(`DATABASE_URL is not set to the address of a database. ${DATABASE_URL_HINT}`);
  }
  return databaseUrl;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(databaseUrl: string, text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(`Cannot connect to PostgreSQL (${describeError(error)}). ${DATABASE_URL_HINT}`, {cause: error});
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const {rowCount} = await runMaintenanceQuery(databaseUrl, 'select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const dropStatement = `drop database if exists ${pg.escapeIdentifier(databaseName)}`;
  try {
    await runMaintenanceQuery(databaseUrl, `${dropStatement} with (force)`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_CODE)) {
      throw error;
    }
    // Only a superuser can force an autovacuum worker off the database. A plain drop stops that worker by itself.
    await runMaintenanceQuery(
      databaseUrl,
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [databaseName],
    );
    await runMaintenanceQuery(databaseUrl, dropStatement);
  }
}
