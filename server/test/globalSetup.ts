import {randomBytes} from 'node:crypto';
import {createDatabaseIfMissing, dropDatabase, loadDatabaseUrl, replaceDatabaseName} from '../dev/databases.ts';
import {createPool} from '../src/db/database.ts';
import {migrateDatabase} from '../src/db/migrate.ts';
import {createLogger} from '../src/logger.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = replaceDatabaseName(loadDatabaseUrl(), `portico_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(templateUrl);
  const logger = createLogger('error');
  const pool = createPool({DATABASE_URL: templateUrl, DATABASE_TIMEOUT_MS: 0}, logger);
  await migrateDatabase({pool, logger});
  await pool.end();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
