import {expect, test} from 'vitest';
import {createChatTeam, listTestMessages, sendTestMessage, waitForEvents} from '../../../test/chatFactories.ts';
import {findAuditEntries} from '../../../test/factories.ts';
import {testServer} from '../../../test/testServer.ts';
import {runTransaction} from '../../db/transaction.ts';
import {eraseUserMessages} from './erasure.ts';

async function createTeamWithMessage() {
  const team = await createChatTeam();
  const message = await sendTestMessage(team.manager, team.channel, {body: 'Original'});
  return {...team, message, messagePath: `/messages/${message.id}`};
}

test('an edit goes to the members', async () => {
  const {manager, member, messagePath} = await createTeamWithMessage();
  const socket = await member.connectSocket();

  await manager.patch(messagePath, {body: 'Edited'});

  expect(await waitForEvents(socket, 'message:update')).toMatchObject([{body: 'Edited', editedAt: expect.any(String)}]);
});

test.each([
  ['patch', 'member', 403],
  ['delete', 'member', 403],
  ['patch', 'admin', 404],
  ['delete', 'admin', 404],
])("a %s of someone else's message by %s returns %i", async (method, userKey, expectedStatus) => {
  const team = await createTeamWithMessage();

  expect((await team[userKey][method](team.messagePath, {body: 'Edited'})).status).toBe(expectedStatus);
});

test('a mention added by an edit notifies once', async () => {
  const {manager, member, messagePath} = await createTeamWithMessage();
  await manager.patch(messagePath, {body: 'First edit', mentions: [member.id]});

  await manager.patch(messagePath, {body: 'Second edit', mentions: [member.id]});

  expect((await member.get('/notifications')).body.items).toHaveLength(1);
});

test('a deleted message cannot be edited', async () => {
  const {manager, messagePath} = await createTeamWithMessage();
  await manager.delete(messagePath);

  expect((await manager.patch(messagePath, {body: 'Edited'})).status).toBe(404);
});

test('a repeated deletion is audited once', async () => {
  const {manager, message, messagePath} = await createTeamWithMessage();
  await manager.delete(messagePath);

  await manager.delete(messagePath).expect(200);

  expect(await findAuditEntries(message.id, 'deletion')).toHaveLength(1);
});

test('simultaneous reactions count each user once', async () => {
  const {manager, member, channel, messagePath} = await createTeamWithMessage();

  await Promise.all([manager, member, member].map(user => user.put(`${messagePath}/reactions/like`)));

  const [{reactions}] = await listTestMessages(member, channel);
  expect(reactions[0].userIds.sort()).toEqual([manager.id, member.id].sort());
});

test('a removed reaction disappears', async () => {
  const {member, messagePath} = await createTeamWithMessage();
  await member.put(`${messagePath}/reactions/like`);

  expect((await member.delete(`${messagePath}/reactions/like`)).body.reactions).toEqual([]);
});

const editMessage = ({manager, messagePath}) => manager.patch(messagePath, {body: 'Edited'});
const deleteMessage = ({manager, messagePath}) => manager.delete(messagePath);
const addReaction = ({member, messagePath}) => member.put(`${messagePath}/reactions/done`);
const eraseAuthor = ({manager}) =>
  runTransaction(testServer.dependencies, transaction => eraseUserMessages(transaction, manager.id));

test.each([
  ['an edit', editMessage, [{body: 'Edited'}, {replyTo: {body: 'Edited'}}]],
  ['a deletion', deleteMessage, [{body: ''}, {replyTo: {body: '', isDeleted: true}}]],
  ["its author's erasure", eraseAuthor, [{body: ''}, {replyTo: {body: '', isDeleted: true}}]],
  ['a reaction', addReaction, [{reactions: [{type: 'done'}]}]],
])('a catch-up returns what %s changed, quotes included', async (_title, changeMessage, expectedMessages) => {
  const team = await createTeamWithMessage();
  const reply = await sendTestMessage(team.member, team.channel, {replyToId: team.message.id});

  await changeMessage(team);

  const query = {afterChangeSequence: reply.changeSequence};
  expect(await listTestMessages(team.member, team.channel, query)).toMatchObject(expectedMessages);
});
