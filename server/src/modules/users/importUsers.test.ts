import {expect, test} from 'vitest';
import {createTestTeam} from '../../../test/factories.ts';
import {runDueJobs, sentMails} from '../../../test/testServer.ts';

function importRows(admin, rows, fields = {}) {
  return admin.upload('/admin/users/import', {...fields, content: ['name,email,role', ...rows].join('\n')});
}

async function findUsers(admin, query) {
  return (await admin.get('/admin/users', {query})).body.items;
}

test('a dry run reports what an import would do', async () => {
  const {admin, member} = await createTestTeam();

  const {body} = await importRows(admin, ['Ada Okafor,ada@acme.example,manager', `Li,${member.email},`], {
    dryRun: true,
  });

  expect(body).toEqual({
    importedCount: 1,
    skippedCount: 1,
    importedCountByRole: {member: 0, manager: 1, admin: 0},
    sampleUsers: [{name: 'Ada Okafor', email: 'ada@acme.example', role: 'manager'}],
  });
});

test.each([
  ['a dry run', [], {dryRun: true}],
  ['a file with a bad row', ['Li,no address,'], {}],
])('%s adds nobody', async (_title, otherRows, fields) => {
  const {admin} = await createTestTeam();

  await importRows(admin, ['Ada Okafor,ada@acme.example,', ...otherRows], fields);

  expect(await findUsers(admin, 'Okafor')).toEqual([]);
});

test('two imports of one file at once invite each user once', async () => {
  const {admin, organisation} = await createTestTeam();
  const rows = [`Ada Okafor,ada@${organisation.domain},`];

  await Promise.all([importRows(admin, rows).expect(200), importRows(admin, rows).expect(200)]);
  await runDueJobs();

  expect(sentMails.filter(mail => mail.to === `ada@${organisation.domain}`)).toHaveLength(1);
});

test('an import leaves an existing user unchanged', async () => {
  const {admin, member} = await createTestTeam();
  await admin.patch(`/admin/users/${member.id}`, {active: false});

  await importRows(admin, [`Li,${member.email},admin`]).expect(200);

  expect(await findUsers(admin, member.email)).toMatchObject([{name: member.name, role: 'member', active: false}]);
});

test('an import is audited with each user', async () => {
  const {admin} = await createTestTeam();

  await importRows(admin, ['Ada Okafor,ada@acme.example,admin']);

  const {items} = (await admin.get('/admin/audit-entries', {limit: 2})).body;
  expect(items.map(entry => entry.description)).toEqual([
    'Test admin imported 1 user from a file',
    'Test admin added Ada Okafor as administrator',
  ]);
});

test('every user in the file joins the given workspace', async () => {
  const {admin, nonMember, workspace} = await createTestTeam();
  const workspaceId = workspace.id;

  await importRows(admin, ['Ada Okafor,ada@acme.example,', `Li,${nonMember.email},`], {workspaceId}).expect(200);

  const {items} = (await admin.get('/users', {workspaceId})).body;
  expect(items.map(user => user.email)).toEqual(expect.arrayContaining(['ada@acme.example', nonMember.email]));
});

test('a workspace of another organisation is refused', async () => {
  const [{admin}, {workspace}] = await Promise.all([createTestTeam(), createTestTeam()]);

  const response = await importRows(admin, ['Ada Okafor,ada@acme.example,'], {workspaceId: workspace.id});

  expect(response.status).toBe(404);
});

test('a file of 20,000 users is imported whole', async () => {
  const {admin} = await createTestTeam();
  const rows = Array.from({length: 20_000}, (_value, index) => `User ${index},user${index}@acme.example,`);

  const {body} = await importRows(admin, rows);

  expect(body).toMatchObject({importedCount: 20_000, skippedCount: 0});
});
