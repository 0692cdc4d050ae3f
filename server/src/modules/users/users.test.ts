import {expect, test} from 'vitest';
import {createTestTeam, createTestUser} from '../../../test/factories.ts';
import {runDueJobs, sentMails} from '../../../test/testServer.ts';

test('an added user is invited by e-mail', async () => {
  const {admin, organisation} = await createTestTeam();

  await admin.post('/admin/users', {name: 'Ada Okafor', email: ' Ada@Acme.example ', role: 'member'}).expect(201);
  await runDueJobs();

  expect(sentMails.find(mail => mail.to === 'ada@acme.example').text).toContain(organisation.domain);
});

test('an address cannot be added twice', async () => {
  const {admin, member} = await createTestTeam();

  const response = await admin.post('/admin/users', {
    name: 'Ada Okafor',
    email: member.email.toUpperCase(),
    role: 'member',
  });

  expect(response.status).toBe(409);
});

test.each([
  ['chloe', ['Chloé Олена']],
  ['ОЛЕНА', ['Chloé Олена']],
  ['%', []],
])('the directory search for %s finds %j', async (query, expectedNames) => {
  const {organisation, member} = await createTestTeam();
  await createTestUser(organisation, 'member', {name: 'Chloé Олена'});

  const {items} = (await member.get('/users', {query})).body;

  expect(items.map(user => user.name)).toEqual(expectedNames);
});
