import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import {eq} from 'drizzle-orm';
import {expect, onTestFinished, test} from 'vitest';
import {createDatabaseIfMissing, dropDatabase} from '../dev/databases.ts';
import {runCli} from '../test/cli.ts';
import {createTestOrganisation, createTestUser, findAuditEntries} from '../test/factories.ts';
import {db, testServer} from '../test/testServer.ts';
import {runCommandLine} from './commandLine.ts';
import {organisations, users} from './db/schema/accounts.ts';

function createOrganisationArgs(overrides = {}) {
  const options = {
    name: 'Larch',
    domain: `${randomUUID()}.example`,
    'admin-name': 'Noor Haddad',
    'admin-email': 'Noor@Larch.example',
    ...overrides,
  };
  const givenOptions = Object.entries(options).filter(([, value]) => value !== undefined);
  return ['create-organisation', ...givenOptions.flatMap(([name, value]) => [`--${name}`, value])];
}

async function createEmptyDatabaseEnvironment() {
  const databaseUrl = new URL(testServer.environment.DATABASE_URL);
  databaseUrl.pathname += '_empty';
  await createDatabaseIfMissing(databaseUrl.href);
  onTestFinished(() => dropDatabase(databaseUrl.href));
  return {...testServer.environment, DATABASE_URL: databaseUrl.href};
}

test('migrate prepares an empty database', async () => {
  const environment = await createEmptyDatabaseEnvironment();

  await runCommandLine(['migrate'], environment);

  expect(await runCommandLine(createOrganisationArgs(), environment)).toContain('Created Larch');
});

test('migrate can be repeated', async () => {
  expect(await runCli('migrate')).toBe('The database is up to date.');
});

test('a command on an empty database asks for migrate', async () => {
  const environment = await createEmptyDatabaseEnvironment();

  await expect(runCommandLine(createOrganisationArgs(), environment)).rejects.toThrow('Run the migrate command');
});

test('a missing setting is named', async () => {
  const environment = {...testServer.environment, DATABASE_URL: ''};

  await expect(runCommandLine(['migrate'], environment)).rejects.toThrow('DATABASE_URL: is required');
});

test('create-organisation starts an organisation with secure defaults', async () => {
  await runCli(...createOrganisationArgs({domain: ' Larch.Example '}));

  const rows = await db
    .select({organisation: organisations, user: users})
    .from(organisations)
    .innerJoin(users, eq(users.orgId, organisations.id))
    .where(eq(organisations.domain, 'larch.example'));
  expect(rows).toMatchObject([
    {
      organisation: {ssoType: 'password', mfaRequired: true, timeZone: 'UTC'},
      user: {email: 'noor@larch.example', role: 'admin', passwordHash: null},
    },
  ]);
});

test('create-organisation refuses a domain that is taken', async () => {
  const {domain} = await createTestOrganisation();

  await expect(runCli(...createOrganisationArgs({domain}))).rejects.toThrow('already exists');
});

test.each([
  [{name: undefined}, '--name: is required'],
  [{'admin-name': ' '}, '--admin-name: is required'],
  [{domain: 'not a domain'}, '--domain: must be a domain name'],
  [{'admin-email': 'noor'}, '--admin-email: '],
  [{colour: 'blue'}, "Unknown option '--colour'"],
])('create-organisation with %j fails with "%s"', async (overrides, expected) => {
  await expect(runCli(...createOrganisationArgs(overrides))).rejects.toThrow(expected);
});

test('clear-ip-allow-list readmits a locked-out administrator', async () => {
  const organisation = await createTestOrganisation({ipAllowList: ['203.0.113.0/24']});
  const admin = await createTestUser(organisation, 'admin');

  await runCli('clear-ip-allow-list', '--domain', organisation.domain);

  expect((await admin.get('/me')).status).toBe(200);
});

test('clear-ip-allow-list is audited without an actor', async () => {
  const {id, domain} = await createTestOrganisation({ipAllowList: ['203.0.113.0/24']});

  await runCli('clear-ip-allow-list', '--domain', domain);

  expect(await findAuditEntries(id, 'ip_allow_list_change')).toMatchObject([
    {actorId: null, details: {removedCount: 1}},
  ]);
});

test('clear-ip-allow-list names an unknown domain', async () => {
  await expect(runCli('clear-ip-allow-list', '--domain', 'missing.example')).rejects.toThrow(
    'missing.example was not found',
  );
});

test('--help needs no settings', async () => {
  expect(await runCommandLine(['--help'], {})).toContain('create-organisation --name <value>');
});

test('the process exits with status 1 on an unknown command', async () => {
  const execution = promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli.ts', 'unknown']);

  await expect(execution).rejects.toMatchObject({code: 1, stderr: expect.stringContaining('Usage:')});
});
