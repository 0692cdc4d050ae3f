import {afterAll, expect, test, vi} from 'vitest';
import {createClient, listItems} from '../../test/clients.ts';
import {fetchFirstMetric, postPoints} from '../../test/dashboardFactories.ts';
import {createTestAdmin} from '../../test/factories.ts';
import {startTestInstance, testServer} from '../../test/testServer.ts';

// Until 1911 the UTC offset of Paris had seconds: +00:09:21.
const TIME_ZONE = 'Europe/Paris';

const databaseName = new URL(testServer.environment.DATABASE_URL).pathname.slice(1);
await testServer.dependencies.pool.query(`alter database ${databaseName} set timezone = '${TIME_ZONE}'`);
vi.stubEnv('TZ', TIME_ZONE);
const instance = await startTestInstance();
afterAll(instance.stop);

test('old instants are paged unchanged, whatever the time zone of the host and of PostgreSQL', async () => {
  const admin = createClient((await createTestAdmin()).accessToken, instance.url);
  await postPoints(admin, [
    ['1871-01-01', 1],
    ['1871-02-01', 2],
  ]).expect(204);
  const path = `/admin/metrics/${(await fetchFirstMetric(admin)).id}/points`;

  const {nextCursor} = (await admin.get(path, {limit: 1}).expect(200)).body;

  expect(await listItems(admin, path, {cursor: nextCursor})).toMatchObject([{ts: '1871-01-01T00:00:00.000Z'}]);
});
