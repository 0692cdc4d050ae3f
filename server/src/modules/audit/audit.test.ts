import {expect, test} from 'vitest';
import {createTestTeam} from '../../../test/factories.ts';
import {testServer} from '../../../test/testServer.ts';

test.each([`update audit_entries set action = 'view'`, 'delete from audit_entries', 'truncate audit_entries'])(
  'the database refuses "%s"',
  async statement => {
    await expect(testServer.dependencies.pool.query(statement)).rejects.toThrow('append-only');
  },
);

test('a manager cannot read the audit log', async () => {
  const {manager} = await createTestTeam();

  expect((await manager.get('/admin/audit-entries')).status).toBe(403);
});

test("the log holds only the caller's organisation", async () => {
  const [{admin}] = await Promise.all([createTestTeam(), createTestTeam()]);

  const {items} = (await admin.get('/admin/audit-entries')).body;

  expect(new Set(items.map(entry => entry.orgId))).toEqual(new Set([admin.orgId]));
});
