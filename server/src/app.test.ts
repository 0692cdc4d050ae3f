import {Writable} from 'node:stream';
import {sql} from 'drizzle-orm';
import {expect, onTestFinished, test} from 'vitest';
import {anonymousClient, createClient} from '../test/clients.ts';
import {createTestTeam} from '../test/factories.ts';
import {db, startTestInstance} from '../test/testServer.ts';
import {createLogger} from './logger.ts';

function createRecordingLogger() {
  const lines = [];
  const destination = new Writable({
    write(line, _encoding, callback) {
      lines.push(String(line));
      callback();
    },
  });
  return {logger: createLogger('info', destination), getOutput: () => lines.join('')};
}

test('/health needs no token', async () => {
  expect((await anonymousClient.get('/health')).status).toBe(200);
});

test('responses carry security headers', async () => {
  const {headers} = await anonymousClient.get('/health');

  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
    'strict-transport-security': expect.any(String),
  });
});

test('an unknown route returns a JSON 404', async () => {
  expect((await anonymousClient.get('/unknown')).body.code).toBe('not_found');
});

test('malformed JSON returns validation_failed', async () => {
  const response = await anonymousClient.post('/auth/start').type('json').send('{"domain":');

  expect(response.body.code).toBe('validation_failed');
});

test('a JSON body over 1 MB returns payload_too_large', async () => {
  const response = await anonymousClient.post('/auth/start', {domain: 'a'.repeat(1_048_577)});

  expect(response.body.code).toBe('payload_too_large');
});

test.each(['a\0b', 'a\ud800b'])('text that PostgreSQL cannot store (%j) is refused by field', async name => {
  const {manager} = await createTestTeam();

  expect((await manager.post('/workspaces', {name})).body.fieldErrors).toHaveProperty('name');
});

test('a cursor that no page returned is refused', async () => {
  const {manager} = await createTestTeam();

  expect((await manager.get('/workspaces', {cursor: 'invalid'})).body.fieldErrors).toHaveProperty('cursor');
});

test('a user past RATE_LIMIT_PER_MINUTE gets 429', async () => {
  const {member} = await createTestTeam();
  const instance = await startTestInstance({settings: {RATE_LIMIT_PER_MINUTE: '1'}});
  onTestFinished(instance.stop);
  const client = createClient(member.accessToken, instance.url);
  await client.get('/me');

  expect((await client.get('/me')).status).toBe(429);
});

test('the request log holds neither the token nor the query string', async () => {
  const {member} = await createTestTeam();
  const {logger, getOutput} = createRecordingLogger();
  const instance = await startTestInstance({dependencies: {logger}});
  onTestFinished(instance.stop);

  await createClient(member.accessToken, instance.url).get('/users', {query: 'confidential'});

  await expect.poll(getOutput).toContain('"path":"/users"');
  expect(getOutput()).not.toMatch(new RegExp(`confidential|${member.accessToken}`));
});

test("a logged query error omits the query's parameters", async () => {
  const {logger, getOutput} = createRecordingLogger();
  const error = await db.execute(sql`select ${'confidential'} from missing_table`).catch(queryError => queryError);

  logger.error({error}, 'query failed');

  expect(getOutput()).toContain('missing_table');
  expect(getOutput()).not.toContain('confidential');
});
