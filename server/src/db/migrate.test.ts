// The fixture holds demo rows that release 1.0.0 wrote. It is never regenerated.
import {randomBytes} from 'node:crypto';
import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {expect, onTestFinished, test} from 'vitest';
import {createDatabaseIfMissing, dropDatabase, loadDatabaseUrl, replaceDatabaseName} from '../../dev/databases.ts';
import {createLogger} from '../logger.ts';
import {createDatabase, createPool} from './database.ts';
import {hasPendingMigrations, migrateDatabase} from './migrate.ts';

const RELEASED_MIGRATION_COUNT = 3;

async function applyReleasedMigrations(pool) {
  const migrationsDirectory = await mkdtemp(path.join(tmpdir(), 'portico-migrations-'));
  onTestFinished(() => rm(migrationsDirectory, {recursive: true}));
  await cp(new URL('../../migrations', import.meta.url), migrationsDirectory, {recursive: true});
  const journalPath = path.join(migrationsDirectory, 'meta/_journal.json');
  const {entries} = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({entries: entries.slice(0, RELEASED_MIGRATION_COUNT)}));
  await migrate(createDatabase(pool), {migrationsFolder: migrationsDirectory});
}

async function createReleasedDatabase() {
  const databaseUrl = replaceDatabaseName(loadDatabaseUrl(), `portico_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  const logger = createLogger('silent');
  const pool = createPool({DATABASE_URL: databaseUrl, DATABASE_TIMEOUT_MS: 0}, logger);
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  await applyReleasedMigrations(pool);
  await pool.query(await readFile(new URL('../../test/fixtures/database-1.0.0.sql', import.meta.url), 'utf8'));
  return {pool, logger};
}

async function readAllRows({pool}) {
  const {rows: tables} = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rowsByTable = {};
  for (const {tablename} of tables) {
    rowsByTable[tablename] = (await pool.query(`select * from ${tablename} stored order by stored::text`)).rows;
  }
  return rowsByTable;
}

test('a database of release 1.0.0 has pending migrations', async () => {
  expect(await hasPendingMigrations(await createReleasedDatabase())).toBe(true);
});

test('migrating a database of release 1.0.0 keeps every value', async () => {
  const dependencies = await createReleasedDatabase();
  const releasedRows = await readAllRows(dependencies);

  await migrateDatabase(dependencies);

  expect(releasedRows.workspaces).toHaveLength(3);
  expect(await readAllRows(dependencies)).toMatchObject(releasedRows);
});
