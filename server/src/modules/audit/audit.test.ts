import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {anonymousClient} from '../../../test/clients.ts';
import {
  createDeviceDetails,
  createTestDocument,
  createTestTeam,
  createTestUser,
  findAuditEntries,
} from '../../../test/factories.ts';
import {testServer} from '../../../test/testServer.ts';

const {pool} = testServer.dependencies;

async function listEntries(admin, query) {
  return (await admin.get('/admin/audit-entries', query).expect(200)).body.items;
}

async function exportRows(admin, query) {
  const {text} = await admin.get('/admin/audit-entries/export', query).expect(200);
  return Papa.parse(text, {header: true, skipEmptyLines: true}).data;
}

function insertViews(user, instants) {
  return pool.query(
    `insert into audit_entries (org_id, actor_id, action, target_type, target_id, at)
     select $1, $2, 'view', 'document', gen_random_uuid(), unnest($3::timestamptz[])`,
    [user.orgId, user.id, instants],
  );
}

test.each([`update audit_entries set action = 'view'`, 'delete from audit_entries', 'truncate audit_entries'])(
  'the database refuses "%s"',
  async statement => {
    await expect(pool.query(statement)).rejects.toThrow('append-only');
  },
);

test("the log holds only the caller's organisation", async () => {
  const [{admin}] = await Promise.all([createTestTeam(), createTestTeam()]);

  const entries = await listEntries(admin);

  expect(new Set(entries.map(entry => entry.orgId))).toEqual(new Set([admin.orgId]));
});

test('an actorId of another organisation matches nothing', async () => {
  const [{admin}, {manager}] = await Promise.all([createTestTeam(), createTestTeam()]);

  expect(await listEntries(admin, {actorId: manager.id})).toEqual([]);
});

test('an entry names its actor, target and device', async () => {
  const {admin, manager, workspace} = await createTestTeam();
  await createTestDocument(manager, workspace, {filename: 'Budget.txt'});

  const [entry] = await listEntries(admin, {action: 'upload'});

  expect(entry).toMatchObject({description: 'Test manager uploaded “Budget.txt”', deviceModel: 'iPhone 16'});
});

test.each([
  ['a known address', member => member.email, 'Test member failed to sign in: the password was not accepted'],
  ['an unknown address', () => 'nobody@acme.example', 'Someone failed to sign in: the address has no active account'],
])('a failed sign-in with %s is listed', async (_title, getEmail, expected) => {
  const {admin, member, organisation} = await createTestTeam();
  const credentials = {domain: organisation.domain, email: getEmail(member), password: 'incorrect'};

  await anonymousClient.post('/auth/password', {...credentials, device: createDeviceDetails()});

  expect(await listEntries(admin, {action: 'sign_in_failure'})).toMatchObject([{description: expected}]);
});

test('an entry names the user in its details', async () => {
  const {admin, member, workspace} = await createTestTeam();
  await admin.delete(`/workspaces/${workspace.id}/members/${member.id}`);

  const [entry] = await listEntries(admin);

  expect(entry.description).toBe('Test admin removed Test member from the workspace “Operations”');
});

test('a grant to a role, which has no id, is described', async () => {
  const {admin, manager, workspace} = await createTestTeam();
  const document = await createTestDocument(manager, workspace);
  await manager.put(`/documents/${document.id}/permissions`, {
    items: [{principalType: 'role', principalId: 'manager', level: 'manage'}],
  });

  const entries = await listEntries(admin, {action: 'permission_change'});

  expect(entries.map(entry => entry.description).sort()).toEqual([
    'Test manager let every manager manage “notes.txt”',
    'Test manager removed the access of Test manager to “notes.txt”',
    'Test manager removed the access of everyone in “Operations” to “notes.txt”',
  ]);
});

test("an old entry shows the actor's current name", async () => {
  const {admin, member} = await createTestTeam();
  await admin.patch(`/admin/users/${member.id}`, {name: 'Ada Okafor'});

  const [entry] = await listEntries(admin, {actorId: member.id});

  expect(entry.description).toBe('Ada Okafor signed in');
});

test('the actor filter combines with the action filter', async () => {
  const {admin, manager} = await createTestTeam();

  const entries = await listEntries(admin, {actorId: manager.id, action: 'sign_in'});

  expect(entries).toMatchObject([{actorId: manager.id, action: 'sign_in'}]);
});

test.each([
  ["dates in the caller's zone", {from: '2026-03-15', to: '2026-03-15'}],
  ['instants', {from: '2026-03-14T18:30:00Z', to: '2026-03-15T18:30:00Z'}],
])('a range of %s covers exactly that day', async (_title, range) => {
  const {admin} = await createTestTeam();
  const expected = ['2026-03-15T18:29:59.999Z', '2026-03-14T18:30:00.000Z'];
  await insertViews(admin, ['2026-03-15T18:30:00.000Z', ...expected, '2026-03-14T18:29:59.999Z']);

  const {body} = await admin.get('/admin/audit-entries', range).set('X-Time-Zone', 'Asia/Kolkata');

  expect(body.items.map(entry => entry.at)).toEqual(expected);
});

test('the export holds each entry once when batches split one instant', async () => {
  const {admin} = await createTestTeam();
  await insertViews(admin, Array(2100).fill('2026-03-15T09:00:00Z'));

  const entryIds = (await exportRows(admin, {action: 'view', to: '2026-03-16'})).map(row => row['Entry ID']);

  expect([entryIds.length, new Set(entryIds).size]).toEqual([2100, 2100]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('the export keeps the name %j as text', async name => {
  const {admin, organisation} = await createTestTeam();
  const user = await createTestUser(organisation, 'member', {name});

  const [row] = await exportRows(admin, {actorId: user.id});

  expect(row).toMatchObject({User: `'${name}`, Description: `'${name} signed in`});
});

test('the export starts with a byte order mark', async () => {
  const {admin} = await createTestTeam();

  const {body} = await admin.download('/admin/audit-entries/export');

  expect(body.subarray(0, 3).toString('hex')).toBe('efbbbf');
});

test('an export is audited', async () => {
  const {admin, organisation} = await createTestTeam();

  await exportRows(admin);

  expect(await findAuditEntries(organisation.id, 'export')).toMatchObject([{actorId: admin.id}]);
});
