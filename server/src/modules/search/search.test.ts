import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createChatTeam, sendTestMessage, sendTestMessages} from '../../../test/chatFactories.ts';
import {createTestDocument, createTestTeam, createTestUser} from '../../../test/factories.ts';
import {createPendingOrder, createTestEvent, createTestTask} from '../../../test/planningFactories.ts';
import {createTextDocument, fetchResultIds, fetchResults} from '../../../test/searchFactories.ts';
import {db, testClock} from '../../../test/testServer.ts';
import {messages} from '../../db/schema/chat.ts';
import {MAX_SCANNED_ENTRY_COUNT} from './findEntries.ts';

test('a message result has the ids that open its thread', async () => {
  const {manager, member, channel} = await createChatTeam();
  const {id, sequence} = await sendTestMessage(manager, channel, {body: 'Racking arrived'});

  expect(await fetchResults(member, 'racking')).toMatchObject([
    {targetType: 'message', id, title: manager.name, snippet: 'Racking arrived', channelId: channel.id, sequence},
  ]);
});

test("a direct message's result names the other member", async () => {
  const {manager, member} = await createTestTeam();
  const channel = (await member.post('/channels/direct', {userId: manager.id})).body;
  await sendTestMessage(member, channel);

  expect(await fetchResults(member, 'hello')).toMatchObject([{isDirect: true, channelName: manager.name}]);
});

test.each(['stock', 'mezzanine', 'mezzanine stock'])('"%s" finds a task', async query => {
  const {member, workspace} = await createTestTeam();
  const {id} = await createTestTask(member, workspace, {title: 'Count stock', description: 'On the mezzanine'});

  expect(await fetchResults(member, query)).toMatchObject([{targetType: 'task', id, title: 'Count stock'}]);
});

test.each(['number', 'supplier', 'description'])('a purchase order is found by its %s', async field => {
  const {manager, order} = await createPendingOrder();

  expect(await fetchResults(manager, order[field])).toMatchObject([{targetType: 'purchase_order', id: order.id}]);
});

test.each(['costa ines', 'icosta@harbour'])('"%s" finds a person', async query => {
  const {organisation, member} = await createTestTeam();
  const {id} = await createTestUser(organisation, 'member', {name: 'Inês Costa', email: 'icosta@harbour.example'});

  expect(await fetchResults(member, query)).toMatchObject([{targetType: 'user', id, title: 'Inês Costa'}]);
});

test.each(['harbour', 'icosta@elsewhere'])('"%s" does not find icosta@harbour.example', async query => {
  const {organisation, member} = await createTestTeam();
  await createTestUser(organisation, 'member', {email: 'icosta@harbour.example'});

  expect(await fetchResults(member, query)).toEqual([]);
});

test('a series is listed at its next occurrence that is not cancelled', async () => {
  testClock.set('2027-04-01T12:00:00Z');
  const {member, workspace} = await createTestTeam();
  const {id} = await createTestEvent(member, workspace, {recurrence: {frequency: 'weekly'}});
  await member.delete(`/events/${id}/occurrences/2027-04-05`).expect(204);

  expect(await fetchResults(member, 'stand-up')).toMatchObject([{targetType: 'event', id, startDate: '2027-04-12'}]);
});

test('a document whose name matches precedes a newer one whose text matches', async () => {
  const team = await createTestTeam();
  const lease = await createTextDocument(team, 'Lease.txt', 'The lease of the depot');
  const minutes = await createTextDocument(team, 'Minutes.txt', 'We discussed the lease');

  expect(await fetchResultIds(team.member, 'lease')).toEqual([lease.id, minutes.id]);
});

test.each([
  ['tenancy depot', 1],
  ['lease', 0],
])('after a document is renamed, "%s" has %i results', async (query, expected) => {
  const team = await createTestTeam();
  const {id} = await createTextDocument(team, 'Lease.txt', 'The depot');

  await team.manager.patch(`/documents/${id}`, {name: 'Tenancy.txt'}).expect(200);

  expect(await fetchResults(team.member, query)).toHaveLength(expected);
});

test.each([
  ['friday', 1],
  ['monday', 0],
])('after a message is edited, "%s" has %i results', async (query, expected) => {
  const {member, channel} = await createChatTeam();
  const {id} = await sendTestMessage(member, channel, {body: 'On Monday'});

  await member.patch(`/messages/${id}`, {body: 'On Friday'}).expect(200);

  expect(await fetchResults(member, query)).toHaveLength(expected);
});

test('a task is found by its new title', async () => {
  const {member, workspace} = await createTestTeam();
  const {id} = await createTestTask(member, workspace);

  await member.patch(`/tasks/${id}`, {title: 'Inventory'}).expect(200);

  expect(await fetchResultIds(member, 'inventory')).toEqual([id]);
});

test('an event is found by its new title', async () => {
  const {member, workspace} = await createTestTeam();
  const {id} = await createTestEvent(member, workspace);

  await member.patch(`/events/${id}`, {title: 'Inventory'}).expect(200);

  expect(await fetchResultIds(member, 'inventory')).toEqual([id]);
});

test('a message is found behind more newer ones than a search scans', async () => {
  const {member, channel} = await createChatTeam();
  const {id} = await sendTestMessage(member, channel, {body: 'Demurrage'});
  await db.insert(messages).values(
    Array.from({length: MAX_SCANNED_ENTRY_COUNT}, (_value, index) => ({
      channelId: channel.id,
      authorId: member.id,
      clientId: randomUUID(),
      sequence: index + 2,
      changeSequence: index + 2,
      body: 'Hello',
      sentAt: new Date(Date.now() + 1000),
    })),
  );

  expect(await fetchResultIds(member, 'demurrage', {limitPerType: 1})).toEqual([id]);
});

/** Three messages, three documents and a task that match "message". */
async function createMatchingItems() {
  const team = await createChatTeam();
  const {member, channel, workspace} = team;
  await createTestDocument(member, workspace, {filename: 'Message.txt'});
  await createTextDocument(team, 'Minutes.txt', 'A message');
  await createTextDocument(team, 'Notes.txt', 'Another message');
  await createTestTask(member, workspace, {title: 'Message the carrier'});
  await sendTestMessages(member, channel, 3);
  return team;
}

test('messages are listed newest first', async () => {
  const {member, channel} = await createChatTeam();
  const older = await sendTestMessage(member, channel);
  testClock.advance(1000);
  const newer = await sendTestMessage(member, channel);

  expect(await fetchResultIds(member, 'hello')).toEqual([newer.id, older.id]);
});

test.each([
  [{targetType: 'document'}, ['document', 'document', 'document']],
  [{limitPerType: 2}, ['document', 'document', 'message', 'message', 'task']],
])('%o narrows the results', async (options, expected) => {
  const {member} = await createMatchingItems();

  const results = await fetchResults(member, 'message', options);

  expect(results.map(result => result.targetType)).toEqual(expected);
});

test.each([1, 2, 3])('pages of %i add up to the whole list', async limit => {
  const {member} = await createMatchingItems();
  const results = [];

  let cursor;
  do {
    const {body} = await member.get('/search', {query: 'message', limit, cursor}).expect(200);
    results.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);

  expect(results).toHaveLength(7);
  expect(results).toEqual(await fetchResults(member, 'message'));
});
