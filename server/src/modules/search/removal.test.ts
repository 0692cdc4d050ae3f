import {like} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createChatTeam, sendTestMessage} from '../../../test/chatFactories.ts';
import {createTestDocument, createTestTeam, createTestUser, updateTestUser} from '../../../test/factories.ts';
import {createTestEvent, createTestTask} from '../../../test/planningFactories.ts';
import {createTextDocument, fetchResultIds} from '../../../test/searchFactories.ts';
import {db} from '../../../test/testServer.ts';
import {searchEntries} from '../../db/schema/search.ts';

test.each([
  ['documents', team => createTextDocument(team, 'Demurrage.txt', 'Notes')],
  ['documents', team => createTextDocument(team, 'Notes.txt', 'Demurrage')],
  ['messages', ({manager, channel}) => sendTestMessage(manager, channel, {body: 'Demurrage'})],
  ['tasks', ({manager, workspace}) => createTestTask(manager, workspace, {title: 'Demurrage'})],
  ['events', ({manager, workspace}) => createTestEvent(manager, workspace, {title: 'Demurrage'})],
])('deleted %s are not found (case %$)', async (collection, createItem) => {
  const team = await createChatTeam();
  const {id} = await createItem(team);

  await team.manager.delete(`/${collection}/${id}`);

  expect(await fetchResultIds(team.manager, 'demurrage')).toEqual([]);
});

test('a restored document is found again by its text', async () => {
  const team = await createTestTeam();
  const {id} = await createTextDocument(team, 'Notes.txt', 'Demurrage');
  await team.manager.delete(`/documents/${id}`).expect(204);

  await team.admin.post(`/documents/${id}/restore`).expect(200);

  expect(await fetchResultIds(team.member, 'demurrage')).toEqual([id]);
});

test('the text of a replaced version is not found', async () => {
  const team = await createTestTeam();
  await createTextDocument(team, 'Notes.txt', 'Demurrage');

  await createTestDocument(team.manager, team.workspace, {filename: 'Notes.txt', content: 'Final wording'});

  expect(await fetchResultIds(team.member, 'demurrage')).toEqual([]);
});

test('a deactivated user is not found', async () => {
  const {organisation, member} = await createTestTeam();

  await updateTestUser(await createTestUser(organisation, 'member', {name: 'Ines Costa'}), {active: false});

  expect(await fetchResultIds(member, 'ines')).toEqual([]);
});

test("erasure removes a user's text from the search entries", async () => {
  const {admin, member, channel} = await createChatTeam();
  await updateTestUser(member, {name: 'Quentin Roy'});
  await sendTestMessage(member, channel, {body: 'Quentin here'});
  await member.put('/me/deletion-request');

  await admin.post(`/admin/users/${member.id}/deletion-decision`, {status: 'erased'}).expect(204);

  expect(await db.$count(searchEntries, like(searchEntries.searchText, '%quentin%'))).toBe(0);
});
