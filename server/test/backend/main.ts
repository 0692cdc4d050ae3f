// The server behind the app's Jest and end-to-end tests, on a database of its own.
// Usage: main.ts <server port> <control port>
import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createDatabaseIfMissing, dropDatabase, loadDatabaseUrl, replaceDatabaseName} from '../../dev/databases.ts';
import {startMailbox} from '../../dev/mailbox.ts';
import {DEVELOPMENT_SETTINGS} from '../../dev/settings.ts';
import {parseConfig} from '../../src/config.ts';
import {migrateDatabase} from '../../src/db/migrate.ts';
import {createBaseDependencies} from '../../src/dependencies.ts';
import {startServer, stopOnSignal} from '../../src/server.ts';
import {createControlApp} from './controlApp.ts';

const [serverPort, controlPort] = process.argv.slice(2);
const mails = [];
const mailbox = await startMailbox(mail => mails.push(mail));
const environment = {
  ...DEVELOPMENT_SETTINGS,
  DATABASE_URL: replaceDatabaseName(loadDatabaseUrl(), `portico_test_${randomBytes(6).toString('hex')}`),
  STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'portico-test-')),
  SMTP_URL: mailbox.smtpUrl,
  PORT: serverPort,
  PUBLIC_URL: `http://127.0.0.1:${serverPort}`,
  LOG_LEVEL: 'error',
};

await createDatabaseIfMissing(environment.DATABASE_URL);
const baseDependencies = createBaseDependencies(parseConfig(environment));
await migrateDatabase(baseDependencies);
const server = await startServer(baseDependencies);

stopOnSignal(async () => {
  await server.stop();
  await dropDatabase(environment.DATABASE_URL);
  await rm(environment.STORAGE_DIRECTORY, {recursive: true, force: true});
});
// Stops with a test runner that ends without its teardown.
process.on('disconnect', () => process.emit('SIGTERM'));

const controlApp = await createControlApp({dependencies: server.dependencies, environment, mails});
controlApp.listen(Number(controlPort), '127.0.0.1', () => process.send?.('ready'));
