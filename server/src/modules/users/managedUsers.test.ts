import {expect, test} from 'vitest';
import {createTestTeam} from '../../../test/factories.ts';
import {runDueJobs, sentMails} from '../../../test/testServer.ts';

async function createTeamWithEveryStatus() {
  const team = await createTestTeam();
  await team.admin.post('/admin/users', {name: 'Ada Okafor', email: 'ada@acme.example', role: 'member'});
  await team.admin.patch(`/admin/users/${team.nonMember.id}`, {name: 'Li Wei', active: false});
  return team;
}

test('a manager cannot list the managed users', async () => {
  const {manager} = await createTestTeam();

  expect((await manager.get('/admin/users')).status).toBe(403);
});

test.each([
  [{}, ['Ada Okafor', 'Li Wei', 'Test admin', 'Test manager', 'Test member']],
  [{status: 'active', role: 'member'}, ['Ada Okafor', 'Test member']],
  [{status: 'invited'}, ['Ada Okafor']],
  [{status: 'deactivated'}, ['Li Wei']],
  [{query: 'ADA@ACME'}, ['Ada Okafor']],
])('the filter %j lists %j', async (filter, expectedNames) => {
  const {admin} = await createTeamWithEveryStatus();

  const {items} = (await admin.get('/admin/users', filter)).body;

  expect(items.map(user => user.name)).toEqual(expectedNames);
});

test('a page boundary between two users of the same name loses neither', async () => {
  const {admin} = await createTestTeam();
  const firstPage = (await admin.get('/admin/users', {limit: 3})).body;

  const secondPage = (await admin.get('/admin/users', {cursor: firstPage.nextCursor})).body;

  expect(new Set([...firstPage.items, ...secondPage.items].map(user => user.id)).size).toBe(4);
});

test('the counts tell invited users from those who have signed in', async () => {
  const {admin, member} = await createTeamWithEveryStatus();
  await member.put('/me/deletion-request');

  const {body} = await admin.get('/admin/organisation/counts');

  expect(body).toEqual({activeUserCount: 4, signedInUserCount: 3, activeDeviceCount: 3, pendingDeletionCount: 1});
});

test('an invitation can be sent again', async () => {
  const {admin, member} = await createTestTeam();

  await admin.post(`/admin/users/${member.id}/invitation`).expect(204);
  await runDueJobs();

  expect(sentMails.filter(mail => mail.to === member.email)).toMatchObject([{subject: 'Join Acme on Portico'}]);
});
