import {expect, onTestFinished, test} from 'vitest';
import {createClient} from '../../../test/clients.ts';
import {createTestWidget, fetchValues, postPoints} from '../../../test/dashboardFactories.ts';
import {createTestAdmin, findAuditEntries} from '../../../test/factories.ts';
import {db, startTestInstance} from '../../../test/testServer.ts';
import {apiKeys} from '../../db/schema/metrics.ts';

const POINTS = [['2026-03-01', 5]];

async function createKeyClient(organisationOverrides) {
  const admin = await createTestAdmin(organisationOverrides);
  const {body: apiKey} = await admin.post('/admin/api-keys', {name: 'Warehouse system'}).expect(201);
  return {admin, apiKey, keyClient: createClient(apiKey.secret)};
}

test("a key writes points to its organisation's metric", async () => {
  const {admin, keyClient} = await createKeyClient();

  await postPoints(keyClient, POINTS).expect(204);

  expect(await fetchValues(admin, await createTestWidget(admin))).toEqual({'2026-03-01': 5});
});

test('the secret is not stored', async () => {
  const {apiKey} = await createKeyClient();

  expect(JSON.stringify(await db.select().from(apiKeys))).not.toContain(apiKey.secret.slice(-12));
});

test('the list shows the last use in place of the secret', async () => {
  const {admin, apiKey, keyClient} = await createKeyClient();

  await postPoints(keyClient, POINTS).expect(204);

  expect((await admin.get('/admin/api-keys')).body.items).toEqual([
    {...apiKey, secret: undefined, lastUsedAt: expect.any(String)},
  ]);
});

test('a revoked key is refused', async () => {
  const {admin, apiKey, keyClient} = await createKeyClient();

  await admin.post(`/admin/api-keys/${apiKey.id}/revoke`).expect(200);

  expect((await postPoints(keyClient, POINTS)).status).toBe(401);
});

test('a key cannot read', async () => {
  const {keyClient} = await createKeyClient();

  expect((await keyClient.get('/dashboards')).status).toBe(401);
});

test('the allow list covers keys', async () => {
  const {keyClient} = await createKeyClient({ipAllowList: ['127.0.0.1/32']});

  const response = await postPoints(keyClient, POINTS).set('X-Forwarded-For', '203.0.113.9');

  expect(response.body.code).toBe('ip_not_allowed');
});

test('the rate limit covers keys', async () => {
  const {apiKey} = await createKeyClient();
  const instance = await startTestInstance({settings: {RATE_LIMIT_PER_MINUTE: '1'}});
  onTestFinished(instance.stop);
  const keyClient = createClient(apiKey.secret, instance.url);

  await postPoints(keyClient, POINTS).expect(204);

  expect((await postPoints(keyClient, POINTS)).status).toBe(429);
});

test("another organisation's administrator cannot revoke a key", async () => {
  const [{apiKey}, foreignAdmin] = await Promise.all([createKeyClient(), createTestAdmin()]);

  expect((await foreignAdmin.post(`/admin/api-keys/${apiKey.id}/revoke`)).status).toBe(404);
});

test.each(['creation', 'import', 'revocation'])("a key's %s is audited once", async action => {
  const {admin, apiKey, keyClient} = await createKeyClient();

  await postPoints(keyClient, POINTS).expect(204);
  await admin.post(`/admin/api-keys/${apiKey.id}/revoke`).expect(200);
  await admin.post(`/admin/api-keys/${apiKey.id}/revoke`).expect(200);

  expect(await findAuditEntries(apiKey.id, action)).toHaveLength(1);
});
