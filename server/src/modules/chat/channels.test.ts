import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createChatTeam, sendTestMessage, sendTestMessages, waitForEvents} from '../../../test/chatFactories.ts';
import {createTestTeam, findAuditEntries} from '../../../test/factories.ts';
import {testServer} from '../../../test/testServer.ts';
import {countUnreadMessages} from './channelQueries.ts';

const listChannels = async (user, query) => (await user.get('/channels', query)).body.items;
const getUnreadCount = async user => (await listChannels(user))[0].unreadCount;
const openDirectChannel = async (user, otherUser) => (await user.post('/channels/direct', {userId: otherUser.id})).body;

test('the creator joins a new channel', async () => {
  const {manager, member, channel} = await createChatTeam();

  expect(channel.memberIds.sort()).toEqual([manager.id, member.id].sort());
});

test('simultaneous creates with one clientId make one channel', async () => {
  const {manager, workspace} = await createTestTeam();
  const body = {clientId: randomUUID(), workspaceId: workspace.id, name: 'depot'};

  const responses = await Promise.all([manager.post('/channels', body), manager.post('/channels', body)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 201]);
  expect(await listChannels(manager)).toMatchObject([{id: body.clientId}]);
});

test("returns 409 when clientId is another channel's id", async () => {
  const {manager, workspace, channel} = await createChatTeam();

  const response = await manager.post('/channels', {clientId: channel.id, workspaceId: workspace.id, name: 'lyon'});

  expect(response.status).toBe(409);
});

test.each([
  ['member', 403],
  ['admin', 404],
])('creating a channel as %s outside its managers returns %i', async (userKey, expectedStatus) => {
  const team = await createTestTeam();

  const response = await team[userKey].post('/channels', {workspaceId: team.workspace.id, name: 'depot'});

  expect(response.status).toBe(expectedStatus);
});

test("refuses a member from outside the channel's workspace", async () => {
  const {manager, nonMember, workspace} = await createTestTeam();

  const response = await manager.post('/channels', {workspaceId: workspace.id, name: 'x', memberIds: [nonMember.id]});

  expect(response.body.fieldErrors).toHaveProperty('memberIds');
});

test.each(['', '/messages', '/members'])('an administrator outside a channel cannot get it%s', async path => {
  const {admin, manager, channel} = await createChatTeam();
  await sendTestMessage(manager, channel);

  expect((await admin.get(`/channels/${channel.id}${path}`)).status).toBe(404);
});

test('a manager renames a channel', async () => {
  const {manager, member, channel} = await createChatTeam();

  await manager.patch(`/channels/${channel.id}`, {name: 'lyon'});

  expect(await listChannels(member)).toMatchObject([{name: 'lyon'}]);
});

test('both users open the same direct channel', async () => {
  const {member, nonMember} = await createTestTeam();

  const channels = await Promise.all([openDirectChannel(member, nonMember), openDirectChannel(nonMember, member)]);

  expect(channels[0].id).toBe(channels[1].id);
});

test("a direct channel has the other member's name", async () => {
  const {admin, member} = await createTestTeam();

  expect((await openDirectChannel(member, admin)).name).toBe('Test admin');
});

test("refuses a direct channel with another organisation's user", async () => {
  const [{member}, otherTeam] = await Promise.all([createTestTeam(), createTestTeam()]);

  expect((await openDirectChannel(member, otherTeam.member)).fieldErrors).toHaveProperty('userId');
});

test('nobody can be added to a direct channel', async () => {
  const {admin, manager, member} = await createTestTeam();
  const channel = await openDirectChannel(manager, member);

  expect((await manager.put(`/channels/${channel.id}/members/${admin.id}`)).status).toBe(403);
});

test('the cursor continues the list in order of activity', async () => {
  const {manager, member, channel} = await createChatTeam();
  const directChannel = await openDirectChannel(member, manager);
  await sendTestMessage(manager, channel);
  const {nextCursor} = (await member.get('/channels', {limit: 1})).body;

  expect(await listChannels(member, {cursor: nextCursor})).toMatchObject([{id: directChannel.id}]);
});

test('the list shows the last message', async () => {
  const {manager, member, channel} = await createChatTeam();

  await sendTestMessages(manager, channel, 2);

  expect((await listChannels(member))[0].lastMessage).toMatchObject({body: 'Message 2', authorName: 'Test manager'});
});

test("only other users' undeleted messages count as unread", async () => {
  const {manager, member, channel} = await createChatTeam();
  const [message] = await sendTestMessages(manager, channel, 3);
  const [ownMessage] = await sendTestMessages(member, channel, 2);

  await manager.delete(`/messages/${message.id}`);
  await member.delete(`/messages/${ownMessage.id}`);

  expect(await getUnreadCount(member)).toBe(2);
});

test('the total unread count adds up all channels', async () => {
  const {manager, member, channel} = await createChatTeam();
  await sendTestMessages(manager, channel, 2);
  await sendTestMessage(manager, await openDirectChannel(manager, member));

  expect(await countUnreadMessages({...testServer.dependencies, user: member})).toBe(3);
});

test('a read position never moves back', async () => {
  const {manager, member, channel} = await createChatTeam();
  await sendTestMessages(manager, channel, 3);
  await member.put(`/channels/${channel.id}/read`, {sequence: 2});

  await member.put(`/channels/${channel.id}/read`, {sequence: 1});

  expect(await getUnreadCount(member)).toBe(1);
});

test('a read position past the end does not cover later messages', async () => {
  const {manager, member, channel} = await createChatTeam();
  await member.put(`/channels/${channel.id}/read`, {sequence: 1000});

  await sendTestMessage(manager, channel);

  expect(await getUnreadCount(member)).toBe(1);
});

test("a read position goes to the user's devices", async () => {
  const {manager, member, channel} = await createChatTeam();
  await sendTestMessages(manager, channel, 4);
  const socket = await member.connectSocket();

  await member.put(`/channels/${channel.id}/read`, {sequence: 4});

  expect(await waitForEvents(socket, 'channel:read')).toEqual([{channelId: channel.id, sequence: 4}]);
});

test('earlier messages are not unread for a new member', async () => {
  const {manager, nonMember, workspace, channel} = await createChatTeam();
  await sendTestMessage(manager, channel);
  await manager.put(`/workspaces/${workspace.id}/members/${nonMember.id}`);

  await manager.put(`/channels/${channel.id}/members/${nonMember.id}`);

  expect(await getUnreadCount(nonMember)).toBe(0);
});

test('the member list is searchable', async () => {
  const {manager, member, channel} = await createChatTeam();

  const response = await member.get(`/channels/${channel.id}/members`, {query: 'MANAG'});

  expect(response.body.items).toMatchObject([{id: manager.id}]);
});

test('a member leaves a channel', async () => {
  const {member, channel} = await createChatTeam();

  await member.delete(`/channels/${channel.id}/members/${member.id}`);

  expect(await listChannels(member)).toEqual([]);
});

test('a member cannot remove someone else', async () => {
  const {manager, member, channel} = await createChatTeam();

  expect((await member.delete(`/channels/${channel.id}/members/${manager.id}`)).status).toBe(403);
});

test('adding a member is audited', async () => {
  const {manager, nonMember, workspace, channel} = await createChatTeam();
  await manager.put(`/workspaces/${workspace.id}/members/${nonMember.id}`);

  await manager.put(`/channels/${channel.id}/members/${nonMember.id}`);

  expect(await findAuditEntries(channel.id, 'member_addition')).toMatchObject([{details: {userId: nonMember.id}}]);
});

test('removing a member is audited', async () => {
  const {manager, member, channel} = await createChatTeam();

  await manager.delete(`/channels/${channel.id}/members/${member.id}`);

  expect(await findAuditEntries(channel.id, 'member_removal')).toMatchObject([{details: {userId: member.id}}]);
});

test.each(['channel', 'workspace'])('a user removed from the %s receives no more messages', async entityType => {
  const team = await createChatTeam();
  const {manager, member, channel} = team;
  const socket = await member.connectSocket();
  await manager.delete(`/${entityType}s/${team[entityType].id}/members/${member.id}`);

  await sendTestMessage(manager, channel, {body: 'In the channel'});
  await sendTestMessage(manager, await openDirectChannel(manager, member), {body: 'Direct'});

  expect(await waitForEvents(socket, 'message:new')).toMatchObject([{body: 'Direct'}]);
});
